import { createInMemoryDatabase } from '@stopfolio/dev/testing/InMemoryDatabase';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { fireEvent, screen } from '@testing-library/react-native';

const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));
const seedTripEditor = async store => `/edit-trip/${(await createTripFixture(store)).id}`;

test('an empty trip form shows a message beside each required field', async () => {
  await renderApp();
  await pressButton('Create trip');
  await pressButton('Save');
  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2);
});

test('a full disk shows an error and keeps the form', async () => {
  const database = await createInMemoryDatabase();
  const { store } = await renderApp({ adapters: { database }, seedStorage: seedTripEditor });
  const nameField = await screen.findByLabelText('Trip name');
  database.writeError = new Error('database or disk is full');
  fireEvent.changeText(nameField, 'Renamed');
  await pressButton('Save');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(nameField).toHaveDisplayValue('Renamed');

  database.writeError = null;
  await pressButton('Save');
  await screen.findByText('Renamed');
  expect(await store.listRecords('trip')).toMatchObject([{ data: { name: 'Renamed' } }]);
});
