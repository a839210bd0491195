import { AxiosError } from 'axios';
import * as z from 'zod';

import { idOf } from '@/testing/idOf';
import {
  adjust,
  INVENTORY,
  newItem,
  noAnswer,
  type OpenApp,
  syncWorld,
  until,
} from '@/testing/syncWorld';

import { postSignIn, postSignOut } from '../api/auth';

const world = syncWorld();
beforeEach(() => world.writeElsewhere([newItem('bolt', '10')]));

const noticesOf = (app: OpenApp): unknown[] =>
  app.store.getState().notices.entries.map(({ status, remarks }) => [status, remarks[0]?.code]);
const troubleOf = (app: OpenApp): unknown => app.store.getState().connection.syncTrouble[INVENTORY];

test('offline edits show at once, outlive a restart, and add to what others did', async () => {
  const device = world.newDevice();
  const before = await world.openSynced(device);
  device.network = noAnswer;
  expect(before.editor.submit(before.copy, newItem('nut', '1'), adjust('bolt', '-3'))).toBeNull();
  expect(before.quantityOf('bolt')).toBe('7');
  await before.close();

  const app = await world.openSynced(device);
  expect(troubleOf(app)).toBe('unreachable');
  expect([app.quantityOf('bolt'), app.quantityOf('nut'), app.queued()]).toEqual(['7', '1', 2]);

  await world.writeElsewhere([adjust('bolt', '0.5')]);
  device.network = world.server.adapter;
  app.wake();
  await until(() => app.queued() === 0);
  expect([app.quantityOf('bolt'), app.quantityOf('nut')]).toEqual(['7.5', '1']);
});

test('a lost reply never doubles a delta, on the server or for a moment on screen', async () => {
  const device = world.newDevice();
  const app = await world.openSynced(device);
  const shown = new Set<unknown>();
  app.copy.subscribe(() => shown.add(app.quantityOf('bolt')));
  device.network = (config) => world.server.adapter(config).then(() => noAnswer(config));
  app.editor.submit(app.copy, adjust('bolt', '5'));
  await app.sync();
  expect([app.queued(), await world.adjustmentsOf('bolt')]).toEqual([1, ['5']]);

  device.network = world.server.adapter;
  await app.sync();
  expect([app.queued(), await world.adjustmentsOf('bolt')]).toEqual([0, ['5']]);
  expect([...shown]).toEqual(['15']);
});

test('a crash between storing the rows and retiring the queue shows the delta once', async () => {
  const device = world.newDevice();
  const crashed = await world.openSynced(device);
  device.network = noAnswer;
  crashed.editor.submit(crashed.copy, adjust('bolt', '5'));
  await crashed.store.flush();
  const atCrash = new Map(device.values);
  await crashed.sync();
  device.network = world.server.adapter;
  await crashed.sync();
  await crashed.close();
  atCrash.forEach((value, key) => device.values.set(key, value));

  device.network = noAnswer;
  const app = await world.openSynced(device);
  expect(app.copy.stock.row('item', idOf('bolt'))?.version).toBeGreaterThan(1);
  expect([app.quantityOf('bolt'), app.queued()]).toEqual(['15', 1]);
  device.network = world.server.adapter;
  await app.sync();
  expect([app.quantityOf('bolt'), app.queued()]).toEqual(['15', 0]);
});

test('a refusal becomes a stored notice, and blocks nothing after it', async () => {
  const device = world.newDevice();
  const app = await world.openSynced(device);
  await world.writeElsewhere([{ entity: 'item', op: 'delete', payload: { id: idOf('bolt') } }]);
  app.editor.submit(app.copy, adjust('bolt', '1'), newItem('nut', '2'));
  await app.sync();
  expect([app.quantityOf('bolt'), app.quantityOf('nut'), app.queued()]).toEqual([
    undefined,
    '2',
    0,
  ]);
  await app.close();
  expect(noticesOf(await world.open(device))).toEqual([['refused', 'item_deleted']]);
});

test('changes submitted together are queued all or none', async () => {
  const app = await world.openSynced();
  const refusal = app.editor.submit(app.copy, newItem('nut', '1'), newItem('bolt', '1'));
  expect([refusal?.code, app.quantityOf('nut'), app.queued()]).toEqual(['id_taken', undefined, 0]);
});

test('a demoted editor’s queue rolls back and is listed', async () => {
  const app = await world.openSynced();
  await world.server.backend.db.updateTable('memberships').set({ role: 'viewer' }).execute();
  app.editor.submit(app.copy, adjust('bolt', '1'));
  await app.sync();
  expect([app.quantityOf('bolt'), noticesOf(app)]).toEqual(['10', [['refused', 'forbidden']]]);
  expect(app.editor.step(app.copy, idOf('bolt'), '1')).toEqual({ code: 'forbidden' });
});

test('a 401 is reported once, and keeps the queue for that user alone', async () => {
  const device = world.newDevice();
  const app = await world.openSynced(device);
  await postSignOut(world.api);
  app.editor.submit(app.copy, adjust('bolt', '1'));
  await Promise.all([app.sync(), app.listWatcher.refresh()]);
  expect(app.onSignedOut).toHaveBeenCalledTimes(1);
  await app.close();

  const other = await world.open(device, await world.signUp('other@example.com'));
  expect([other.queued(), other.quantityOf('bolt')]).toEqual([0, undefined]);
  await other.closeAndClear();

  const credentials = { email: 'owner@example.com', password: 'a long password' };
  const again = await world.open(device, {
    ...world.owner,
    ...(await postSignIn(world.api, credentials)),
  });
  expect(again.queued()).toBe(1);
  await again.sync();
  expect([again.quantityOf('bolt'), again.queued()]).toEqual(['11', 0]);
});

test('a deleted inventory is cleared, and its unsent changes are listed', async () => {
  const app = await world.openSynced();
  await world.api.call(z.unknown(), { method: 'delete', url: `/inventories/${INVENTORY}` });
  app.editor.submit(app.copy, adjust('bolt', '1'));
  await until(() => app.queued() === 0);
  expect(noticesOf(app)).toEqual([['refused', 'inventory_gone']]);
  expect([app.copies.peek(INVENTORY), await app.copies.storedIds()]).toEqual([undefined, []]);
});

test.each([
  ['a 503', 503, { error: { code: 'server_fault', message: '' } }, true],
  ['a 429', 429, { error: { code: 'slow_down', message: '' } }, true],
  ['a proxy’s 404 page', 404, '<h1>Not found</h1>', true],
  ['a 400', 400, { error: { code: 'invalid', message: '' } }, false],
])(
  '%s keeps the queue and the copy, and only a passing fault is retried',
  async (_, status, data, retries) => {
    const device = world.newDevice();
    const app = await world.openSynced(device);
    const failing = jest.fn(async (config) => {
      const response = { status, statusText: '', headers: {}, data, config };
      throw new AxiosError('Failed', undefined, config, undefined, response);
    });
    device.network = failing;
    jest.useFakeTimers();
    try {
      app.editor.submit(app.copy, adjust('bolt', '1'));
      await jest.advanceTimersByTimeAsync(6_500);
    } finally {
      jest.useRealTimers();
    }
    expect(failing).toHaveBeenCalledTimes(retries ? 3 : 1);
    expect([app.quantityOf('bolt'), app.queued(), troubleOf(app)]).toEqual(['11', 1, 'server']);
  },
);
