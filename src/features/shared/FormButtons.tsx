import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/Button';

interface Props {
  action: string;
  busy?: boolean;
  onSubmit: () => void;
  onCancel: () => void;
}

export function FormButtons({ action, busy, onSubmit, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button grow variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      <Button grow label={action} busy={busy} onPress={onSubmit} />
    </>
  );
}
