import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  button,
  change,
  expect,
  expectTotals,
  field,
  samplePath,
  saveItem,
  shown,
  signIn,
  test,
} from './support';

const cents = (count: number) =>
  `${Math.floor(count / 100)}.${String(count % 100).padStart(2, '0')}`;
const dollars = (count: number) =>
  (count / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

test('real products and a photographed barcode give exact totals', async ({
  page,
  account,
  camera,
}) => {
  test.slow();
  const lines = readFileSync(samplePath('products', 'products.tsv'), 'utf8').trimEnd().split('\n');
  const { id } = await account.createInventory('Shop');
  const [store, aisle, shelf] = [randomUUID(), randomUUID(), randomUUID()];
  const products = lines.slice(1).map((line, index) => {
    const [barcode, name] = line.split('\t');
    return {
      barcode,
      name,
      quantity: index % 17,
      price: (index * 37) % 5_000,
      folderId: [store, aisle, shelf][index % 3],
    };
  });

  const results = await account.sync(id, [
    change('folder', 'create', { id: store, name: 'Store' }),
    change('folder', 'create', { id: aisle, name: 'Aisle', parentId: store }),
    change('folder', 'create', { id: shelf, name: 'Shelf', parentId: aisle }),
    ...products.map(({ price, ...product }) =>
      change('item', 'create', { ...product, id: randomUUID(), unitPrice: cents(price) }),
    ),
  ]);
  const refused = products.filter((_, index) => results[index + 3]?.status !== 'applied');
  expect(products).toHaveLength(15_770);
  expect(refused).toHaveLength(1);
  expect(refused[0]?.name?.length).toBeGreaterThan(120);

  // Whole units and whole cents, so that plain integers give the exact sum.
  const kept = products.filter((product) => product !== refused[0]);
  const quantity = kept.reduce((sum, product) => sum + product.quantity, 0);
  const value = kept.reduce((sum, product) => sum + product.quantity * product.price, 0);
  await page.goto(`/inventory/${id}`);
  await signIn(page, account);
  await expect(shown(page, 'totals')).toContainText('15,769', { timeout: 60_000 });
  await expectTotals(page, 3, '15,769', quantity.toLocaleString('en-US'), dollars(value));

  await button(page, /^Store,/).click();
  await expect(shown(page, 'item-row').first()).toBeVisible();
  const top = await shown(page, 'item-row').allTextContents();
  expect(top.length).toBeLessThan(40);
  await shown(page, 'item-row').first().hover();
  await page.mouse.wheel(0, 200_000);
  await expect.poll(() => shown(page, 'item-row').allTextContents()).not.toContain(top[0]);
  expect(await page.getByTestId('item-row').count()).toBeLessThan(60);

  await camera.showPhoto(samplePath('barcodes', 'ean13-3', '01.png'));
  await button(page, 'Scan').click();
  await expect(field(page, 'Barcode')).toHaveValue('9780764544200');
  await saveItem(page, { Name: 'Handbook', Quantity: '2', 'Unit price': '19.99' });
  await button(page, 'Scan').click();
  await button(page, 'Increase quantity').click();
  await expect(shown(page, 'quantity')).toHaveText('3');

  await page.getByRole('link', { name: 'Shop' }).filter({ visible: true }).click();
  await expectTotals(
    page,
    3,
    '15,770',
    (quantity + 3).toLocaleString('en-US'),
    dollars(value + 5_997),
  );
  await expect
    .poll(() => account.call('GET', `/inventories/${id}`))
    .toMatchObject({
      totalQuantity: String(quantity + 3),
      totalValue: String(Number(cents(value + 5_997))),
    });
});
