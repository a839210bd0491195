import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { IconButton } from './IconButton';
import { CircleAlert, CircleCheck, TriangleAlert, X } from './icons';
import { Tappable } from './Tappable';
import { contentWidths, corners, gaps, makeStyles, palettes, useColors, useScheme } from './theme';
import { dismissToast, type Toast } from './toast';
import { Txt } from './Txt';

const glyphs = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  // The card is inverted, so its icon takes the other scheme's colours.
  const inverted = palettes[useScheme() === 'dark' ? 'light' : 'dark'];
  const { key, message, tone = 'neutral', action } = toast;
  const mark = tone === 'neutral' ? null : { Glyph: glyphs[tone], color: inverted[tone] };

  return (
    <View style={styles.card}>
      {mark && <mark.Glyph size={20} color={mark.color} />}
      <Txt variant="small" style={styles.message}>
        {message}
      </Txt>
      {action && (
        <Tappable
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismissToast(key);
            action.onPress();
          }}
        >
          <Txt variant="smallStrong" style={styles.actionLabel}>
            {action.label}
          </Txt>
        </Tappable>
      )}
      <IconButton
        icon={X}
        label={t('common.dismiss')}
        color={colors.onInverse}
        onPress={() => dismissToast(key)}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: contentWidths.dialog,
    paddingLeft: gaps.md,
    borderRadius: corners.md,
    backgroundColor: colors.inverse,
    boxShadow: '0 6px 20px rgba(0,0,0,0.22)',
  },
  message: {
    flex: 1,
    paddingHorizontal: gaps.sm,
    paddingVertical: gaps.md,
    color: colors.onInverse,
  },
  action: {
    justifyContent: 'center',
    maxWidth: '40%',
    paddingHorizontal: gaps.sm,
    borderRadius: corners.md,
  },
  actionLabel: { color: colors.accentOnInverse },
}));
