import type { KeyboardEvent, MouseEvent, ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { makeStyles, touchSize } from './theme';
import { webProps } from './webProps';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onLongPress'
> {
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  /** On the web a right click calls it too. */
  onLongPress?: () => void;
  /** For accent-filled controls, on which a focus ring inside would not show. */
  ringOutside?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a role, a name, a thumb-sized target and visible states. */
export function Tappable({
  label,
  role = 'button',
  onPress,
  onLongPress,
  ringOutside,
  disabled,
  style,
  ...rest
}: TappableProps): ReactElement {
  const styles = useStyles();

  const onContextMenu = (event: MouseEvent): void => {
    // A long touch raises this event too, already prevented, and is handled as a long press.
    if (disabled || !onLongPress || event.defaultPrevented) return;
    event.preventDefault();
    onLongPress();
  };
  // react-native-web answers Space only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (disabled || event.key !== ' ' || role === 'button' || role === 'link') return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && (() => onLongPress())}
      {...webProps({ onContextMenu, onKeyDown, dataSet: ringOutside ? outsideRing : undefined })}
      {...rest}
      style={({ hovered, pressed }) => [
        styles.target,
        style,
        hovered && !disabled && styles.hovered,
        pressed && styles.pressed,
        disabled && !rest['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const outsideRing = { ring: 'outside' };

// An inset shadow tints any fill and follows its corners, with no extra view.
const tint = (color: string): ViewStyle => ({ boxShadow: `inset 0 0 0 999px ${color}` });

const useStyles = makeStyles((colors) => ({
  target: { minHeight: touchSize, minWidth: touchSize, userSelect: 'none' },
  hovered: tint(colors.hover),
  pressed: Platform.OS === 'web' ? tint(colors.pressed) : { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
