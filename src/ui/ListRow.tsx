import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable } from './Tappable';
import { corners, gaps, makeStyles } from './theme';
import { Txt } from './Txt';

export interface ListRowProps {
  title: string;
  /** One quiet line under the title. */
  subtitle?: string;
  /** The accessible name, when title and subtitle do not say it all. */
  label?: string;
  leading?: ReactNode;
  /** A pill or chevron: part of the row's own target. */
  accessory?: ReactNode;
  /** Controls: beside the row's button, never inside it. */
  trailing?: ReactNode;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  label = subtitle ? `${title}, ${subtitle}` : title,
  leading,
  accessory,
  trailing,
  selected,
  style,
  testID,
  ...press
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={[styles.text, !leading && styles.indent]}>
        <Txt variant="strong" numberOfLines={2}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt variant="small" tone="quiet" numberOfLines={1}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </>
  );

  return (
    <View testID={testID} style={[styles.row, selected && styles.selected, style]}>
      {press.onPress || press.onLongPress ? (
        <Tappable {...press} label={label} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corners.lg,
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    minHeight: 60,
    padding: gaps.sm,
    borderRadius: corners.lg - 1,
  },
  text: { flex: 1, gap: 2 },
  indent: { paddingLeft: gaps.sm },
  accessory: { maxWidth: '45%', alignItems: 'flex-end', gap: gaps.xs, paddingRight: gaps.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: gaps.sm },
}));
