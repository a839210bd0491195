import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true }).filter({ visible: true });

/** Screens further down the stack stay in the page, hidden. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export async function expectTotals(page: Page, ...[folders, items, quantity, value]: unknown[]) {
  await expect(shown(page, 'totals')).toHaveText(
    `Folders${folders}Items${items}Quantity${quantity}Value${value}`,
  );
}

export async function saveItem(page: Page, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function addFolder(page: Page, name: string) {
  await button(page, 'New folder').click();
  await field(page, 'Folder name').fill(name);
  await button(page, 'Create').click();
}
