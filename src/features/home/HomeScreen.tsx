import { type ReactElement, useState } from 'react';

import { useTranslation } from '@/i18n';
import { selectUnsyncedCount } from '@/store/selectors';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Failure } from '@/ui/Failure';
import { Plus, Warehouse } from '@/ui/icons';
import { Loading } from '@/ui/Loading';
import { Page } from '@/ui/Page';

import { SignOutButton } from '../session/SignOutButton';
import { useAppSelector, useSession } from '../session/useSession';
import { NextNotice } from '../sync/NextNotice';
import { InventoryGrid } from './InventoryGrid';
import { NewInventoryDialog } from './NewInventoryDialog';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const inventories = useAppSelector((state) => state.inventories.list);
  const trouble = useAppSelector((state) => state.connection.listTrouble);
  const unsynced = useAppSelector(selectUnsyncedCount);
  const [creating, setCreating] = useState(false);

  const create = (grow: boolean): ReactElement => (
    <Button
      grow={grow}
      icon={Plus}
      label={t('home.newInventory')}
      onPress={() => setCreating(true)}
    />
  );

  function body(): ReactElement {
    if (inventories === null) {
      return trouble ? (
        <Failure message={t(`sync.${trouble}`)} onRetry={session.wake} />
      ) : (
        <Loading />
      );
    }
    if (inventories.length === 0) {
      return (
        <Empty
          icon={Warehouse}
          title={t('home.emptyTitle')}
          body={t('home.emptyBody')}
          actions={create(false)}
        />
      );
    }
    return (
      <>
        <InventoryGrid
          title={t('home.mine')}
          inventories={inventories.filter(({ role }) => role === 'owner')}
        />
        <InventoryGrid
          title={t('home.shared')}
          inventories={inventories.filter(({ role }) => role !== 'owner')}
        />
      </>
    );
  }

  return (
    <Page
      title={t('home.title')}
      subtitle={unsynced ? t('sync.unsynced', { count: unsynced }) : session.signIn.user.email}
      actions={<SignOutButton />}
      footer={inventories?.length ? create(true) : undefined}
      scroll
    >
      <NextNotice />
      {body()}
      {creating && <NewInventoryDialog onClose={() => setCreating(false)} />}
    </Page>
  );
}
