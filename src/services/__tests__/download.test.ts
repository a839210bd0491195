import type { AxiosAdapter } from 'axios';

import { idOf } from '@/testing/idOf';
import { adjust, newItem, noAnswer, syncWorld, until } from '@/testing/syncWorld';

const world = syncWorld();

/** Three pages of items. */
const MANY = 4_100;
const LAST = `item-${MANY - 1}`;
const manyItems = Array.from({ length: MANY }, (_, index) => newItem(`item-${index}`, '1'));

function cutOffAfter(exchanges: number): AxiosAdapter {
  return (config) =>
    config.url === '/sync' && exchanges-- <= 0 ? noAnswer(config) : world.server.adapter(config);
}

test('a first download takes edits between its pages, and goes on after a restart', async () => {
  await world.writeElsewhere(manyItems);
  const device = world.newDevice();
  device.network = cutOffAfter(1);
  const before = await world.openSynced(device);
  expect([before.copy.complete, before.copy.stock.totalsOf(null).itemCount]).toEqual([
    false,
    2_000,
  ]);

  before.editor.submit(before.copy, adjust('item-0', '5'));
  const shown = new Set<unknown>();
  before.copy.subscribe(() => shown.add(before.quantityOf('item-0')));
  device.network = cutOffAfter(1);
  await before.sync();
  expect([before.copy.complete, before.queued(), [...shown]]).toEqual([false, 0, ['6']]);
  await before.close();

  device.network = cutOffAfter(1);
  const app = await world.open(device);
  expect(app.quantityOf('item-0')).toBe('6');
  await until(() => app.copy.complete);
  expect(app.copy.stock.totalsOf(null)).toMatchObject({ itemCount: MANY, quantity: 4_105_000n });
});

test('a complete copy takes a long catch-up in one step, through a failed request', async () => {
  const device = world.newDevice();
  const app = await world.openSynced(device);
  await world.writeElsewhere(manyItems);
  const counts = new Set<number>();
  app.copy.subscribe(() => counts.add(app.copy.stock.totalsOf(null).itemCount));
  device.network = cutOffAfter(1);
  app.editor.submit(app.copy, newItem('mine', '1'));
  await app.sync();
  device.network = world.server.adapter;
  await app.sync();
  expect([[...counts], app.queued()]).toEqual([[1, MANY + 1], 0]);
});

test('a new epoch downloads again and keeps the queue', async () => {
  await world.writeElsewhere([newItem('bolt', '1'), newItem('lost', '1')]);
  const app = await world.openSynced();
  const { db } = world.server.backend;
  await db.deleteFrom('items').where('id', '=', idOf('lost')).execute();
  await db.updateTable('inventories').set({ epoch: 'restored' }).execute();
  app.editor.submit(app.copy, adjust('bolt', '1'));
  await app.sync();
  expect([app.quantityOf('bolt'), app.quantityOf('lost')]).toEqual(['2', undefined]);
});

test('a second device hears of an edit through the waiting request', async () => {
  const device = world.newDevice();
  const [writer, reader] = [await world.openSynced(), await world.openSynced(device)];
  let waiting = false;
  device.network = (config) => {
    waiting ||= Boolean(config.params?.wait);
    return world.server.adapter(config);
  };
  reader.wake();
  await until(() => waiting);
  writer.editor.submit(writer.copy, newItem('bolt', '4'));
  await until(() => reader.quantityOf('bolt') !== undefined);
  expect(reader.store.getState().inventories.list).toMatchObject([{ totalQuantity: '4' }]);
});

test('two tabs keep each other’s queued work, and each change lands once', async () => {
  await world.writeElsewhere([newItem('bolt', '10')]);
  const device = world.newDevice();
  const [left, right] = [await world.openSynced(device), await world.openSynced(device)];
  device.network = noAnswer;
  left.editor.submit(left.copy, adjust('bolt', '1'));
  right.editor.submit(right.copy, adjust('bolt', '2'));
  await Promise.all([left.store.flush(), right.close()]);
  const third = await world.openSynced(device);
  expect([third.quantityOf('bolt'), third.queued()]).toEqual(['13', 2]);

  device.network = world.server.adapter;
  await Promise.all([left.sync(), third.sync()]);
  await left.sync();
  expect([left.quantityOf('bolt'), third.quantityOf('bolt')]).toEqual(['13', '13']);
  expect((await world.adjustmentsOf('bolt')).sort()).toEqual(['1', '2']);
});

test('a tab that restarts the download leaves no hole under another tab’s cursor', async () => {
  await world.writeElsewhere(manyItems);
  const device = world.newDevice();
  device.network = cutOffAfter(0);
  const slow = await world.openSynced(device);
  device.network = world.server.adapter;
  const quick = await world.openSynced(device);
  device.network = cutOffAfter(1);
  await slow.sync();
  await slow.close();
  device.network = world.server.adapter;
  quick.editor.submit(quick.copy, adjust('item-0', '1'));
  await quick.sync();

  const app = await world.openSynced(device);
  expect([app.quantityOf('item-0'), app.quantityOf(LAST)]).toEqual(['2', '1']);
});

test('nothing is written back after the device is cleared', async () => {
  await world.writeElsewhere([newItem('bolt', '1')]);
  const device = world.newDevice();
  const { openPageStore } = device;
  let writing = false;
  device.openPageStore = async (account) => {
    const pageStore = await openPageStore(account);
    return {
      ...pageStore,
      async write(...what) {
        writing = true;
        await new Promise((resume) => setTimeout(resume, 100));
        return pageStore.write(...what);
      },
    };
  };
  const app = await world.open(device);
  const exchange = app.sync();
  await until(() => writing);
  await app.closeAndClear();
  await exchange;
  await app.listWatcher.refresh();
  await app.store.flush();
  expect(await app.copies.storedIds()).toEqual([]);
  expect([...device.values.keys()].filter((key) => /inventories|account/.test(key))).toEqual([]);
});
