import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { SearchX } from '@/ui/icons';
import { Page } from '@/ui/Page';

import { goBack } from './addresses';

export function NotFound({ body }: { body?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')} onBack={() => goBack('/')} scroll>
      <Empty
        icon={SearchX}
        title={t('home.missingTitle')}
        body={body ?? t('home.missingBody')}
        actions={<Button label={t('home.goHome')} onPress={() => router.dismissTo('/')} />}
      />
    </Page>
  );
}
