import { loadResolvedCard } from '@stopfolio/core/timeline/loadItinerary';
import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { DEVICE_TIME_ZONES } from '@stopfolio/dev/testing/cardFixtures';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';

const HOSTEL = {
  type: 'hotel',
  title: 'Harbor Hostel',
  dayDate: '2027-06-03',
  startAt: '2027-06-03',
  endAt: '2027-06-07',
  confirmation: 'HH-2291',
  address: 'Kade 4, Rotterdam',
  phone: '+31 (0)10 555 0100',
  notes: 'Door code 4729#',
};

const pressControl = async (name, role = 'button') =>
  void fireEvent.press(await screen.findByRole(role, { name }));

function renderTrip(cards, { tripFields = {}, adapters = {} } = {}) {
  return renderApp({
    adapters,
    seedStorage: async store => {
      const { id: tripId } = await createTripFixture(store, tripFields);
      await store.runTransaction(transaction =>
        cards.forEach(card => transaction.createRecord('card', { ...card, tripId })),
      );
      return `/trips/${tripId}`;
    },
  });
}

test.each(DEVICE_TIME_ZONES)(
  'a tour in Vietnam is under its own day on a device in %s',
  async timeZone => {
    await renderTrip(
      [
        {
          type: 'other',
          title: 'Tour',
          startAt: '2027-04-14T09:00',
          startTimeZone: 'Asia/Ho_Chi_Minh',
        },
      ],
      {
        tripFields: { startDate: '2027-04-10', endDate: '2027-04-20' },
        adapters: { clock: new FakeClock(undefined, timeZone) },
      },
    );
    await pressControl('Day', 'radio');
    expect(await screen.findByText('Day 5')).toBeOnTheScreen();
    expect(screen.getByText('Wed 14 Apr')).toBeOnTheScreen();
    expect(screen.getByText('09:00')).toBeOnTheScreen();
  },
);

test('one tap shows the notes and the voucher, read-only', async () => {
  const voucher = {
    mediaId: randomUUID(),
    mimeType: 'application/pdf',
    name: 'Voucher.pdf',
    byteCount: 900,
  };
  await renderTrip([{ ...HOSTEL, attachments: [voucher] }]);
  await pressControl(/Harbor Hostel/);
  expect(await screen.findByText('Door code 4729#')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Voucher/ })).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Harbor Hostel')).toBeNull();
});

test('one tap copies, calls or gets directions, and a missing app is reported', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { adapters } = await renderTrip([HOSTEL]);
  await pressControl(/Harbor Hostel/);
  await pressControl('Copy confirmation number');
  await screen.findByText('Copied');
  expect(await adapters.clipboard.readText()).toBe('HH-2291');
  await pressControl('Directions');
  openUrl.mockRejectedValue(new Error('no activity handles the URL'));
  await pressControl('Call');
  expect(openUrl.mock.calls).toEqual([
    ['maps://?daddr=Kade%204%2C%20Rotterdam'],
    ['tel:+31105550100'],
  ]);
  expect(await screen.findByText('No app on this device can open that.')).toBeOnTheScreen();
});

test('a typed airport code and a picked suggestion fill in the zones', async () => {
  const { store } = await renderTrip([]);
  await pressControl('Add card');
  await pressControl('Flight', 'radio');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Flight home');
  fireEvent.changeText(await screen.findByLabelText('From'), 'tokyo');
  await pressControl(/Haneda/);
  fireEvent.changeText(screen.getByLabelText('To'), 'lax');
  fireEvent(screen.getByLabelText('To'), 'blur');
  await pressControl('Save');
  await screen.findByTestId('card-panel');
  const [{ id }] = await store.listRecords('card');
  expect((await loadResolvedCard(store, id)).data).toMatchObject({
    origin: 'Tokyo',
    originCode: 'HND',
    startTimeZone: 'Asia/Tokyo',
    destination: 'Los Angeles',
    destinationCode: 'LAX',
    endTimeZone: 'America/Los_Angeles',
  });
});

test('each type has its own fields, and a change of type keeps what was typed', async () => {
  await renderTrip([]);
  await pressControl('Add card');
  fireEvent.changeText(await screen.findByLabelText('Address'), 'Kade 4');
  expect(screen.queryByLabelText('Gate')).toBeNull();
  await pressControl('Flight', 'radio');
  expect(screen.getByLabelText('Gate')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email')).toBeNull();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Kade 4');
  await pressControl('Save');
  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(1);
});

test('a day outside the trip offers to extend it', async () => {
  const { store } = await renderTrip([]);
  await pressControl('Add card');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Airport hotel');
  await pressControl(/^Check-in date/);
  fireEvent.press(screen.getByTestId('cell-2027-06-12'));
  await pressControl('Save');
  await pressControl('Extend the trip');
  await screen.findByTestId('card-panel');
  expect((await store.listRecords('trip'))[0].data.endDate).toBe('2027-06-12');
});

test('a card is duplicated, moved to another trip, and moved back with Undo', async () => {
  const { store } = await renderTrip([HOSTEL]);
  const otherTrip = await createTripFixture(store, {
    name: 'Autumn',
    startDate: '2027-10-01',
    endDate: '2027-10-05',
  });
  const [card] = await store.listRecords('card');
  await pressControl(/Harbor Hostel/);
  await pressControl('Card options');
  await pressControl('Duplicate');
  fireEvent.changeText(await screen.findByDisplayValue('Harbor Hostel'), 'Second room');
  await pressControl('Save');
  await pressControl('Card options');
  await pressControl('Move to another trip');
  await pressControl(/Autumn/);
  await screen.findByText('Moved to Autumn');
  expect(await store.listRecords('card', otherTrip.id)).toMatchObject([{ id: card.id }]);
  expect(await store.listRecords('card', card.data.tripId)).toMatchObject([
    { data: { title: 'Second room', confirmation: 'HH-2291' } },
  ]);
  await pressControl('Undo');
  await waitFor(async () =>
    expect((await store.getRecord('card', card.id)).data).toEqual(card.data),
  );
});

test('the Emergency Card calls the local numbers and the contact cards', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(undefined);
  await renderTrip([{ type: 'contact', title: 'Host', phone: '+47 5550 0100' }], {
    adapters: { clock: new FakeClock(undefined, 'Europe/Oslo') },
  });
  await screen.findByText('Host');
  await pressControl('Emergency');
  await pressControl('Call Ambulance, 113');
  await pressControl('Call Host, +47 5550 0100');
  expect(openUrl.mock.calls).toEqual([['tel:113'], ['tel:+4755500100']]);
});
