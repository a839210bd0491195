import {
  addFolder,
  button,
  expect,
  expectTotals,
  field,
  saveItem,
  shown,
  signIn,
  test,
} from './support';

test('a newcomer does the main job, and finds it on a second browser and after a restart', async ({
  page,
  camera,
  server,
  openDevice,
}) => {
  const account = { email: `new-${Date.now()}@example.com`, password: 'long enough' };
  await page.goto('/');
  await button(page, 'New here? Create an account').click();
  await field(page, 'Your name').fill('Robin');
  await field(page, 'Email').fill(account.email);
  await page.getByLabel('Password').fill(account.password);
  await button(page, 'Create account').click();

  await button(page, 'New inventory').click();
  await field(page, 'Name').fill('Garage');
  await field(page, 'Currency').fill('usd');
  await button(page, 'Create').click();
  await expect(page.getByText('No items yet — scan or add')).toBeVisible();
  await addFolder(page, 'Shelf');
  await button(page, /^Shelf/).click();

  await camera.showBarcode('ean13', '4006381333931');
  await button(page, 'Scan').click();
  await expect(field(page, 'Barcode')).toHaveValue('4006381333931');
  await saveItem(page, { Name: 'Marker', Quantity: '2', 'Unit price': '1,5' });
  await expectTotals(page, 0, 1, 2, '$3.00');

  const second = await openDevice();
  await signIn(second, account);
  await button(second, /^Garage/).click();
  await expectTotals(second, 1, 1, 2, '$3.00');

  await button(page, 'Scan').click();
  await button(page, 'Increase quantity').click({ clickCount: 3 });
  await button(page, 'Decrease quantity').click();
  await expect(shown(page, 'quantity')).toHaveText('4');
  await expectTotals(second, 1, 1, 4, '$6.00');

  await server.restart();
  await page.reload();
  await expect(shown(page, 'quantity')).toHaveText('4');
  const third = await openDevice();
  await signIn(third, account);
  await expect(button(third, 'Garage, Owner, 1 item · $6.00')).toBeVisible();
});

test('edits made while the server is down survive a closed page and land once', async ({
  page,
  account,
  server,
}) => {
  const { id } = await account.createInventory();
  const item = await account.call('POST', `/inventories/${id}/items`, {
    name: 'Tape',
    quantity: 5,
  });
  await page.goto(`/item/${item.id}`);
  await signIn(page, account);
  await expect(shown(page, 'quantity')).toHaveText('5');

  await server.stop();
  await button(page, 'Increase quantity').click({ clickCount: 2 });
  await page.getByRole('link', { name: 'Inventories' }).click();
  await expect(page.getByText('1 unsynced change')).toBeVisible();
  await page.goto('about:blank');

  await server.start();
  await page.goto(`/item/${item.id}`);
  await expect(shown(page, 'quantity')).toHaveText('7');
  const deltas = async () =>
    (await account.call('GET', `/items/${item.id}/movements`)).movements.map(
      (movement: any) => movement.qtyDelta,
    );
  await expect.poll(deltas).toEqual(['2', '5']);
  await expect(shown(page, 'quantity')).toHaveText('7');
});

test('signing out leaves nothing for the next user of the browser', async ({
  page,
  account,
  api,
}) => {
  const { id } = await account.createInventory('Private');
  await signIn(page, account);
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, await api.register());
  await expect(page.getByText('Create your first inventory')).toBeVisible();
  await page.goto(`/inventory/${id}`);
  await expect(page.getByText('This has been deleted, or is not shared with you.')).toBeVisible();
});

test('a token that the server no longer takes leads to Sign-in and back', async ({
  page,
  account,
}) => {
  const { id } = await account.createInventory();
  await page.goto(`/inventory/${id}`);
  await signIn(page, account);
  await expectTotals(page, 0, 0, 0, '$0.00');
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('sign-in') ?? ''));
  await page.context().setOffline(true);
  await addFolder(page, 'Kept');
  const headers = { Authorization: `Bearer ${token}` };
  await fetch(new URL('/api/auth/session', page.url()), { method: 'DELETE', headers });
  await page.context().setOffline(false);

  await signIn(page, account);
  await expectTotals(page, 1, 0, 0, '$0.00');
  await expect
    .poll(async () => (await account.call('GET', `/inventories/${id}`)).folderCount)
    .toBe(1);
});

test('the breadcrumb goes back to the folder that it names', async ({ page, account }) => {
  await account.createInventory('Depot');
  await signIn(page, account);
  await button(page, /^Depot,/).click();
  for (const name of ['Aisle', 'Shelf', 'Bin']) {
    await addFolder(page, name);
    await button(page, new RegExp(`^${name},`)).click();
  }
  await page.getByRole('link', { name: 'Aisle' }).filter({ visible: true }).click();
  await expectTotals(page, 2, 0, 0, '$0.00');
  await button(page, 'Back').click();
  await expectTotals(page, 3, 0, 0, '$0.00');
});
