import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useTranslation } from '@/i18n';
import { useConfirm } from '@/ui/useConfirm';

/** Asks before typed text is thrown away. Returns the function that lifts the guard after a save. */
export function useLeaveGuard(hasUnsavedText: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const lifted = useRef(false);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const question = {
      title: t('items.discardTitle'),
      action: t('items.discard'),
      cancel: t('items.keepEditing'),
      danger: true,
    };
    if (lifted.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    lifted.current = true;
  };
}
