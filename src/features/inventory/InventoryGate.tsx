import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { can } from '@/core/roles';
import type { InventoryCopy } from '@/db/inventoryCopy';
import { useTranslation } from '@/i18n';
import { selectInventory } from '@/store/selectors';
import { Failure } from '@/ui/Failure';
import { Loading } from '@/ui/Loading';
import { Page } from '@/ui/Page';

import { useAppSelector, useSession } from '../session/useSession';
import { goBack } from '../shared/addresses';
import { NotFound } from '../shared/NotFound';
import { say, sayError } from '../shared/words';
import { findCopy, peekCopy, type Subject } from './findInventory';
import { InventoryContext } from './useInventory';

interface Props extends Subject {
  /** The screen is a form, which a viewer must not reach by its address either. */
  edits?: boolean;
  children: ReactNode;
}

/** Shows its children once the device holds what the address names. */
export function InventoryGate(props: Props): ReactElement {
  return <Gate key={props.id} {...props} />;
}

function Gate({ kind, id, edits, children }: Props): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [copy, setCopy] = useState<InventoryCopy | null | undefined>(() =>
    peekCopy(session, { kind, id }),
  );
  const [problem, setProblem] = useState<string>();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    findCopy(session, { kind, id }).then(setCopy, (error) => setProblem(sayError(error)));
  }, [session, kind, id, attempt]);

  const inventoryId = copy?.owner.inventoryId ?? '';
  // One value at a time: the whole summary changes with every edit that anyone makes.
  const name = useAppSelector((state) => selectInventory(state, inventoryId)?.name);
  const currency = useAppSelector((state) => selectInventory(state, inventoryId)?.currency);
  const role = useAppSelector((state) => selectInventory(state, inventoryId)?.role);
  const listed = useAppSelector((state) => state.inventories.list !== null);
  const trouble = useAppSelector(
    ({ connection }) => connection.syncTrouble[inventoryId] ?? connection.listTrouble,
  );
  const arrived = useSyncExternalStore(
    session.copies.subscribe,
    () => !!copy?.cursor && (kind === 'inventory' || copy.complete || !!copy.stock.row(kind, id)),
  );
  const inventory = useMemo(
    () =>
      copy && name && currency && role
        ? { id: copy.owner.inventoryId, name, currency, canEdit: can(role, 'edit'), copy }
        : null,
    [copy, name, currency, role],
  );

  if (inventory && edits && !inventory.canEdit) return <NotFound body={say('forbidden')} />;
  if (inventory && arrived)
    return <InventoryContext value={inventory}>{children}</InventoryContext>;
  if (copy === null || (copy && listed && !inventory && !trouble)) return <NotFound />;

  const message = problem ?? (copy && trouble ? t(`sync.${trouble}`) : undefined);
  const retry = (): void => {
    setProblem(undefined);
    setAttempt(attempt + 1);
    session.wake();
  };
  return (
    <Page title={name ?? t('common.appName')} onBack={() => goBack('/')}>
      {message ? <Failure message={message} onRetry={retry} /> : <Loading />}
    </Page>
  );
}
