import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createTripFixture } from '../../../../dev/testing/storeFixtures';

const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));
const renderPaywall = () => renderApp({ seedStorage: async () => '/pro/flightStatus' });

test('opens at the tapped feature and sells the chosen plan at the store price', async () => {
  const { pro } = await renderPaywall();
  expect(await screen.findByLabelText('Flight status preview')).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('radio', { name: /Pro monthly/ }));
  expect(screen.getByText(/renews at the same price/)).toBeOnTheScreen();
  await pressButton('Buy for €2.99 a month');
  await screen.findByText('Pro is unlocked. Thank you!');
  expect(pro.entitlementStore.getEntitlement().expiresAt).toMatch(/^2027-06-01/);
});

test('says why a refused, pending or empty attempt unlocked nothing, then restores', async () => {
  const { pro } = await renderPaywall();
  pro.billing.behavior = 'refuse';
  await pressButton('Buy for €19.99 a year');
  await screen.findByText(/didn’t go through/);
  pro.billing.behavior = 'pending';
  await pressButton('Buy for €19.99 a year');
  await screen.findByText(/waiting for approval/);
  await pressButton('Restore purchase');
  await screen.findByText(/No active Pro subscription/);
  expect(pro.entitlementStore.getEntitlement().pro).toBe(false);

  await pro.billing.grantSubscription();
  await pressButton('Restore purchase');
  expect(await screen.findByText('Pro is restored.')).toBeOnTheScreen();
});

test('after a lapse the expenses stay readable and scanning opens the Paywall', async () => {
  const { pro } = await renderApp({
    async seedStorage(store, adapters) {
      await adapters.createBilling().grantSubscription();
      const { id: tripId } = await createTripFixture(store);
      await store.runTransaction(transaction =>
        transaction.createRecord('expense', {
          tripId,
          merchant: 'Tasca',
          amount: '23.40',
          currency: 'EUR',
          homeCurrency: 'EUR',
          date: '2027-06-04',
        }),
      );
      return `/trips/${tripId}/budget`;
    },
  });
  await screen.findByText('Tasca');
  await act(() => pro.entitlementStore.checkEntitlement());
  expect(pro.entitlementStore.getEntitlement().pro).toBe(true);
  await pro.billing.expireSubscription();
  await act(() => pro.entitlementStore.checkEntitlement());
  expect(screen.getByText('Tasca')).toBeOnTheScreen();
  await pressButton('Scan receipt');
  expect(await screen.findByLabelText('Receipt scanner preview')).toBeOnTheScreen();
});

test('buying Pro from "Scan receipt" goes on to the scanner', async () => {
  await renderApp({
    seedStorage: async store => `/trips/${(await createTripFixture(store)).id}/budget`,
  });
  await pressButton('Scan receipt');
  await screen.findByRole('button', { name: 'Terms of use' });
  await pressButton('Buy for €19.99 a year');
  expect(await screen.findByRole('heading', { name: /^Scan/ })).toBeOnTheScreen();
});
