import { addTraveler } from '@stopfolio/core/budget/travelers';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createTripFixture } from '../../../../dev/testing/storeFixtures';

const pressElement = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function startExpense(travelerNames) {
  await renderApp({
    async seedStorage(store) {
      const trip = await createTripFixture(store);
      for (const name of travelerNames) {
        await addTraveler(store, trip.id, name);
      }
      return `/trips/${trip.id}/budget`;
    },
  });
  await pressElement('button', 'Add expense');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '60');
}

test('a debt that begins with an Arabic name still reads from left to right', async () => {
  await startExpense(['Ana', 'محمد']);
  await pressElement('button', 'Save');
  await pressElement('radio', 'Settle');
  expect(await screen.findByText('\u200eمحمد\u200e owes Ana')).toBeOnTheScreen();
});

test('a traveler removed while an expense is being added leaves its split', async () => {
  await startExpense(['Ana', 'Ben', 'Cleo']);
  await screen.findByText('€20.00 each');
  await pressElement('button', 'Add traveler');
  await pressElement('button', 'Remove Cleo');
  await waitFor(() => expect(screen.queryByLabelText('Remove Cleo')).toBeNull());
  await pressElement('button', 'Done');
  expect(await screen.findByText('€30.00 each')).toBeOnTheScreen();
});
