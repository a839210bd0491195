import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from '@/i18n';

import { corners, gaps, makeStyles, useColors } from './theme';
import { Txt } from './Txt';

export interface LoadingProps {
  label?: string;
  /** From 0 to 1. Draws a bar in place of the spinner. */
  progress?: number;
}

export function Loading({ label, progress }: LoadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const text = label ?? t('common.loading');
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);

  return (
    <View style={styles.view}>
      {progress === undefined ? (
        <ActivityIndicator size="large" color={colors.accent} aria-label={text} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={text}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      <Txt tone="quiet" center numeric>
        {text}
      </Txt>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.lg,
    padding: gaps.xl,
  },
  track: {
    width: 220,
    borderRadius: corners.pill,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  bar: { height: 6, borderRadius: corners.pill, backgroundColor: colors.accent },
}));
