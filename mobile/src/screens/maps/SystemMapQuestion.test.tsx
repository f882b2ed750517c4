import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

const ENTITLEMENT = { pro: true, expiresAt: null, checkedAt: '2027-05-01T00:00:00Z' };

/** Opens the Route tab of an online phone with Pro, one located stop and one located card. */
async function openRouteTab() {
  const mapRenderer = {
    vendor: 'Apple',
    MapView: jest.fn(() => <View testID="system-map" />),
    fetchAttribution: async () => '',
    captureSnapshot: jest.fn(async () => ({ bytes: new Uint8Array([1]), attribution: '' })),
  };
  const services = await renderApp({
    adapters: {
      mapRenderer,
      createBilling: () => ({ getEntitlement: async () => ENTITLEMENT }),
      connectivity: { isOnline: () => true, subscribeToChanges: () => () => {} },
    },
    async seedStorage(store, { keyValueStore }) {
      await keyValueStore.setItem(STORAGE_KEYS.entitlement, JSON.stringify(ENTITLEMENT));
      const { id: tripId } = await createTripFixture(store);
      await store.runTransaction(transaction => {
        const position = { tripId, lat: 35, lon: 135.8 };
        transaction.createRecord('stop', {
          ...position,
          order: 0,
          name: 'Kyoto',
          arrive: '2027-06-01',
          depart: '2027-06-02',
        });
        transaction.createRecord('card', { ...position, type: 'hotel', title: 'Inn' });
      });
      return `/trips/${tripId}/route`;
    },
  });
  fireEvent(await screen.findByLabelText('Route map: Kyoto'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 240 } },
  });
  await screen.findByText('Show street maps from Apple?');
  return { ...services, mapRenderer };
}

test('the system map is mounted and captured only after consent, and "Stay offline" removes it', async () => {
  const { mapRenderer, settings } = await openRouteTab();
  await screen.findByTestId('outline-map');
  expect(mapRenderer.MapView).not.toHaveBeenCalled();
  expect(mapRenderer.captureSnapshot).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Use Apple Maps' }));
  await screen.findByTestId('system-map');
  await waitFor(() => expect(mapRenderer.captureSnapshot).toHaveBeenCalledTimes(1));

  await act(() => settings.updateSettings({ staysOffline: true }));
  expect(screen.queryByTestId('system-map')).toBeNull();
});

test('declining keeps the outline and does not ask again', async () => {
  const { mapRenderer } = await openRouteTab();
  fireEvent.press(screen.getByRole('button', { name: 'Keep the outline' }));
  await screen.findByTestId('outline-map');
  expect(screen.queryByText('Show street maps from Apple?')).toBeNull();
  expect(mapRenderer.MapView).not.toHaveBeenCalled();
});
