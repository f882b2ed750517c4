import { statSync } from 'node:fs';
import { join } from 'node:path';
import { PHRASE_IDS } from '@stopfolio/core/phrasebook/phraseIds';
import { PHRASEBOOK_LANGUAGES } from '@stopfolio/core/phrasebook/phrasebookLanguages';
import { utilities } from '@stopfolio/mobile/src/i18n/en/utilities';
import { createTripFixture } from '../dev/testing/storeFixtures';
import {
  createTrip,
  fillField,
  getVisibleText,
  openTab,
  pickOption,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;
const CLIP_DIRECTORY = join(__dirname, '../mobile/assets/audio/raw');
const PHRASE_ID_LIST = Object.values(PHRASE_IDS).flat();
const STOPS = [
  {
    name: 'Kyoto',
    countryCode: 'JP',
    timeZone: 'Asia/Tokyo',
    arrive: '2027-06-01',
    depart: '2027-06-06',
  },
  {
    name: 'Pokhara',
    countryCode: 'NP',
    timeZone: 'Asia/Kathmandu',
    arrive: '2027-06-06',
    depart: '2027-06-08',
  },
  { name: 'Somewhere', arrive: '2027-06-08', depart: '2027-06-10' },
];

async function seedTools(store) {
  const { id: tripId } = await createTripFixture(store);
  await store.runTransaction(transaction =>
    STOPS.forEach((stop, order) => transaction.createRecord('stop', { ...stop, tripId, order })),
  );
  return `/trips/${tripId}/tools`;
}

test('acceptance check 6: rates fetched yesterday convert 100 USD offline', async ({
  openDevice,
}) => {
  const device = await openDevice({ timezoneId: 'UTC', seedStorage: seedTools });
  await expect(getVisibleText(device.page, /^Rates as of/)).toBeVisible();
  const path = new URL(device.page.url()).pathname;
  const fetchedAt = new Date((await (await device.page.request.get('/rates')).json()).fetchedAt);
  await device.page.goto('/settings');
  await pressButton(device.page, 'Refresh rates');
  await expect(getVisibleText(device.page, /^Already refreshed/)).toBeVisible();

  const now = new Date(fetchedAt.getTime() + DAY_MS).toISOString();
  const page = await device.restartBrowser({ isOffline: true, path, now });
  await pressButton(page, /^Currency converter/);
  await pickOption(page, 'From', 'USD');
  await expect(page.getByTestId('converted-amount')).toBeHidden();
  await fillField(page, 'Amount', '100');
  await expect(page.getByTestId('converted-amount')).toHaveText('€90.91');
  const expectedDate = fetchedAt.toLocaleDateString('en-GB', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  await expect(getVisibleText(page, `Rates as of ${expectedDate}`)).toBeVisible();
  expect(device.requestedUrls.filter(url => url.endsWith('/rates'))).toHaveLength(1);
});

test('the converter is disabled with a message until the first table arrives', async ({
  openDevice,
}) => {
  const device = await openDevice({ now: '2027-05-20T10:00:00Z' });
  await device.goOffline();
  const { page } = device;
  await createTrip(page, 'Offline', '2027-06-01', '2027-06-10');
  await openTab(page, 'Tools');
  await pressButton(page, /^Currency converter/);
  await expect(getVisibleText(page, /^Conversion is off/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Amount' })).not.toBeEditable();
  await pressButton(page, 'Download rates');
  await expect(getVisibleText(page, /^Connect to the internet/)).toBeVisible();
  await device.goOnline();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeEditable();
});

test('the tools follow the current stop, and the world clock has a row per stop', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ now: '2027-06-05T20:00:00Z', seedStorage: seedTools });
  await expect(page.getByRole('button', { name: 'Currency converter JPY · EUR' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Phrasebook Japanese' })).toBeVisible();
  await pressButton(page, /^World clock/);
  await expect(page.getByTestId('stop-clock')).toHaveText([
    /^Kyoto8 h ahead05:0\dSun,? 6 Jun$/,
    /^Pokhara4 h 45 min ahead01:[45]\dSun,? 6 Jun$/,
    'SomewhereSet its time zone',
  ]);
});

/** Runs in the page: taps each phrase, waits until its clip plays, and decodes that clip. */
async function measureClips(buttons) {
  const audioContext = new OfflineAudioContext(1, 1, 16_000);
  const { play } = HTMLMediaElement.prototype;
  const { createObjectURL } = URL;
  const blobs = new Map();
  URL.createObjectURL = blob => {
    const url = createObjectURL(blob);
    blobs.set(url, blob);
    return url;
  };
  const measurements = [];
  for (const button of buttons) {
    const clipUrl = await new Promise((resolve, reject) => {
      HTMLMediaElement.prototype.play = function () {
        return play.call(this).then(() => resolve(this.src), reject);
      };
      button.click();
    });
    const blob = blobs.get(clipUrl);
    const samples = (await audioContext.decodeAudioData(await blob.arrayBuffer())).getChannelData(
      0,
    );
    const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
    measurements.push({ byteCount: blob.size, rootMeanSquare: Math.sqrt(energy / samples.length) });
  }
  HTMLMediaElement.prototype.play = play;
  URL.createObjectURL = createObjectURL;
  return measurements;
}

test('every phrasebook clip plays offline, decodes and is not silent', async ({ openDevice }) => {
  test.slow();
  const device = await openDevice({ seedStorage: seedTools });
  const page = await device.restartBrowser({
    isOffline: true,
    path: new URL(device.page.url()).pathname,
  });
  await pressButton(page, /^Phrasebook/);
  for (const language of PHRASEBOOK_LANGUAGES) {
    await pickOption(page, 'Language', utilities.phrasebook.languages[language]);
    const rows = page
      .getByTestId(`phrases-${language}`)
      .getByRole('button')
      .filter({ hasText: /./ });
    await expect(rows).toHaveCount(PHRASE_ID_LIST.length);
    const measurements = await rows.evaluateAll(measureClips);
    const expectedByteCounts = PHRASE_ID_LIST.map(
      id => statSync(join(CLIP_DIRECTORY, `phrase_${language}_${id}.mp3`)).size,
    );
    expect(
      measurements.map(({ byteCount }) => byteCount),
      language,
    ).toEqual(expectedByteCounts);
    expect(
      Math.min(...measurements.map(({ rootMeanSquare }) => rootMeanSquare)),
      language,
    ).toBeGreaterThan(0.03);
  }
});

test('the phrasebook says when it lacks the local language', async ({ openDevice }) => {
  const { page } = await openDevice({
    async seedStorage(store) {
      const { id: tripId } = await createTripFixture(store);
      const stop = {
        tripId,
        order: 0,
        name: 'Kyiv',
        countryCode: 'UA',
        arrive: '2027-06-01',
        depart: '2027-06-10',
      };
      await store.runTransaction(transaction => transaction.createRecord('stop', stop));
      return `/trips/${tripId}/phrasebook`;
    },
  });
  await expect(getVisibleText(page, 'doesn’t have the local language of Ukraine')).toBeVisible();
  await pickOption(page, 'Language', 'Polish');
  await expect(page.getByTestId('phrases-pl').first()).toBeVisible();
});
