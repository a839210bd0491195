import { useEffect } from 'react';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import { useIsRouteFocused } from './useIsRouteFocused';

/** Names the browser tab after the screen in front; those behind it stay mounted. */
export function useDocumentTitle(title: string): void {
  const focused = useIsRouteFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    const appName = t('common.appName');
    document.title = title && title !== appName ? t('common.pageTitle', { title }) : appName;
  }, [title, focused]);
}
