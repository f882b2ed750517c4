import { EMERGENCY_INFO_ID } from '@stopfolio/core/records/emergencyInfoDeclaration';
import { createFakeAdapters } from '@stopfolio/dev/fakes/createFakeAdapters';
import { createInMemoryDatabase } from '@stopfolio/dev/testing/InMemoryDatabase';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';

test('a newer database asks for an update', async () => {
  const adapters = await createFakeAdapters();
  await adapters.database.executeBatch([{ sql: 'PRAGMA user_version = 99' }]);
  render(<App adapters={adapters} />);
  expect(await screen.findByText('Update Stopfolio to continue')).toBeOnTheScreen();
});

test('a damaged database is reported and not deleted', async () => {
  const database = await createInMemoryDatabase(new Uint8Array(8192).fill(7));
  jest.spyOn(database, 'deleteDatabase');
  render(<App adapters={await createFakeAdapters({ database })} />);
  expect(await screen.findByText('Your saved data can’t be read')).toBeOnTheScreen();
  expect(database.deleteDatabase).not.toHaveBeenCalled();
});

test('a rendering error shows the recovery screen, which reaches the Emergency Card', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    async seedStorage(store) {
      await createTripFixture(store);
      await store.runTransaction(transaction =>
        transaction.createRecord('emergencyInfo', { allergies: 'Penicillin' }, EMERGENCY_INFO_ID),
      );
      await store.database.executeBatch([
        { sql: "UPDATE records SET data = '{' WHERE type = 'trip'" },
      ]);
    },
  });
  await screen.findByText('This screen couldn’t be shown');
  fireEvent.press(screen.getByRole('button', { name: 'Emergency' }));
  expect(await screen.findByText('Penicillin')).toBeOnTheScreen();
});
