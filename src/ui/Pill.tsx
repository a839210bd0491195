import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Icon } from './icons';
import { corners, gaps, useColors } from './theme';
import { toneColors, type Tone } from './tones';
import { Txt } from './Txt';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Pill({
  label,
  tone = 'neutral',
  icon: Glyph,
  style,
  testID,
}: PillProps): ReactElement {
  const colors = useColors();
  const { ground, ink } = toneColors[tone];
  return (
    <View testID={testID} style={[styles.pill, { backgroundColor: colors[ground] }, style]}>
      {Glyph && <Glyph size={14} strokeWidth={2.4} color={colors[ink]} />}
      <Txt
        variant="smallStrong"
        numeric
        numberOfLines={1}
        style={[styles.label, { color: colors[ink] }]}
      >
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: gaps.xs,
    borderRadius: corners.pill,
  },
  label: { flexShrink: 1 },
});
