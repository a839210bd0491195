import { idOf } from '@/testing/idOf';
import {
  INVENTORY,
  newItem,
  noAnswer,
  syncWorld,
  type TestDevice,
  until,
} from '@/testing/syncWorld';

const world = syncWorld();
beforeEach(() => world.writeElsewhere([newItem('bolt', '2'), newItem('nut', '0')]));

const storedDeltas = ({ values }: TestDevice): unknown[] =>
  [...values]
    .filter(([key]) => key.includes('/queue/'))
    .map(([, json]) => JSON.parse(json).payload.quantityDelta);

test('each tap is stored at once, and quick taps make one Movement', async () => {
  const device = world.newDevice();
  const app = await world.openSynced(device);
  for (const sum of ['1', '2', '3']) {
    app.editor.step(app.copy, idOf('bolt'), '1');
    // Lets promises settle, but no timer run.
    await new Promise((resume) => process.nextTick(resume));
    await new Promise((resume) => process.nextTick(resume));
    expect(storedDeltas(device)).toEqual([sum]);
    await app.syncer.request(INVENTORY);
  }
  expect(app.quantityOf('bolt')).toBe('5');
  await until(() => app.queued() === 0);
  expect(await world.adjustmentsOf('bolt')).toEqual(['3']);
});

test('a change that may have been sent is never amended', async () => {
  const device = world.newDevice();
  const app = await world.openSynced(device);
  device.network = (config) => world.server.adapter(config).then(() => noAnswer(config));
  app.editor.step(app.copy, idOf('bolt'), '1');
  app.editor.release();
  await app.sync();
  app.editor.step(app.copy, idOf('bolt'), '1');
  app.editor.release();
  device.network = world.server.adapter;
  await app.sync();
  expect([app.quantityOf('bolt'), await world.adjustmentsOf('bolt')]).toEqual(['4', ['1', '1']]);
});

test('taps stop at zero, and taps that cancel out leave nothing to send', async () => {
  const app = await world.openSynced();
  app.editor.step(app.copy, idOf('nut'), '-1');
  app.editor.step(app.copy, idOf('bolt'), '-5');
  expect([app.quantityOf('bolt'), app.queued()]).toEqual(['0', 1]);
  app.editor.step(app.copy, idOf('bolt'), '2');
  expect([app.quantityOf('bolt'), app.queued()]).toEqual(['2', 0]);
});

test('a tab opened between two taps does not swallow the second', async () => {
  const device = world.newDevice();
  const first = await world.openSynced(device);
  first.editor.step(first.copy, idOf('bolt'), '1');
  await first.store.flush();
  const second = await world.openSynced(device);
  first.editor.step(first.copy, idOf('bolt'), '1');
  await first.close();

  await until(() => second.queued() === 0);
  expect([second.quantityOf('bolt'), await world.adjustmentsOf('bolt')]).toEqual(['4', ['2']]);
});
