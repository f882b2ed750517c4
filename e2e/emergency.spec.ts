import { writeSampleTrip } from '../dev/samples/writeSampleTrip';
import { TRIP_TAB_NAMES } from '../mobile/src/routes/tripTabs';
import { fillField, openTab, pickOption, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const FIELDS = {
  'Full name': 'Sanne de Vries',
  'Contact 1 name': 'Marit',
  'Contact 1 phone': '+31 6 5550 1234',
  Allergies: 'Sesame, penicillin',
  Medications: 'Adrenaline pen',
  Insurer: 'Globe Cover',
  'Policy number': 'GC-551-209',
  'Insurer phone': '+31 20 555 0177',
};
const EXPECTED_TEXTS = [
  ...Object.values(FIELDS).flatMap(value => value.split(', ')),
  'AB−',
  'Japan',
  '110',
  '119',
  'Yuki Tanaka',
];

async function expectEmergencyCardInOneTap(page) {
  await pressButton(page, 'Emergency');
  const card = page.getByRole('dialog', { name: 'Emergency', exact: true });
  await expect
    .poll(async () => {
      const cardText = await card.innerText();
      return EXPECTED_TEXTS.filter(text => !cardText.includes(text));
    })
    .toEqual([]);
  await card.getByRole('button', { name: 'Close' }).click();
}

test('acceptance check 12: offline, the Emergency Card is one tap from Budget, the other tabs and a sheet', async ({
  openDevice,
}) => {
  const device = await openDevice({
    now: '2027-06-04T03:00:00Z',
    seedStorage: async store => `/trips/${(await writeSampleTrip(store, '2027-06-01')).id}/budget`,
  });
  await device.goOffline();
  const { page } = device;
  await pressButton(page, 'Emergency');
  await pressButton(page, 'Add emergency info');
  for (const [label, value] of Object.entries(FIELDS)) {
    await fillField(page, label, value);
  }
  await pickOption(page, 'Blood type', 'AB−');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await page.reload();

  for (const tabName of TRIP_TAB_NAMES) {
    await test.step(tabName, async () => {
      await openTab(page, tabName);
      await expectEmergencyCardInOneTap(page);
    });
  }

  await test.step('a sheet above a half-filled form', async () => {
    await openTab(page, 'Cards');
    await pressButton(page, 'Add card');
    await fillField(page, 'Title', 'Half-filled');
    await pressButton(page, /^Check-in date/);
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectEmergencyCardInOneTap(page);
    await page.getByTestId('cell-2027-06-08').click();
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half-filled');
  });
});

test('offline, the Emergency Card shows the local language beside the English', async ({
  openDevice,
}) => {
  const device = await openDevice({ now: '2027-06-04T03:00:00Z', timezoneId: 'Asia/Tokyo' });
  await device.goOffline();
  const { page } = device;
  await expect(page.getByRole('button', { name: 'Emergency' })).toHaveText('SOS');
  await pressButton(page, 'Emergency');
  await pressButton(page, 'Add emergency info');
  await fillField(page, 'Full name', 'Sanne de Vries');
  await pressButton(page, /^Date of birth/);
  for (const value of ['1988', '1988-03-01', '1988-03-04']) {
    await page.getByTestId(`cell-${value}`).click();
  }
  await pickOption(page, 'Blood type', 'AB−');
  await fillField(page, 'Allergies', 'Penicillin, durian\nNot allergic to eggs');
  await pressButton(page, 'Save');

  const card = page.getByRole('dialog', { name: 'Emergency', exact: true });
  await expect(card).toContainText(
    /氏名Sanne de Vries.*4 Mar 19881988年3月4日.*AB型 Rh陰性.*アレルギーPenicillinペニシリンdurian未翻訳Not allergic to eggs未翻訳.*An AI model wrote/,
  );
  await pickOption(page, 'Emergency numbers for', 'Vietnam');
  await expect(card).toContainText('AllergiesDị ứng');
  await pickOption(page, 'Also show in', 'French');
  await expect(card).toContainText('Penicillinpénicilline');
  await pressButton(page, /^Also show in/);
  await pressButton(page, 'Clear');
  await expect(card).toContainText('AllergiesPenicillin, durian');
});
