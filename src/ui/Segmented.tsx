import type { KeyboardEvent, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Icon } from './icons';
import { Tappable } from './Tappable';
import { corners, gaps, makeStyles, useColors } from './theme';
import { Txt } from './Txt';
import { webProps } from './webProps';

export interface SegmentedProps<T extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string; icon?: Icon }[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

const arrowSteps: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  const onKeyDown = (event: KeyboardEvent): void => {
    const step = arrowSteps[event.key];
    if (!step) return;
    const current = options.findIndex((option) => option.value === value);
    const index = (current + step + options.length) % options.length;
    const next = options[index];
    if (next) onChange(next.value);
    event.currentTarget.querySelectorAll<HTMLElement>('[role="radio"]')[index]?.focus();
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, style]}
      {...webProps({ onKeyDown })}
    >
      {options.map(({ icon: Glyph, ...option }) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            {Glyph && <Glyph size={18} color={checked ? colors.accentInk : colors.quiet} />}
            <Txt
              variant="smallStrong"
              tone={checked ? 'accent' : 'quiet'}
              center
              style={styles.label}
            >
              {option.label}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: corners.md,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: gaps.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corners.md - 2,
  },
  checked: { backgroundColor: colors.card, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
