import { TEXT_FILE_SAMPLES } from '@stopfolio/dev/bookings/files/textFileSamples';
import { nodeCipher } from '@stopfolio/dev/fakes/nodeCipher';
import {
  registerPhone,
  tapControl,
  typeText,
  waitForText,
} from '@stopfolio/dev/phone-boot/phoneActions';
import { createPhoneDevice } from '@stopfolio/dev/phone-boot/PhoneDevice';
import { PHONE_PLATFORMS } from '@stopfolio/dev/phone-bundles/bundlePaths';
import { createCredentials } from '@stopfolio/dev/sync/apiFixtures';
import { addCard, addFile } from '@stopfolio/dev/sync/cardFixtures';
import { createDevice, syncDevices } from '@stopfolio/dev/sync/TestDevice';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { writeCompleteTrip } from '@stopfolio/dev/testing/writeCompleteTrip';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { signIn } from '@stopfolio/core/account/joinAccount';
import { expect, test } from '../support/fixtures';
import { listScreens } from '../support/screenList';
import { seedFilledTrip } from '../support/seedFilledTrip';

/** Longer than the delay of the background tasks. */
const SETTLE_DURATION_MS = 700;

let phone;
let trip;

const seedTrip = async store => {
  trip = await createTripFixture(store, { startDate: '2027-06-01', endDate: '2027-06-30' });
};
const offerSample = name =>
  phone.offerFile(name, TEXT_FILE_SAMPLES.find(sample => sample.name === name).buildBytes(1));

async function saveCard(title) {
  phone.startApp(`stopfolio://trips/${trip.id}/cards`);
  await tapControl(phone, 'Add card');
  await typeText(phone, 'Title', title);
  await tapControl(phone, 'Save');
  await waitForText(phone, new RegExp(`${title}.*Timeline`, 's'));
}

test.afterEach(() => {
  phone.deleteDevice();
  expect(phone.errorMessages).toEqual([]);
});

for (const platform of PHONE_PLATFORMS) {
  test(`${platform} opens every route from a cold start`, async () => {
    let screens;
    phone = await createPhoneDevice(platform, {
      seedStorage: async (store, mediaFiles) => {
        screens = listScreens(await seedFilledTrip(store, mediaFiles));
      },
    });
    for (const path of new Set(screens.map(screen => screen.path))) {
      phone.startApp(`stopfolio:/${path}`);
      await waitForText(phone, /SOS\n./);
      await sleep(SETTLE_DURATION_MS);
      expect(phone.errorMessages, path).toEqual([]);
    }
  });

  test(`${platform} saves a card, and has it after a restart`, async () => {
    phone = await createPhoneDevice(platform, { seedStorage: seedTrip });
    await saveCard('Ryokan 金沢');
    phone.startApp('stopfolio://search');
    await typeText(phone, 'Search all trips', '金沢');
    await waitForText(phone, 'Ryokan');
  });

  test(`${platform} opens a shared mail at launch and a pass while running`, async () => {
    phone = await createPhoneDevice(platform, { seedStorage: seedTrip });
    phone.startApp(offerSample('hotel.eml'));
    await waitForText(phone, 'Hotel Azulejo');
    await tapControl(phone, /^(Add|Save)/);
    await waitForText(phone, /Timeline|Show to driver/);
    phone.openUrl(offerSample('flight.pkpass'));
    await waitForText(phone, 'TP574');
  });

  test(`${platform} syncs records and files, encrypted, with another device`, async ({
    serverOrigin,
  }) => {
    const credentials = createCredentials();
    phone = await createPhoneDevice(platform, {
      serverOrigin,
      seedStorage: async (store, mediaFiles) =>
        void (trip = await writeCompleteTrip(store, mediaFiles)),
    });
    phone.startApp('stopfolio://settings');
    await registerPhone(phone, credentials);

    const computer = await createDevice(serverOrigin, nodeCipher);
    await signIn(computer, credentials);
    phone.startApp(`stopfolio://trips/${trip.id}/cards`);
    await addCard(computer, {
      tripId: trip.id,
      type: 'hotel',
      title: 'Pensjonat Żak',
      attachments: [await addFile(computer)],
    });
    await syncDevices(computer);
    expect((await computer.store.getRecord('trip', trip.id)).data).toEqual(trip.data);
    expect(computer.fileStore.files.size).toBe(11);
    await waitForText(phone, 'Pensjonat Żak');

    const directory = join(phone.rootDirectory, 'Documents/media');
    await expect
      .poll(() => readdirSync(directory).sort())
      .toEqual([...computer.fileStore.files.keys()].sort());
    computer.fileStore.files.forEach((bytes, id) =>
      expect(readFileSync(join(directory, id))).toEqual(Buffer.from(bytes)),
    );
  });
}

test('android opens a second file after Back has ended the activity', async () => {
  phone = await createPhoneDevice('android', { seedStorage: seedTrip });
  phone.startApp(offerSample('hotel.eml'));
  await waitForText(phone, 'Hotel Azulejo');
  phone.restartActivity(offerSample('flight.pkpass'));
  await waitForText(phone, 'TP574');
});

for (const [languageCode, countryCode, expectedDate, expectedTime] of [
  ['th', 'TH', '4 มิ.ย. 2027', '22:50'],
  ['fa', 'IR', '۴ ژوئن ۲۰۲۷', '۲۲:۵۰'],
  ['ar', 'SA', '٤ يونيو ٢٠٢٧', '٢٢:٥٠'],
  ['en', 'JP', 'Jun 4, 2027', '22:50'],
]) {
  test(`android in ${languageCode}-${countryCode} shows a ticket's date and 24-hour time`, async () => {
    let flight;
    phone = await createPhoneDevice('android', {
      languageCode,
      countryCode,
      async seedStorage(store, mediaFiles) {
        trip = await writeCompleteTrip(store, mediaFiles);
        flight = (await store.listRecords('card')).find(({ data }) => data.type === 'flight');
      },
    });
    phone.startApp(`stopfolio://trips/${trip.id}/edit-card/${flight.id}`);
    await waitForText(phone, expectedDate);
    await waitForText(phone, expectedTime);
  });
}
