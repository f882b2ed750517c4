import { cardDeclaration } from '../cardDeclaration';
import { listFilledFields } from './listFields';

const card = cardDeclaration.schema.parse({
  tripId: '00000000-0000-4000-8000-000000000001',
  type: 'flight',
  title: 'Flight to Lisbon',
  phone: '+351 21 000 0000',
  seat: '14C',
  terminal: '2',
  flightNumber: 'TP 1351',
  origin: 'London',
  notes: ' \n',
});

it('lists the plain fields that have a value, in table order', () => {
  expect(listFilledFields('card', card).map(({ name, value }) => [name, value])).toEqual([
    ['flightNumber', 'TP 1351'],
    ['terminal', '2'],
    ['seat', '14C'],
    ['phone', '+351 21 000 0000'],
  ]);
});

it('limits the fields to the given sections', () => {
  const fields = listFilledFields('card', card, 'boarding', 'booking');
  expect(fields.map(({ name }) => name)).toEqual(['terminal', 'seat']);
});
