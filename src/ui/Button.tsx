import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Icon } from './icons';
import { Tappable, type TappableProps } from './Tappable';
import { corners, gaps, makeStyles, useColors } from './theme';
import { Txt } from './Txt';

const inks = {
  primary: 'onAccent',
  secondary: 'ink',
  danger: 'onDanger',
  quiet: 'accentInk',
} as const;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  variant?: keyof typeof inks;
  icon?: Icon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Takes an equal share of a row, such as a footer. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Glyph,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = useColors()[inks[variant]];
  return (
    <Tappable
      {...rest}
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      ringOutside={variant === 'primary' || variant === 'danger'}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
    >
      {busy ? <ActivityIndicator color={color} /> : Glyph && <Glyph size={20} color={color} />}
      <Txt variant="strong" center style={[styles.label, { color }]}>
        {label}
      </Txt>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.sm,
    maxWidth: '100%',
    paddingHorizontal: gaps.lg,
    paddingVertical: gaps.sm,
    borderRadius: corners.md,
  },
  grow: { flexGrow: 1, flexBasis: 0 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  danger: { backgroundColor: colors.danger },
  quiet: { paddingHorizontal: gaps.md },
}));
