import { expect } from '@playwright/test';
import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { createPdf } from '@stopfolio/dev/media/mediaFixtures';
import { createSampleReceipt, renderReceiptPhoto } from '@stopfolio/dev/receipts/renderReceipt';
import { unzipSync } from 'fflate';

const TIMEOUT = { timeout: 120_000, intervals: [100] };

/**
 * Creates a card, opens a PDF, scans a receipt and round-trips a trip file. It needs only `goto` and
 * `evaluate` of `page`, so that any browser's driver can run it.
 */
export async function walkThroughApp(page, origin) {
  const { waitForText, pressButton, fillField, dropFile } = createActions(page);
  await page.goto(origin);
  await waitForText('No trips yet');
  await page.evaluate(
    key =>
      localStorage.setItem(
        key,
        JSON.stringify({
          pro: true,
          expiresAt: '2099-01-01T00:00:00.000Z',
          checkedAt: new Date().toISOString(),
        }),
      ),
    STORAGE_KEYS.entitlement,
  );
  await page.goto(`${origin}/edit-trip`);
  await fillField('Trip name', 'Lisbon');
  await pressButton('Dates');
  const today = new Date().toLocaleDateString('sv');
  await pressButton(`cell-${today}`);
  await pressButton(`cell-${today}`);
  await pressButton('Save');

  await pressButton('Add card');
  await fillField('Title', 'Night train');
  const pdf = await createPdf([{ text: 'Coach 14, seat 62' }]);
  await dropFile('ticket.pdf', pdf);
  await waitForText('ticket.pdf');
  await pressButton('Save');
  await waitForText('Timeline');
  const [tripUrl] = /^.*\/trips\/[^/]+/.exec(await page.evaluate(() => location.href));

  await page.goto(`${tripUrl}/scan`);
  await waitForText('Scan receipts');
  await dropFile(
    'receipt.jpg',
    await renderReceiptPhoto(createSampleReceipt([450, 280, 1610]).lines),
  );
  await waitForText('23.40');

  await page.goto(`${tripUrl}/share`);
  await page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = blob => createObjectURL((window.downloadedBlob = blob));
    HTMLAnchorElement.prototype.click = () => {};
  });
  await pressButton('Download trip file');
  await expect.poll(() => page.evaluate(() => 'downloadedBlob' in window), TIMEOUT).toBe(true);
  const tripFile = await page.evaluate(async () => [
    ...new Uint8Array(await window.downloadedBlob.arrayBuffer()),
  ]);
  expect(Object.values(unzipSync(new Uint8Array(tripFile)))).toContainEqual(new Uint8Array(pdf));

  await page.goto(`${origin}/settings/privacy`);
  await pressButton('Erase this device');
  await pressButton('Erase everything');
  await waitForText('No trips yet');
  await dropFile('Lisbon.stopfolio', tripFile);
  await pressButton('Import trip');
  await openTicket(page);
}

/** From the trip's Cards tab. */
export async function openTicket(page) {
  const { waitForText, pressButton } = createActions(page);
  await pressButton('Night train');
  await pressButton('Open ticket.pdf');
  await waitForText('Coach 14, seat 62');
}

export function createActions(page) {
  const repeatUntilDone = (action, argument) =>
    expect
      .poll(() => page.evaluate(action, argument), {
        ...TIMEOUT,
        message: JSON.stringify(argument),
      })
      .toBe(true);
  return {
    waitForText: text =>
      expect.poll(() => page.evaluate(() => document.body.textContent), TIMEOUT).toMatch(text),
    pressButton: buttonName =>
      repeatUntilDone(async name => {
        const button = [
          ...document.querySelectorAll('[role=button]:not([aria-disabled=true])'),
        ].findLast(
          element =>
            [element.dataset.testid, element.ariaLabel, element.textContent].some(text =>
              text?.startsWith(name),
            ) && !element.closest('[inert]'),
        );
        button?.click();
        await new Promise(resolve => setTimeout(resolve, 200));
        return Boolean(button);
      }, buttonName),
    fillField: (...field) =>
      repeatUntilDone(([label, text]) => {
        const input = document.querySelector(`input[aria-label="${label}"]`);
        input?.focus();
        return Boolean(input) && document.execCommand('insertText', false, text);
      }, field),
    dropFile: (name, bytes) =>
      page.evaluate(
        file => {
          const dataTransfer = new DataTransfer();
          dataTransfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
          document.body.dispatchEvent(
            new DragEvent('drop', { bubbles: true, cancelable: true, dataTransfer }),
          );
        },
        { name, bytes: [...bytes] },
      ),
  };
}
