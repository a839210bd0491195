import { memoryKeyValues } from '@/testing/memoryKeyValues';

import { changesQueued, changesRetired, type QueuedChange } from '../queue';
import { type AppStore, openStore } from '../store';

function change(id: string, order: number): QueuedChange {
  const queuedAt = '2027-01-01T00:00:00.000Z';
  return {
    id,
    order,
    queuedAt,
    inventoryId: 'shop',
    entity: 'item',
    op: 'delete',
    payload: { id },
  };
}
const idsOf = (store: AppStore): string[] => store.getState().queue.entries.map(({ id }) => id);

async function storedQueue(...changes: QueuedChange[]): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  const store = await openStore(memoryKeyValues(values), 'sam');
  store.dispatch(changesQueued(changes));
  await store.flush();
  return values;
}

afterEach(() => jest.restoreAllMocks());

test('the queue comes back in its order, and only for its account', async () => {
  const keyValues = memoryKeyValues(await storedQueue(change('a', 2), change('b', 1)));
  expect(idsOf(await openStore(keyValues, 'sam'))).toEqual(['b', 'a']);
  expect(idsOf(await openStore(keyValues, 'sa'))).toEqual([]);
});

test('a start rewrites no entry, and a change writes only itself', async () => {
  const keyValues = memoryKeyValues(await storedQueue(change('a', 1), change('b', 2)));
  const multiSet = jest.spyOn(keyValues, 'multiSet');
  const multiRemove = jest.spyOn(keyValues, 'multiRemove');
  const store = await openStore(keyValues, 'sam');
  await store.flush();
  store.dispatch(changesQueued([change('c', 3)]));
  store.dispatch(changesRetired(['a']));
  await store.flush();
  expect(multiSet.mock.calls).toEqual([[[['sam/queue/c', JSON.stringify(change('c', 3))]]]]);
  expect(multiRemove.mock.calls).toEqual([[['sam/queue/a']]]);
});

test.each(['getItem', 'getAllKeys', 'multiGet'] as const)(
  'a failed %s stops the start and overwrites nothing',
  async (call) => {
    const values = await storedQueue(change('a', 1));
    const before = new Map(values);
    const keyValues = memoryKeyValues(values);
    jest.spyOn(keyValues, call).mockRejectedValue(new Error('unreadable'));
    await expect(openStore(keyValues, 'sam')).rejects.toThrow('unreadable');
    await new Promise((resume) => setTimeout(resume, 20));
    expect(values).toEqual(before);
  },
);

test('a failed write is reported, and made up for by the next', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const keyValues = memoryKeyValues();
  const store = await openStore(keyValues, 'sam');
  jest.spyOn(keyValues, 'multiSet').mockRejectedValueOnce(new Error('full'));
  store.dispatch(changesQueued([change('a', 1)]));
  await store.flush();
  expect(store.getState().connection.failedWrites).toBe(1);

  store.dispatch(changesQueued([change('b', 2)]));
  await store.flush();
  expect(idsOf(await openStore(keyValues, 'sam'))).toEqual(['a', 'b']);
});

test('flush waits for a slow write that began earlier', async () => {
  const keyValues = memoryKeyValues();
  const store = await openStore(keyValues, 'sam');
  const { multiSet } = keyValues;
  jest.spyOn(keyValues, 'multiSet').mockImplementationOnce(async (pairs) => {
    await new Promise((resume) => setTimeout(resume, 20));
    return multiSet(pairs);
  });
  store.dispatch(changesQueued([change('a', 1), change('b', 2)]));
  void store.flush();
  store.dispatch(changesRetired(['a']));
  await store.flush();
  expect(idsOf(await openStore(keyValues, 'sam'))).toEqual(['b']);
});
