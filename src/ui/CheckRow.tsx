import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Check } from './icons';
import { Tappable } from './Tappable';
import { corners, gaps, makeStyles, useColors } from './theme';
import { Txt } from './Txt';

export interface CheckRowProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** One of several, drawn round. */
  radio?: boolean;
  disabled?: boolean;
}

export function CheckRow({
  label,
  hint,
  checked,
  onChange,
  radio,
  disabled,
}: CheckRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      role={radio ? 'radio' : 'checkbox'}
      label={label}
      accessibilityHint={hint}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(radio || !checked)}
      style={styles.row}
    >
      <View style={[styles.box, radio && styles.round, checked && styles.checked]}>
        {checked && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
      </View>
      <View style={styles.text}>
        <Txt>{label}</Txt>
        {hint ? (
          <Txt variant="small" tone="quiet">
            {hint}
          </Txt>
        ) : null}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    // The tint reaches past the text's margin, so the box lines up with the fields around it.
    marginHorizontal: -gaps.sm,
    padding: gaps.sm,
    borderRadius: corners.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.lineStrong,
    borderRadius: 7,
  },
  round: { borderRadius: corners.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  text: { flex: 1 },
}));
