import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from './icons';
import { corners, gaps } from './theme';
import { Thumbnail } from './Thumbnail';
import type { Tone } from './tones';
import { Txt } from './Txt';
import { webProps } from './webProps';

export interface EmptyProps {
  icon: Icon;
  title: string;
  body?: string;
  /** Buttons that offer the next step. */
  actions?: ReactNode;
  tone?: Tone;
}

export function Empty({ icon, title, body, actions, tone = 'accent' }: EmptyProps): ReactElement {
  return (
    <View style={styles.view}>
      <Thumbnail icon={icon} tone={tone} size={72} style={styles.mark} />
      <Txt
        role="heading"
        {...webProps({ 'aria-level': 2 })}
        variant="heading"
        center
        style={styles.text}
      >
        {title}
      </Txt>
      {body ? (
        <Txt tone="quiet" center style={styles.text}>
          {body}
        </Txt>
      ) : null}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.sm,
    paddingHorizontal: gaps.xl,
    paddingVertical: gaps.xxl,
  },
  mark: { marginBottom: gaps.sm, borderRadius: corners.pill },
  text: { width: '100%', maxWidth: 360 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: gaps.sm,
    maxWidth: '100%',
    paddingTop: gaps.lg,
  },
});
