import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useTranslation } from '@/i18n';
import { noticesDismissed } from '@/store/notices';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Txt } from '@/ui/Txt';

import { useAppSelector } from '../session/useSession';
import { sayRemarks } from '../shared/words';

/** The oldest change that the server refused or adjusted. It stays until it is dismissed. */
export function NextNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notices = useAppSelector((state) => state.notices.entries);
  const [notice] = notices;
  if (!notice) return null;
  return (
    <Callout
      tone="warning"
      title={t(notice.status === 'refused' ? 'sync.refused' : 'sync.adjusted')}
      message={sayRemarks(...notice.remarks)}
    >
      {notices.length > 1 && (
        <Txt variant="small">{t('sync.moreNotices', { count: notices.length - 1 })}</Txt>
      )}
      <View style={{ alignSelf: 'flex-start' }}>
        <Button
          variant="secondary"
          label={t('common.dismiss')}
          onPress={() => dispatch(noticesDismissed([notice.id]))}
        />
      </View>
    </Callout>
  );
}
