import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Icon } from './icons';
import { corners, useColors } from './theme';
import { toneColors, type Tone } from './tones';

export interface ThumbnailProps {
  /** Shown when there are no children. */
  icon?: Icon;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Thumbnail({
  icon: Glyph,
  tone = 'neutral',
  size = 56,
  style,
  children,
}: ThumbnailProps): ReactElement {
  const colors = useColors();
  const { ground, ink } = toneColors[tone];
  const color = tone === 'neutral' ? colors.quiet : colors[ink];
  return (
    <View
      style={[styles.slot, { width: size, height: size, backgroundColor: colors[ground] }, style]}
    >
      {children ||
        (Glyph && <Glyph size={Math.round(size * 0.45)} strokeWidth={1.75} color={color} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.md,
  },
});
