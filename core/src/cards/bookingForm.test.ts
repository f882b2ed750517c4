import { randomUUID } from 'node:crypto';
import { createStoreFixture, createTripFixture } from '../../../dev/testing/storeFixtures';
import { addTraveler } from './bookingForm';
import { createCardForm } from './cardForm';
import { saveCards } from './saveCard';

/** Returns a function that saves `fields` as a new card, or as an edit of `base`. */
async function createSaver() {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store);
  return async (fields, base) => {
    const form = { ...createCardForm(base?.data ?? {}, []), ...fields };
    return (await saveCards(store, trip.id, [{ form, base }]))[0];
  };
}

test('a journey is named after its route until it gets a title of its own', async () => {
  const saveCard = await createSaver();
  let card;
  for (const [fields, expectedTitle] of [
    [{ type: 'transport', flightNumber: 'AP 130' }, 'AP 130'],
    [{ origin: 'Porto ', destination: 'Lisbon' }, 'Porto → Lisbon'],
    [{ destination: 'Faro' }, 'Porto → Faro'],
    [{ title: 'Train south' }, 'Train south'],
    [{ origin: 'Braga' }, 'Train south'],
    [{ title: ' ' }, 'Braga → Faro'],
    [{ type: 'other' }, 'Braga → Faro'],
  ]) {
    card = await saveCard(fields, card);
    expect(card.data.title).toBe(expectedTitle);
  }
});

test.each([
  [
    { price: '1.234,5 €', priceCurrency: 'EUR' },
    { price: '1234.50', priceCurrency: 'EUR' },
  ],
  [{ price: '12,000', priceCurrency: 'JPY' }, { price: '12000' }],
  [{ price: '12.500', priceCurrency: 'KWD' }, { price: '12.500' }],
  [
    { price: ' ', priceCurrency: 'EUR' },
    { price: null, priceCurrency: null },
  ],
  [{ link: 'Our flat: example.com/rooms/12' }, { link: 'https://example.com/rooms/12' }],
])('stores %j as %j, and keeps it when saved again', async (fields, expectedData) => {
  const saveCard = await createSaver();
  const card = await saveCard({ title: 'Flat', ...fields });
  expect(card.data).toMatchObject(expectedData);
  expect((await saveCard({}, card)).data).toEqual(card.data);
});

test.each([
  [{ type: 'flight', title: '' }, 'title', 'required'],
  [{ type: 'transport', transportMode: 'car', title: '', origin: 'Faro' }, 'title', 'required'],
  [{ price: 'about 90', priceCurrency: 'EUR' }, 'price', 'amountInvalid'],
  [{ price: '£90', priceCurrency: 'EUR' }, 'price', 'amountCurrencyMismatch'],
  [{ price: '-90', priceCurrency: 'EUR' }, 'price', 'cardPriceNegative'],
  [{ link: 'javascript:alert(1)' }, 'link', 'cardLinkInvalid'],
])('refuses %j', async (fields, field, code) => {
  const saveCard = await createSaver();
  await expect(saveCard({ title: 'Flat', ...fields })).rejects.toMatchObject({
    issues: [{ field, code }],
  });
});

test('the first traveler takes the seat, and blank travelers and removed tickets are dropped', async () => {
  const saveCard = await createSaver();
  const { seat, travelers } = addTraveler(addTraveler({ seat: '14A', travelers: [] }));
  travelers[0].ticketId = randomUUID();
  const { data } = await saveCard({ type: 'flight', title: 'Home', seat, travelers });
  expect(data).toMatchObject({ seat: '', travelers: [{ seat: '14A', ticketId: null }] });
});
