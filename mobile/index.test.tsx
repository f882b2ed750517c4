import '@stopfolio/dev/testing/mockPhoneLibraries';
import { openRecordStore } from '@stopfolio/core/storage/RecordStore';
import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { SqliteModule } from '@stopfolio/dev/phone-boot/modules/SqliteModule';
import { loadSqlite } from '@stopfolio/dev/testing/InMemoryDatabase';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking, NativeModules } from 'react-native';
import { createPhoneDatabase } from './platform/base/createPhoneDatabase';
import NativeStoreBilling from './platform/specs/NativeStoreBilling';
import NativeTripWidgets from './platform/specs/NativeTripWidgets';

test('the production entry point opens a shortcut, checks the store and feeds the widgets', async () => {
  NativeModules.SQLite = new SqliteModule(await loadSqlite(), 'ios');
  const store = await openRecordStore(createPhoneDatabase(), new FakeClock());
  const { id: tripId } = await createTripFixture(store, {
    startDate: '2099-06-01',
    endDate: '2099-06-10',
  });
  await store.runTransaction(transaction =>
    transaction.createRecord('packingItem', { tripId, name: 'Adapter' }),
  );
  jest
    .mocked(NativeStoreBilling.getPurchases)
    .mockResolvedValue([
      { productId: 'app.stopfolio.pro.yearly', token: '1', isPending: false, isAcknowledged: true },
    ]);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('stopfolio://shortcuts/packing');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  await import('./index');
  const [[componentName, getComponent]] = registerComponent.mock.calls;
  const PhoneApp = getComponent();
  render(<PhoneApp />);

  expect(componentName).toBe('Stopfolio');
  expect(await screen.findByText('Adapter')).toBeOnTheScreen();
  await waitFor(() =>
    expect(NativeTripWidgets.setSummary).toHaveBeenLastCalledWith(
      expect.stringContaining('"isLocked":false,"trips":[{"name":"Summer trip"'),
    ),
  );
});
