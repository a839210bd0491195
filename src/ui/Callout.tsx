import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CircleAlert, Info, TriangleAlert, type Icon } from './icons';
import { corners, gaps, useColors } from './theme';
import { toneColors } from './tones';
import { Txt } from './Txt';

const glyphs = { info: Info, warning: TriangleAlert, danger: CircleAlert };

export interface CalloutProps {
  message: string;
  title?: string;
  tone?: keyof typeof glyphs;
  icon?: Icon;
  /** Buttons, under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Callout({
  message,
  title,
  tone = 'info',
  icon,
  children,
  style,
}: CalloutProps): ReactElement {
  const colors = useColors();
  const { ground, ink } = toneColors[tone === 'info' ? 'accent' : tone];
  const Glyph = icon ?? glyphs[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: colors[ground] }, style]}
    >
      <View>
        <Glyph size={20} color={colors[ink]} />
      </View>
      <View style={styles.text}>
        {title ? <Txt variant="smallStrong">{title}</Txt> : null}
        <Txt variant="small">{message}</Txt>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: gaps.md, padding: gaps.md, borderRadius: corners.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.sm, paddingTop: gaps.sm },
});
