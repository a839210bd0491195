import { randomUUID } from 'node:crypto';

import { button, change, expect, shown, signIn, test } from './support';

test('a long folder mounts few rows, also behind another screen, and keeps its place', async ({
  page,
  account,
}) => {
  const { id } = await account.createInventory();
  await account.sync(
    id,
    Array.from({ length: 1_500 }, (_, index) =>
      change('item', 'create', { id: randomUUID(), name: `Part ${index}` }),
    ),
  );
  await page.goto(`/inventory/${id}`);
  await signIn(page, account);
  await shown(page, 'item-row').first().hover();
  await page.mouse.wheel(0, 800 * 82);
  const row = button(page, /^Part 803,/);
  await expect(row).toBeInViewport();

  await row.click();
  await button(page, 'Increase quantity').click();
  await expect(shown(page, 'quantity')).toHaveText('1');
  expect(await page.getByTestId('item-row').count()).toBeLessThan(60);

  await button(page, 'Back').click();
  await expect(button(page, 'Part 803, quantity 1')).toBeInViewport();

  await button(page, 'New item').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByText('Part 803')).toBeVisible();
});
