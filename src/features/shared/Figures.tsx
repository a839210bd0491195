import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Card } from '@/ui/Card';
import { gaps } from '@/ui/theme';
import { Txt } from '@/ui/Txt';

interface Props {
  figures: { label: string; figure: string }[];
  testID?: string;
}

/** A summary card of labelled numbers. A long number wraps the row; it is never cut short. */
export function Figures({ figures, testID }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID={testID} style={styles.card}>
      {figures.map((entry) => (
        <View
          key={entry.label}
          accessible
          role="group"
          aria-label={t('folders.figure', entry)}
          style={styles.cell}
        >
          <Txt variant="caption" tone="quiet">
            {entry.label}
          </Txt>
          <Txt variant="figure">{entry.figure}</Txt>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: gaps.md,
    paddingHorizontal: gaps.lg,
    paddingVertical: gaps.md,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
