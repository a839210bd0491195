import { signInReplySchema } from '@/core/protocol';

import { TestInventory } from '../testing/testInventory';
import { type Call, openTestServer, refusal, type TestServer } from '../testing/testServer';

const ADA = { email: 'ada@example.com', password: 'correct horse', displayName: 'Ada' };
const DAY_MS = 86_400_000;

let server: TestServer;
let anonymous: Call;
let ada: Call;
let signedUp: { token: string; user: { id: string } };

beforeEach(async () => {
  server = await openTestServer();
  anonymous = server.caller();
  signedUp = signInReplySchema.parse((await anonymous('POST', '/auth/account', ADA)).body);
  ada = server.caller(signedUp.token);
});
afterEach(() => server.close());

test('an email is one account in any case', async () => {
  const email = ' ADA@example.com ';
  expect(await anonymous('POST', '/auth/account', { ...ADA, email })).toEqual(
    refusal(409, 'email_taken'),
  );
  expect((await anonymous('POST', '/auth/session', { ...ADA, email })).body.user).toEqual(
    signedUp.user,
  );
});

test('a wrong password and an unknown email get the same answer', async () => {
  const wrong = await anonymous('POST', '/auth/session', { ...ADA, password: 'wrong' });
  expect(wrong).toEqual(refusal(401, 'wrong_credentials'));
  expect(await anonymous('POST', '/auth/session', { ...ADA, email: 'bo@example.com' })).toEqual(
    wrong,
  );
});

test('sign-up names each field that is wrong', async () => {
  expect(await anonymous('POST', '/auth/account', { email: 'ada', password: 'short' })).toEqual(
    refusal(400, 'invalid', expect.stringMatching(/email: .*password: .*displayName: /)),
  );
});

test('signing out ends that session only', async () => {
  const other = server.caller((await anonymous('POST', '/auth/session', ADA)).body.token);
  expect((await ada('DELETE', '/auth/session')).status).toBe(204);
  expect(await ada('GET', '/account')).toEqual(refusal(401, 'unauthorized'));
  expect((await other('GET', '/account')).body).toEqual(signedUp.user);
});

test('neither the password nor the token is stored', async () => {
  const { db } = server.backend;
  const stored = JSON.stringify(await db.selectFrom(['users', 'sessions']).selectAll().execute());
  expect(stored).toContain(ADA.email);
  expect(stored).not.toContain(ADA.password);
  expect(stored).not.toContain(signedUp.token);
});

test('a paid plan renews in a month, and the free plan never', async () => {
  const { body } = await ada('PUT', '/account/plan', { plan: 'essential' });
  const days = Math.round((Date.parse(body.planRenewsAt) - Date.now()) / DAY_MS);
  expect([28, 29, 30, 31]).toContain(days);
  expect(await ada('PUT', '/account/plan', { plan: 'gold' })).toEqual(refusal(400, 'invalid'));
  expect((await ada('GET', '/account')).body).toEqual({ ...body, plan: 'essential' });
  expect((await ada('PUT', '/account/plan', { plan: 'free' })).body).toMatchObject({
    plan: 'free',
    planRenewsAt: null,
  });
});

describe('deleting an account', () => {
  test('a wrong password leaves the user signed in', async () => {
    expect(await ada('DELETE', '/account', { password: 'wrong' })).toEqual(
      refusal(403, 'wrong_password'),
    );
    expect((await ada('GET', '/account')).status).toBe(200);
  });

  test('removes its inventories and tells their members', async () => {
    const inventory = await TestInventory.create(ada);
    await inventory.add('items', { name: 'Drill' });
    const viewer = await server.addPerson();
    await server.setRole(inventory.id, viewer.id, 'viewer');
    const { tag } = (await viewer.call('GET', '/inventories')).body;
    const waiting = viewer.call('GET', `/inventories?wait=${tag}`);
    const started = Date.now();

    expect((await ada('DELETE', '/account', { password: ADA.password })).status).toBe(204);

    expect((await waiting).body.inventories).toEqual([]);
    expect(Date.now() - started).toBeLessThan(20_000);
    expect((await server.dump()).flat()).toEqual([]);
    expect(await ada('GET', '/account')).toEqual(refusal(401, 'unauthorized'));
    expect((await anonymous('POST', '/auth/account', ADA)).status).toBe(201);
  });

  test('keeps its work in other people’s inventories, without the name', async () => {
    const theirs = await TestInventory.create((await server.addPerson()).call);
    await server.setRole(theirs.id, signedUp.user.id, 'editor');
    const id = await new TestInventory(ada, theirs.id).add('items', { name: 'Saw', quantity: 2 });
    await ada('DELETE', '/account', { password: ADA.password });
    expect(await theirs.movements(id)).toMatchObject([{ qtyDelta: '2', byName: null }]);
  });
});
