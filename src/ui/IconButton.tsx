import { useCallback, type ReactElement } from 'react';
import { Platform, type View } from 'react-native';

import type { Icon } from './icons';
import { Tappable, type TappableProps } from './Tappable';
import { corners, makeStyles, touchSize, useColors } from './theme';

export interface IconButtonProps extends Omit<TappableProps, 'children' | 'ref'> {
  icon: Icon;
  /** Makes it a toggle, on or off. */
  selected?: boolean;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: string;
}

export function IconButton({
  icon: Glyph,
  label,
  selected,
  variant = 'plain',
  color,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = variant === 'filled' ? colors.onAccent : selected ? colors.accentInk : colors.ink;
  // react-native-web drops a `title` prop, so the browser's tooltip is set on the node.
  const setTooltip = useCallback(
    (node: View | null) => {
      if (node instanceof HTMLElement) node.title = label;
    },
    [label],
  );
  const platformProps =
    Platform.OS === 'web'
      ? { ref: setTooltip, 'aria-pressed': selected }
      : { 'aria-selected': selected };

  return (
    <Tappable
      {...rest}
      {...platformProps}
      label={label}
      ringOutside={variant === 'filled'}
      style={[styles.button, styles[variant], selected && styles.selected, style]}
    >
      <Glyph size={22} color={color ?? ink} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: touchSize,
    height: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.md,
  },
  plain: {},
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  filled: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
}));
