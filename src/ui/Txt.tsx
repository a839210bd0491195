import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { makeStyles, tabular, typeScale } from './theme';

export type TxtVariant = keyof typeof typeScale;
export type TxtTone = 'ink' | 'quiet' | 'accent' | 'danger' | 'warning' | 'success';

export interface TxtProps extends TextProps {
  variant?: TxtVariant;
  tone?: TxtTone;
  /** Tabular figures, for numbers that change or line up. */
  numeric?: boolean;
  center?: boolean;
}

export function Txt({
  variant = 'body',
  tone = 'ink',
  numeric,
  center,
  style,
  ...rest
}: TxtProps): ReactElement {
  const tones = useTones();
  return (
    <Text
      {...rest}
      style={[type[variant], tones[tone], numeric && type.tabular, center && type.center, style]}
    />
  );
}

const type = StyleSheet.create({ ...typeScale, tabular, center: { textAlign: 'center' } });

const useTones = makeStyles((colors) => ({
  ink: { color: colors.ink },
  quiet: { color: colors.quiet },
  accent: { color: colors.accentInk },
  danger: { color: colors.danger },
  warning: { color: colors.warning },
  success: { color: colors.success },
}));
