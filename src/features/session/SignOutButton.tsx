import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { selectUnsyncedCount } from '@/store/selectors';
import { IconButton } from '@/ui/IconButton';
import { LogOut } from '@/ui/icons';
import { showToast } from '@/ui/toast';
import { useConfirm } from '@/ui/useConfirm';

import { sayError } from '../shared/words';
import { useSessionControl } from './SessionProvider';
import { useAppSelector } from './useSession';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSessionControl();
  const confirm = useConfirm();
  const count = useAppSelector(selectUnsyncedCount);

  async function leave(): Promise<void> {
    const question = {
      title: t('signIn.signOutTitle'),
      message: t('signIn.signOutMessage', { count }),
      action: t('signIn.signOut'),
    };
    if (count > 0 && !(await confirm(question))) return;
    await signOut().catch((error) => showToast({ message: sayError(error), tone: 'danger' }));
  }
  return <IconButton icon={LogOut} label={t('signIn.signOut')} onPress={leave} />;
}
