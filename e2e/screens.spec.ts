// Set SCREENSHOT_DIRECTORY to keep a picture of every screen.
import AxeBuilder from '@axe-core/playwright';
import { API_PATH_PATTERN } from '@stopfolio/core/api/requestPurposes';
import { ROOT_ROUTES } from '../mobile/src/navigation/rootRoutes';
import { registerAccount } from './support/account';
import { getVisibleText, pressButton } from './support/actions';
import { COMPUTER_VIEWPORT, expect, PHONE_VIEWPORT, test } from './support/fixtures';
import { listScreens } from './support/screenList';
import { FILLED_TRIP_NOW, seedFilledTrip } from './support/seedFilledTrip';

/** Resolves once the page has not changed for 400 ms. */
function waitUntilSettled(page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        let timer = setTimeout(resolve, 400);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, 400);
        }).observe(document.body, { subtree: true, childList: true });
      }),
  );
}

async function inspectScreen(page, name) {
  await waitUntilSettled(page);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${name}.png` });
  }
  await expect.soft(page.getByText('This screen couldn’t be shown'), name).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, name).toEqual([]);
}

test('the walk covers every route', () => {
  const routeNames = new Set(listScreens({}).map(({ name }) => name.split(' ')[0]));
  expect([...routeNames].sort()).toEqual(Object.keys(ROOT_ROUTES).sort());
});

for (const [layout, viewport, colorScheme] of [
  ['phone', PHONE_VIEWPORT, 'light'],
  ['computer', COMPUTER_VIEWPORT, 'dark'],
]) {
  test(`with "Stay offline" on a ${layout}, every screen is accessible, reaches the Emergency Card and sends nothing`, async ({
    openDevice,
  }) => {
    test.slow();
    let screens;
    const device = await openDevice({
      viewport,
      colorScheme,
      now: FILLED_TRIP_NOW,
      async seedStorage(store, mediaFiles) {
        screens = listScreens(await seedFilledTrip(store, mediaFiles));
      },
    });
    const { page } = device;
    const listApiUrls = () =>
      device.requestedUrls.filter(url => API_PATH_PATTERN.test(new URL(url).pathname));
    await registerAccount(page);
    await pressButton(page, /^Privacy/);
    await expect(getVisibleText(page, /sent · .* received/)).toBeVisible();
    await page.getByRole('switch', { name: 'Stay offline' }).click();
    await page.reload();
    await device.grantPro();
    expect(listApiUrls()).not.toEqual([]);
    device.requestedUrls.length = 0;

    for (const { name, path, enterState } of screens) {
      await test.step(name, async () => {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
        await enterState?.(page);
        await inspectScreen(page, `${layout} ${name}`);
        await pressButton(page, 'Emergency');
        await expect(getVisibleText(page, 'Penicillin')).toBeVisible();
      });
    }
    await inspectScreen(page, `${layout} Emergency`);
    expect(listApiUrls()).toEqual([]);
  });
}
