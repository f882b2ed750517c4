import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Text } from 'react-native';

const pressButton = async name => void fireEvent.press(await screen.findByRole('button', { name }));

async function seedCard(store, data) {
  const { id: tripId } = await createTripFixture(store);
  return store.runTransaction(transaction => transaction.createRecord('card', { ...data, tripId }));
}

test('one tap from launch shows a PDF ticket on a bright screen, until it is closed', async () => {
  const endRequest = jest.fn();
  const display = { controlsBrightness: true, keepScreenBright: jest.fn(() => endRequest) };
  await renderApp({
    adapters: {
      display,
      clock: new FakeClock('2027-06-03T07:00Z'),
      PdfViewer: () => <Text>PDF pages</Text>,
    },
    async seedStorage(store, { mediaFiles }) {
      const pdf = { mediaId: randomUUID(), mimeType: 'application/pdf', byteCount: 1 };
      await mediaFiles.writeFile(pdf.mediaId, new Uint8Array(1));
      await seedCard(store, {
        type: 'transport',
        title: 'Train',
        startAt: '2027-06-03T09:30',
        attachments: [pdf],
      });
    },
  });
  await pressButton('Show ticket');
  expect(await screen.findByText('PDF pages')).toBeOnTheScreen();
  expect(display.keepScreenBright).toHaveBeenCalledTimes(1);
  expect(endRequest).not.toHaveBeenCalled();
  await pressButton('Close');
  await waitFor(() => expect(endRequest).toHaveBeenCalledTimes(1));
});

test('a deadline has a reminder, except while the booking is cancelled', async () => {
  const { adapters } = await renderApp({
    adapters: { clock: new FakeClock('2027-05-20T07:00Z') },
    seedStorage: async store =>
      `/cards/${(await seedCard(store, { type: 'hotel', title: 'Inn', cancelBy: '2027-05-30T18:00' })).id}`,
  });
  const listReminders = () => adapters.notificationScheduler.schedules.get('cancellation');
  const expectedReminder = {
    body: 'Inn can be canceled free until Sun 30 May, 18:00 local time.',
    triggerAtMs: Date.parse('2027-05-29T09:00Z'),
  };
  await waitFor(() => expect(listReminders()).toMatchObject([expectedReminder]));
  await pressButton('Card options');
  await pressButton('Mark as canceled');
  await waitFor(() => expect(listReminders()).toEqual([]));
  await pressButton('Undo');
  await waitFor(() => expect(listReminders()).toMatchObject([expectedReminder]));
});
