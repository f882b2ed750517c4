import { expect, type Page } from '@playwright/test';
import type { Credentials } from '@stopfolio/core/account/accountSchemas';
import { createCredentials } from '../../dev/sync/apiFixtures';
import { getVisibleText, pressButton } from './actions';

export async function fillCredentials(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

/** Reads the code from its sheet, and closes the sheet. */
export async function saveRecoveryCode(page: Page) {
  const recoveryCode = await page.getByText(/^\w{4}(-\w{4}){5}$/).innerText();
  await pressButton(page, 'I’ve saved it');
  return recoveryCode;
}

/** On Settings. Resolves when no record or file is left to transfer. */
export function waitUntilSynced(page: Page) {
  return expect(getVisibleText(page, 'Up to date')).toBeVisible();
}

/** From any screen; ends on Settings, with everything uploaded. */
export async function registerAccount(page: Page, credentials = createCredentials()) {
  await page.goto('/settings');
  await pressButton(page, 'Turn on sync');
  await fillCredentials(page, credentials);
  await pressButton(page, 'Create account');
  const recoveryCode = await saveRecoveryCode(page);
  await waitUntilSynced(page);
  return { ...credentials, recoveryCode };
}

/** From any screen; ends on Settings, without waiting for sync. */
export async function submitSignIn(page: Page, credentials: Credentials) {
  await page.goto('/settings');
  await pressButton(page, 'Turn on sync');
  await page.getByText('I have an account').click();
  await fillCredentials(page, credentials);
  await page.keyboard.press('Enter');
}

/** From any screen; ends on Settings, with everything synced. */
export async function signIn(page: Page, credentials: Credentials) {
  await submitSignIn(page, credentials);
  await waitUntilSynced(page);
}
