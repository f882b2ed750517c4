import { FakeBilling } from '@stopfolio/dev/fakes/FakeBilling';
import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { FakeNotificationScheduler } from '@stopfolio/dev/fakes/FakeNotificationScheduler';
import { FakeWidgetPublisher } from '@stopfolio/dev/fakes/FakeWidgetPublisher';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const findSwitch = name => screen.findByRole('switch', { name });

async function renderSettings({ isPro = true, permission = 'undetermined' } = {}) {
  const publisher = new FakeWidgetPublisher();
  const scheduler = new FakeNotificationScheduler(permission);
  const services = await renderApp({
    adapters: {
      clock: new FakeClock('2027-06-01T08:00Z'),
      widgetPublisher: publisher,
      notificationScheduler: scheduler,
    },
    async seedStorage(store, { clock, keyValueStore }) {
      const { id: tripId } = await createTripFixture(store);
      await store.runTransaction(transaction =>
        transaction.createRecord('card', {
          tripId,
          type: 'flight',
          title: 'To Tokyo',
          startAt: '2027-06-01T14:00',
        }),
      );
      if (isPro) {
        await new FakeBilling(clock, keyValueStore).grantSubscription();
      }
      return '/settings';
    },
  });
  return { ...services, publisher, scheduler };
}

test('the summary follows each change, and erasing the device removes the trip from it', async () => {
  const { publisher, store, eraseDevice } = await renderSettings();
  await waitFor(() =>
    expect(publisher.summary).toMatchObject({ isLocked: false, trips: [{ itemCount: 0 }] }),
  );
  const [{ id: tripId }] = await store.listRecords('trip');
  await act(() =>
    store.runTransaction(transaction =>
      transaction.createRecord('packingItem', { tripId, name: 'Hat' }),
    ),
  );
  await waitFor(() => expect(publisher.summary.trips[0].itemCount).toBe(1));

  act(eraseDevice);
  await waitFor(() => expect(JSON.stringify(publisher)).not.toMatch(/Summer trip|Tokyo/));
  await screen.findByText('No trips yet');
});

test('the switches start and stop the notification and the Live Activity', async () => {
  const { publisher, scheduler } = await renderSettings();
  await waitFor(() =>
    expect(publisher.departure).toMatchObject({ title: 'To Tokyo', caption: 'Tue 1 Jun · 14:00' }),
  );
  fireEvent.press(await findSwitch('Live Activity'));
  await waitFor(() => expect(publisher.departure).toBeNull());

  fireEvent.press(await findSwitch('Lock Screen countdown'));
  await waitFor(() =>
    expect(scheduler.schedules.get('countdown')).toMatchObject([{ title: 'To Tokyo' }]),
  );
  fireEvent.press(await findSwitch('Lock Screen countdown'));
  await waitFor(() => expect(scheduler.schedules.get('countdown')).toEqual([]));
});

test('without Pro, widgets are locked and no Live Activity starts', async () => {
  const { publisher } = await renderSettings({ isPro: false });
  await waitFor(() =>
    expect(publisher).toMatchObject({ summary: { isLocked: true }, departure: null }),
  );
  expect(await findSwitch('Live Activity')).not.toBeChecked();
});

test('denied notifications leave the countdown off and say why', async () => {
  await renderSettings({ permission: 'denied' });
  fireEvent.press(await findSwitch('Lock Screen countdown'));
  expect(await screen.findByText(/The countdown needs notifications/)).toBeOnTheScreen();
  expect(await findSwitch('Lock Screen countdown')).not.toBeChecked();
});
