import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';

import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { X } from './icons';
import { Overlay } from './Overlay';
import { contentWidths, corners, gaps, makeStyles, useLayoutSize } from './theme';
import { ToastHost } from './ToastHost';
import { Txt } from './Txt';
import { useEntrance } from './useEntrance';
import { useIsRouteFocused } from './useIsRouteFocused';
import { webProps } from './webProps';

export interface DialogProps {
  /** Children are mounted only while it is open. Leave it out to open by mounting. */
  open?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons in a row, kept in view while the body scrolls. */
  footer?: ReactNode;
  /** No gaps between children, for a list of MenuRows. */
  menu?: boolean;
  /** False when the body brings its own list. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on phones and a centred card at larger widths. */
export function Dialog({ open = true, ...props }: DialogProps): ReactElement | null {
  // It floats above the navigator, so it must not outstay its screen.
  const onScreen = useIsRouteFocused();
  return open && onScreen ? <OpenDialog {...props} /> : null;
}

function OpenDialog({
  title,
  subtitle,
  onClose,
  footer,
  menu,
  scroll = true,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useLayoutSize() === 'phone';
  const entrance = useEntrance();
  const bodyStyle = [styles.body, menu && styles.menu];

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            sheet ? styles.low : styles.centred,
            { paddingTop: insets.top + gaps.xl },
          ]}
        >
          <Animated.View
            style={[
              styles.panel,
              sheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.card,
              entrance,
            ]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <Txt
                  role="heading"
                  {...webProps({ 'aria-level': 2 })}
                  variant="heading"
                  numberOfLines={3}
                >
                  {title}
                </Txt>
                {subtitle ? (
                  <Txt variant="small" tone="quiet" numberOfLines={2}>
                    {subtitle}
                  </Txt>
                ) : null}
              </View>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {scroll ? (
              <FormScroll style={styles.shrink} contentContainerStyle={bodyStyle}>
                {children}
              </FormScroll>
            ) : (
              <View style={[styles.shrink, bodyStyle]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost layer="dialog" style={{ top: insets.top + gaps.md }} />
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1, pointerEvents: 'box-none' },
  low: { justifyContent: 'flex-end' },
  centred: { alignItems: 'center', justifyContent: 'center', padding: gaps.xl },
  panel: { flexShrink: 1, width: '100%', backgroundColor: colors.card },
  sheet: { borderTopLeftRadius: corners.lg, borderTopRightRadius: corners.lg },
  card: {
    maxWidth: contentWidths.dialog,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corners.lg,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', padding: gaps.sm, paddingBottom: 0 },
  titles: { flex: 1, paddingHorizontal: gaps.sm, paddingTop: gaps.md, paddingBottom: gaps.xs },
  shrink: { flexGrow: 0, flexShrink: 1 },
  body: { gap: gaps.lg, padding: gaps.lg, paddingTop: gaps.sm },
  menu: { gap: 0, paddingHorizontal: gaps.sm, paddingBottom: gaps.sm },
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: gaps.sm,
    padding: gaps.lg,
    paddingTop: gaps.xs,
  },
}));
