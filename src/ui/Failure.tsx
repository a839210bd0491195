import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Button } from './Button';
import { Empty } from './Empty';
import { Refresh, TriangleAlert, type Icon } from './icons';

export interface FailureProps {
  message: string;
  title?: string;
  icon?: Icon;
  onRetry?: () => void;
  /** Other ways out, beside the retry button. */
  actions?: ReactNode;
}

/** A failed read, which must never look like an empty list. */
export function Failure({
  message,
  title,
  icon = TriangleAlert,
  onRetry,
  actions,
}: FailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="assertive" style={styles.view}>
      <Empty
        icon={icon}
        tone="danger"
        title={title ?? t('common.failed')}
        body={message}
        actions={
          <>
            {onRetry && (
              <Button
                variant="secondary"
                icon={Refresh}
                label={t('common.retry')}
                onPress={onRetry}
              />
            )}
            {actions}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ view: { flexGrow: 1 } });
