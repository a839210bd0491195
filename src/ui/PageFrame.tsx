import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { FormScroll } from './FormScroll';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { contentWidths, gaps, makeStyles, useLayoutSize } from './theme';
import { ToastHost } from './ToastHost';
import { useDocumentTitle } from './useDocumentTitle';

export interface PageProps extends Omit<PageHeaderProps, 'style'> {
  /** True gives a padded, scrolling column; false a bare area for a list to fill. */
  scroll?: boolean;
  width?: 'narrow' | 'wide' | 'full';
  /** The main actions, in a row pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  insideTabs?: boolean;
  /** For a screen that draws its own title. */
  hideHeader?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  testID?: string;
}

interface PageFrameProps extends PageProps {
  /** As tall as its content, for a card, and not as tall as its parent. */
  hug?: boolean;
}

/** Header, body and footer, as Page and ModalPage share them. */
export function PageFrame({
  scroll = false,
  width = 'wide',
  footer,
  hideHeader,
  contentStyle,
  children,
  testID,
  hug,
  ...header
}: PageFrameProps): ReactElement {
  const styles = useStyles();
  const roomy = useLayoutSize() !== 'phone';
  const column = [styles.column, styles[width]];
  const area = hug ? styles.hug : styles.fill;
  useDocumentTitle(header.title);

  return (
    <View testID={testID} style={area}>
      {!hideHeader && (
        <PageHeader {...header} style={[column, roomy && !hug && styles.roomyHeader]} />
      )}
      <View style={area}>
        {scroll ? (
          <FormScroll contentContainerStyle={[column, styles.padded, contentStyle]}>
            {children}
          </FormScroll>
        ) : (
          <View style={[styles.fill, column, contentStyle]}>{children}</View>
        )}
        <ToastHost />
      </View>
      {footer ? (
        <View style={styles.footerBar}>
          <View style={[column, styles.footer]}>
            <View style={[styles.buttons, roomy && styles.roomyButtons]}>{footer}</View>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  hug: { flexShrink: 1 },
  column: { width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: contentWidths.narrow },
  wide: { maxWidth: contentWidths.wide },
  full: {},
  roomyHeader: { marginVertical: gaps.sm },
  padded: { flexGrow: 1, gap: gaps.lg, padding: gaps.lg, paddingTop: gaps.sm },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.line },
  footer: { alignItems: 'flex-end', paddingHorizontal: gaps.lg, paddingVertical: gaps.md },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: gaps.sm,
    width: '100%',
  },
  // Buttons that grow would otherwise stretch across a whole monitor.
  roomyButtons: { maxWidth: contentWidths.narrow - 2 * gaps.lg },
}));
