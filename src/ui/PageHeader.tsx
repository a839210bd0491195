import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '@/i18n';

import { IconButton } from './IconButton';
import { ArrowLeft, X } from './icons';
import { gaps } from './theme';
import { Txt } from './Txt';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PageHeader({
  title,
  subtitle,
  onBack,
  onClose,
  actions,
  style,
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const topLevel = !onBack && !onClose;
  return (
    <View style={[styles.header, style]}>
      {onBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />}
      {onClose && !onBack && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      <View style={[styles.titles, topLevel && styles.indent]}>
        <Txt
          role="heading"
          variant={topLevel ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Txt>
        {subtitle ? (
          <Txt variant="small" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.xs,
    minHeight: 64,
    paddingHorizontal: gaps.xs,
    paddingVertical: gaps.sm,
  },
  titles: { flex: 1 },
  indent: { paddingLeft: gaps.md },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
