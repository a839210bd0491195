import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Check, type Icon } from './icons';
import { Tappable } from './Tappable';
import { corners, gaps, useColors } from './theme';
import { Txt } from './Txt';

export interface MenuRowProps {
  label: string;
  onPress: () => void;
  icon?: Icon;
  /** A quiet second line, such as the reason that it is disabled. */
  hint?: string;
  danger?: boolean;
  /** Makes it one of several choices, ticked when true. */
  selected?: boolean;
  disabled?: boolean;
}

export function MenuRow({
  label,
  icon: Glyph,
  hint,
  danger,
  selected,
  ...press
}: MenuRowProps): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      {...press}
      role={selected === undefined ? 'button' : 'radio'}
      label={label}
      accessibilityHint={hint}
      aria-checked={selected}
      style={styles.row}
    >
      {Glyph && <Glyph size={22} color={danger ? colors.danger : colors.quiet} />}
      <View style={styles.text}>
        <Txt variant={selected ? 'strong' : 'body'} tone={danger ? 'danger' : 'ink'}>
          {label}
        </Txt>
        {hint ? (
          <Txt variant="small" tone="quiet">
            {hint}
          </Txt>
        ) : null}
      </View>
      {selected && <Check size={20} color={colors.accentInk} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    minHeight: 52,
    padding: gaps.sm,
    borderRadius: corners.md,
  },
  text: { flex: 1 },
});
