import { button, expect, expectTotals, field, saveItem, shown, signIn, test } from './support';

test('a wrong password is explained, and the email stays', async ({ page, account }) => {
  await page.goto('/sign-in');
  await field(page, 'Email').fill(account.email);
  await page.getByLabel('Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByText('The email or password is not right.')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(account.email);
});

test('bad input gets every message at once, and nothing typed is lost', async ({
  page,
  account,
}) => {
  const { id } = await account.createInventory();
  await account.call('POST', `/inventories/${id}/items`, { name: 'Glue', barcode: '036000291452' });
  await page.goto(`/inventory/${id}`);
  await signIn(page, account);
  await button(page, 'New item').click();
  await field(page, 'Quantity').fill('-1');
  await field(page, 'Unit price').fill('ten');
  await field(page, 'Barcode').fill('0036000291452');
  await button(page, 'Save').click();
  for (const message of [
    'Fill this in.',
    'Enter 0 or more.',
    'Enter a number, such as 12 or 2.5.',
  ]) {
    await expect(page.getByText(message)).toBeVisible();
  }

  await field(page, 'Name').fill('<b>Nuts & bolts</b>');
  await field(page, 'Quantity').fill('1,234');
  await expect(page.getByText('Read as 1234, a whole number.')).toBeVisible();
  await field(page, 'Unit price').fill('0.00445');
  await button(page, 'Save').click();
  await expect(page.getByText('“Glue” already has this barcode.')).toBeVisible();

  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await saveItem(page, { Barcode: '' });
  await expect(button(page, /^<b>Nuts & bolts<\/b>/)).toBeVisible();
  await expectTotals(page, 0, 2, '1,234', '$5.49');
});

test('a rename leaves a colleague’s quantity and folder alone', async ({ page, account }) => {
  const { id } = await account.createInventory();
  const folder = await account.call('POST', `/inventories/${id}/folders`, { name: 'Van' });
  const item = await account.call('POST', `/inventories/${id}/items`, { name: 'Saw', quantity: 3 });
  await page.goto(`/item/${item.id}/edit`);
  await signIn(page, account);
  await field(page, 'Name').fill('Hand saw');
  await account.call('PATCH', `/items/${item.id}`, { quantityDelta: 4, folderId: folder.id });
  await saveItem(page, {});
  await expect(shown(page, 'quantity')).toHaveText('7');
  await expect
    .poll(() => account.call('GET', `/items/${item.id}`))
    .toMatchObject({ name: 'Hand saw', quantity: '7', folderId: folder.id });
});

test('typed entry works with no camera, and a deletion can be undone', async ({
  page,
  account,
}) => {
  const { id } = await account.createInventory();
  await account.call('POST', `/inventories/${id}/items`, {
    name: 'Tag',
    barcode: '012345',
    quantity: 1,
  });
  await page.goto(`/inventory/${id}`);
  await signIn(page, account);
  await button(page, 'Scan').click();
  await expect(page.getByText(/needs (a|the) camera to read barcodes/)).toBeVisible();
  await field(page, 'Or type a code').fill(' 012345 ');
  await page.keyboard.press('Enter');
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expectTotals(page, 0, 0, 0, '$0.00');
  await button(page, 'Undo').click();
  await expectTotals(page, 0, 1, 1, '$0.00');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a price survives being saved, reopened and saved', async ({ page, account }) => {
    const { id } = await account.createInventory('Lager', 'EUR');
    await page.goto(`/inventory/${id}`);
    await signIn(page, account);
    await button(page, 'New item').click();
    await saveItem(page, { Name: 'Kabel', Quantity: '1,125', 'Unit price': '1500' });
    await button(page, /^Kabel/).click();
    await button(page, 'Edit').click();
    await expect(field(page, 'Quantity')).toHaveValue('1,125');
    await saveItem(page, { Name: 'Kabel, rot' });
    await button(page, 'Back').click();
    await expectTotals(page, 0, 1, '1,125', '1.687,50 €');
  });
});

test('the largest quantity leaves the stepper usable on a small phone', async ({
  page,
  account,
}) => {
  const { id } = await account.createInventory();
  const item = await account.call('POST', `/inventories/${id}/items`, {
    name: 'Grain',
    quantity: '999999998.999',
  });
  await page.setViewportSize({ width: 320, height: 600 });
  await page.goto(`/item/${item.id}`);
  await signIn(page, account);
  await expect(button(page, 'Increase quantity')).toBeInViewport({ ratio: 1 });
});
