import { EMERGENCY_INFO_ID } from '@stopfolio/core/records/emergencyInfoDeclaration';
import { nodeCipher } from '@stopfolio/dev/fakes/nodeCipher';
import { createCredentials } from '@stopfolio/dev/sync/apiFixtures';
import { seedImage, seedTrainCard } from '../dev/media/seedMedia';
import { createAccountFixture } from '../dev/sync/apiFixtures';
import { createTripFixture } from '../dev/testing/storeFixtures';
import {
  fillCredentials,
  saveRecoveryCode,
  signIn,
  submitSignIn,
  waitUntilSynced,
} from './support/account';
import { doubleTapButton, downloadFile, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();

async function seedStorage(store, mediaFiles) {
  const trip = await createTripFixture(store);
  await seedTrainCard(store, trip.id, [await seedImage(mediaFiles, 'ticket.jpg')]);
  await store.runTransaction(transaction =>
    transaction.createRecord('emergencyInfo', { allergies: 'Penicillin' }, EMERGENCY_INFO_ID),
  );
}

test('the next user of a device chooses deliberately, and can erase and sign in', async ({
  openDevice,
  serverOrigin,
}) => {
  const { page } = await openDevice({ seedStorage });
  await signIn(page, await createAccountFixture(serverOrigin, nodeCipher));
  await pressButton(page, /^Account/);
  await pressButton(page, 'Sign out');
  await expectText(page, 'They stay in your account either way');
  await pressButton(page, 'Sign out and keep them');

  const nextAccount = await createAccountFixture(serverOrigin, nodeCipher);
  await pressButton(page, 'Turn on sync');
  await page.getByText('I have an account').click();
  await fillCredentials(page, { ...nextAccount, password: 'a wrong password' });
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Erase and sign in');
  await expectText(page, 'That email and password don’t match.');

  await fillCredentials(page, nextAccount);
  await doubleTapButton(page, 'Sign in', page.getByText('belong to another account'));
  await pressButton(page, 'Erase and sign in');
  await expectText(page, 'No trips yet');
  await pressButton(page, 'Settings');
  await expectText(page, nextAccount.email);
  await waitUntilSynced(page);
  expect((await nextAccount.pullRecords()).records).toEqual([]);
});

test('after the account is deleted elsewhere, sync stays paused and signing out warns', async ({
  openDevice,
  serverOrigin,
}) => {
  const account = await createAccountFixture(serverOrigin, nodeCipher);
  const device = await openDevice({ seedStorage });
  const { page } = device;
  await signIn(page, account);
  await pressButton(page, /^Account/);
  await account.agent.delete('/account').send({ authKey: account.authKey });
  await pressButton(page, 'Sign out');
  await expectText(page, 'This may be the last copy');
  await expect(page.getByText('either way')).toHaveCount(0);

  await device.goOffline();
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Summer trip/ })).toContainText('Sync is paused');
  await pressButton(page, 'Sign in');
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue(account.email);
});

test('the recovery code outlasts a tap outside and a reload, and can be saved and printed', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  await page.addInitScript(
    () => (window.print = () => (top.printedText = document.body.innerText)),
  );
  await page.goto('/settings');
  await pressButton(page, 'Turn on sync');
  await fillCredentials(page, createCredentials());
  await pressButton(page, 'Create account');
  const [file] = Object.values(await downloadFile(page, 'Save as a file'));
  await page.mouse.click(10, 10);
  await page.keyboard.press('Escape');
  await pressButton(page, 'Print');
  const printedText = await (await page.waitForFunction(() => window.printedText)).jsonValue();

  await page.reload();
  await pressButton(page, 'Show code');
  const recoveryCode = await saveRecoveryCode(page);
  expect(file.toString()).toContain(recoveryCode);
  expect(printedText).toContain(recoveryCode);
  await expect(page.getByText('You haven’t saved your recovery code')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(recoveryCode);
});

test('"Sync now" retries an upload that hangs', async ({ openDevice, serverOrigin }) => {
  const { page } = await openDevice({ seedStorage, serviceWorkers: 'block' });
  const uploadPattern = /\/media\/[\w-]{36}$/;
  let uploadCount = 0;
  await page.route(uploadPattern, route => uploadCount++ > 0 && route.continue());
  await submitSignIn(page, await createAccountFixture(serverOrigin, nodeCipher));
  await expect.poll(() => uploadCount).toBe(1);
  await pressButton(page, 'Sync now');
  await waitUntilSynced(page);
  expect(uploadCount).toBe(2);
});
