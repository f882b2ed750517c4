import { createCardFixture } from '@stopfolio/dev/testing/cardFixtures';
import { findFlightQuery, selectFlightLegs } from './flightLegs';
import { flightStatusSchema } from './flightStatus';

const { legs: LEGS } = flightStatusSchema.parse({
  legs: [
    {
      status: 'landed',
      departure: { airport: 'OSL', scheduledAt: '2027-06-01T08:00' },
      arrival: { airport: 'TRD' },
    },
    {
      status: 'delayed',
      departure: { airport: 'TRD', scheduledAt: '2027-06-01T09:25' },
      arrival: { airport: 'BOO' },
    },
  ],
});

test.each([
  [{ originCode: 'TRD', destinationCode: 'BOO' }, ['delayed']],
  [{ originCode: 'trd' }, ['delayed']],
  [{ startAt: '2027-06-01T09:25' }, ['delayed']],
  [{ originCode: 'OSL', destinationCode: 'TRD' }, ['landed']],
  [{ originCode: 'OSL', destinationCode: 'BOO' }, ['landed', 'delayed']],
  [{}, ['landed', 'delayed']],
  [{ originCode: 'TRD', destinationCode: 'OSL' }, []],
  [{ originCode: 'BGO', destinationCode: 'BOO' }, []],
])('a card with %j gets the legs %j of OSL–TRD–BOO', (fields, expectedStatuses) => {
  expect(selectFlightLegs(LEGS, createCardFixture(fields).data).map(leg => leg.status)).toEqual(
    expectedStatuses,
  );
});

test('a leg with no airports fits a card only when it is the sole leg', () => {
  const [leg] = flightStatusSchema.parse({
    legs: [{ status: 'scheduled', departure: {}, arrival: {} }],
  }).legs;
  const { data } = createCardFixture({ originCode: 'TRD', destinationCode: 'BOO' });
  expect([selectFlightLegs([leg], data), selectFlightLegs([leg, leg], data)]).toEqual([[leg], []]);
});

test.each([
  ['ba 0117', 'BA117'],
  ['BA-117', 'BA117'],
  ['ＮＨ\u00a0２１２\u200b', 'NH212'],
  ['U2 8451', 'U28451'],
  ['6E 21', '6E21'],
  ['DLH400A', 'DLH400A'],
  ['117', undefined],
  ['British Airways', undefined],
  ['', undefined],
])('the flight number %j is looked up as %j', (flightNumber, expectedNumber) => {
  expect(
    findFlightQuery(createCardFixture({ flightNumber, dayDate: '2027-06-01' }).data)?.number,
  ).toBe(expectedNumber);
});

test('the date is the local departure date, else the card’s day, and is required', () => {
  const getDate = fields =>
    findFlightQuery(createCardFixture({ flightNumber: 'ZZ1', ...fields }).data)?.date;
  expect(getDate({ startAt: '2027-05-31T23:50', dayDate: '2027-06-01' })).toBe('2027-05-31');
  expect(getDate({})).toBeUndefined();
});
