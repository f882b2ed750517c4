import { expect, type Locator, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

const escapeRegExp = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The topmost sheet or modal, or else the page. */
async function getTopLayer(page: Page): Promise<Page | Locator> {
  const dialogs = page.getByRole('dialog');
  return (await dialogs.count()) > 0 ? dialogs.last() : page;
}

/** Screens beneath the current one stay in the DOM, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true }).first();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await expect(async () => {
    await (
      await getTopLayer(page)
    )
      .getByRole('button', { name, exact: true })
      .first()
      .click({ trial: true, timeout: 2000 });
  }).toPass({ timeout: 40_000 });
  await (await getTopLayer(page)).getByRole('button', { name, exact: true }).first().click();
}

export function fillField(page: Page, label: string, value: string) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(value);
}

async function openPicker(page: Page, label: string) {
  await pressButton(page, new RegExp(`^${escapeRegExp(label)}: `));
  return page.getByRole('dialog', { name: label, exact: true });
}

export async function pickDate(page: Page, label: string, date: string) {
  await pickCalendarDate(await openPicker(page, label), date);
}

export async function pickDateRange(page: Page, label: string, startDate: string, endDate: string) {
  const sheet = await openPicker(page, label);
  await pickCalendarDate(sheet, startDate);
  await pickCalendarDate(sheet, endDate);
}

async function pickCalendarDate(sheet: Locator, date: string) {
  await sheet.getByTestId('calendar-title').click();
  const yearOffset =
    Number(date.slice(0, 4)) - Number(await sheet.getByTestId('calendar-title').innerText());
  for (let index = 0; index < Math.abs(yearOffset); index++) {
    await sheet
      .getByRole('button', { name: yearOffset > 0 ? 'Next year' : 'Previous year' })
      .click();
  }
  await sheet.getByTestId(`cell-${date.slice(0, 7)}-01`).click();
  await sheet.getByTestId(`cell-${date}`).click();
}

export async function pickTime(page: Page, label: string, time: string) {
  const sheet = await openPicker(page, label);
  await sheet.getByTestId(`cell-${time.slice(0, 2)}`).click();
  await sheet.getByTestId(`cell-${time}`).click();
}

/** Picks the option whose label begins with `optionLabel`. */
export async function pickOption(page: Page, label: string, optionLabel: string) {
  const sheet = await openPicker(page, label);
  await expect(sheet).toBeVisible();
  if (await sheet.getByRole('textbox').isVisible()) {
    await sheet.getByRole('textbox').fill(optionLabel);
  }
  await sheet
    .getByRole('button', { name: new RegExp(`^${escapeRegExp(optionLabel)}`) })
    .first()
    .click();
}

export async function openTab(page: Page, name: string) {
  await expect(page.getByRole('tablist')).toBeVisible();
  const tab = page.getByRole('tab', { name, exact: true });
  if (await tab.isVisible()) {
    await tab.click();
  } else {
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await pressButton(page, name);
  }
}

/** From Trip List; ends on the new trip. */
export async function createTrip(page: Page, name: string, startDate: string, endDate: string) {
  await pressButton(page, 'Create trip');
  await fillField(page, 'Trip name', name);
  await pickDateRange(page, 'Dates', startDate, endDate);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

/** From the Route tab. The stop begins on the day the previous one ends. */
export async function addStop(page: Page, name: string, country: string, departDate: string) {
  await pressButton(page, 'Add stop');
  await fillField(page, 'Place', name);
  await pickDate(page, 'Leave', departDate);
  await pickOption(page, 'Country', country);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, `${name}, ${country}`)).toBeVisible();
}

/** From the Cards tab. Each map goes from a field's label to its value. */
export async function enterCard(page: Page, { type, texts, dates = {}, times = {} }) {
  await pressButton(page, 'Add card');
  await page.getByRole('radiogroup', { name: 'Type', exact: true }).getByText(type).click();
  for (const [enterValue, values] of [
    [fillField, texts],
    [pickDate, dates],
    [pickTime, times],
  ]) {
    for (const [label, value] of Object.entries(values)) {
      await enterValue(page, label, value);
    }
  }
  await pressButton(page, 'Save');
  await expect(page.getByRole('tablist')).toBeVisible();
}

export function pressRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Presses a button that starts a download, and resolves to the file by its name. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { [download.suggestedFilename()]: readFileSync(await download.path()) };
}

/** Two separate presses at a button's centre, the second once `nextView` has replaced it. */
export async function doubleTapButton(page: Page, name: string, nextView: Locator) {
  const button = (await getTopLayer(page)).getByRole('button', { name, exact: true });
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  const center = [x + width / 2, y + height / 2] as const;
  // A busy machine would otherwise let the double-click interval pass between the presses.
  const timers = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      setTimeout(callback, delayMs >= 500 ? delayMs * 8 : delayMs, ...args);
    return { restoreTimers: () => void (window.setTimeout = setTimeout) };
  });
  await page.mouse.click(...center);
  await nextView.waitFor();
  await page.mouse.click(...center);
  await timers.evaluate(({ restoreTimers }) => restoreTimers());
}
