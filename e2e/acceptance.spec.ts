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
import type { Symbology } from './support/camera';

test('1: a new account starts with no inventories', async ({ page, account }) => {
  await signIn(page, account);
  await expect(page.getByText('Create your first inventory')).toBeVisible();
  await expect(page.getByText('My inventories')).toBeHidden();
});

test('2: the root totals include a subfolder', async ({ page, account }) => {
  await account.createInventory('A');
  await signIn(page, account);
  await button(page, /^A, Owner/).click();
  await addFolder(page, 'Drawer');
  await button(page, /^Drawer/).click();
  for (const Name of ['Box 10', 'Box 1', 'Box 2']) {
    await button(page, 'New item').click();
    await saveItem(page, { Name, Quantity: '2', 'Unit price': '5' });
  }
  await expect(shown(page, 'item-row')).toHaveCount(3);
  const tops = await Promise.all(
    ['Box 1,', 'Box 2,', 'Box 10,'].map(
      async (name) => (await button(page, new RegExp(`^${name}`)).boundingBox())!.y,
    ),
  );
  expect(tops).toEqual([...tops].sort((a, b) => a - b));

  await page.getByRole('link', { name: 'A', exact: true }).filter({ visible: true }).click();
  await expectTotals(page, 1, 3, 6, '$30.00');
});

const CODES: { symbology: Symbology; text: string; read?: string }[] = [
  { symbology: 'ean13', text: '5901234123457', read: '5901234123457' },
  { symbology: 'upca', text: '036000291452', read: '0036000291452' },
  { symbology: 'code128', text: 'BIN-0042/a', read: 'BIN-0042/a' },
  { symbology: 'qrcode', text: 'https://example.com/a%20b?x=1&y=%2F+"z"#top' },
];

for (const { symbology, text, read = text } of CODES) {
  test(`4: an unknown ${symbology} opens Item edit with only the barcode`, async ({
    page,
    account,
    camera,
  }) => {
    const { id } = await account.createInventory();
    await camera.showBarcode(symbology, text);
    await page.goto(`/inventory/${id}/scan`);
    await signIn(page, account);
    await expect(field(page, 'Barcode')).toHaveValue(read);
    await expect(field(page, 'Name')).toHaveValue('');
    await expect(field(page, 'Unit price')).toHaveValue('');
    await page.reload();
    await expect(field(page, 'Barcode')).toHaveValue(read);
  });

  test(`5: a known ${symbology} opens its item and makes no other`, async ({
    page,
    account,
    camera,
  }) => {
    const { id } = await account.createInventory();
    const item = await account.call('POST', `/inventories/${id}/items`, {
      name: 'Known',
      barcode: text,
    });
    await camera.showBarcode(symbology, text);
    await page.goto(`/inventory/${id}/scan`);
    await signIn(page, account);
    await expect(page).toHaveURL(`/item/${item.id}`);
    await button(page, 'Back').click();
    await expectTotals(page, 0, 1, 0, '$0.00');
  });
}
