import { useEffect, useRef } from 'react';

import { useTranslation } from '@/i18n';
import { dismissToast, showToast } from '@/ui/toast';

import { useAppSelector, useSession } from '../session/useSession';
import { sayRemarks } from '../shared/words';
import { useStayInTouch } from './useStayInTouch';

/** Keeps the session syncing, and tells the user once about each thing that goes wrong. */
export function SyncReporter(): null {
  const { t } = useTranslation();
  useStayInTouch(useSession());

  const trouble = useAppSelector(({ connection }) => Object.values(connection.syncTrouble)[0]);
  useEffect(() => {
    if (!trouble) return;
    const message = t(trouble === 'storage' ? 'sync.storage' : 'sync.willRetry');
    showToast({ key: 'sync', message, tone: 'warning' });
    return () => dismissToast('sync');
  }, [trouble, t]);

  const failedWrites = useAppSelector(({ connection }) => connection.failedWrites);
  useEffect(() => {
    if (failedWrites) showToast({ message: t('sync.notStored'), tone: 'danger' });
  }, [failedWrites, t]);

  const notices = useAppSelector((state) => state.notices.entries);
  const told = useRef(notices.length);
  useEffect(() => {
    const newest = notices.length > told.current ? notices.at(-1) : undefined;
    told.current = notices.length;
    if (newest)
      showToast({ key: 'notice', message: sayRemarks(...newest.remarks), tone: 'warning' });
  }, [notices]);

  return null;
}
