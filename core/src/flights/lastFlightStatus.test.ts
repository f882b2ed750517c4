import { createCardFixture } from '../../../dev/testing/cardFixtures';
import { flightStatusSchema } from './flightStatus';
import { getFlightStatusKey } from './flightStatusCache';
import { applyFlightStatus, findLastFlightStatus, getDepartureDelayMs } from './lastFlightStatus';

const startAt = '2027-06-05T23:30';
const card = createCardFixture({ type: 'flight', flightNumber: 'zz 41', startAt, gate: 'B14' });
const departure = {
  scheduledAt: startAt,
  expectedAt: '2027-06-06T00:10',
  terminal: '2',
  gate: 'C3',
};
const statuses = new Map([
  [
    getFlightStatusKey({ number: 'ZZ41', date: '2027-06-05' }),
    {
      ...flightStatusSchema.parse({ legs: [{ status: 'delayed', departure, arrival: {} }] }),
      checkedAtMs: Date.parse('2027-06-05T20:00Z'),
    },
  ],
]);
const status = findLastFlightStatus(card.data, statuses);

test('a delay is counted across midnight', () => {
  expect(getDepartureDelayMs(status)).toBe(40 * 60_000);
});

test('the later of the reported gate and the typed gate is shown', () => {
  expect(applyFlightStatus(card, status)).toMatchObject({ terminal: '2', gate: 'C3' });
  expect(
    applyFlightStatus({ ...card, updatedAt: '2027-06-05T21:00:00.000Z' }, status),
  ).toMatchObject({ terminal: '2', gate: 'B14' });
});

test.each([{ cancelled: true }, { type: 'transport' }])('a card with %j has no status', fields => {
  expect(findLastFlightStatus({ ...card.data, ...fields }, statuses)).toBeUndefined();
});
