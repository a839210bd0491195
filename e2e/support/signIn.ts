import { expect, type Page } from '@playwright/test';

/** Signs in through the real form. A page that is already open is not reloaded. */
export async function signIn(
  page: Page,
  account: { email: string; password: string },
): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/sign-in');
  const password = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await password.fill(account.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(password, 'the sign-in form closes').toBeHidden();
}
