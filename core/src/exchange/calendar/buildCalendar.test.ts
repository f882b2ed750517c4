import { createPlanFixture } from '@stopfolio/dev/testing/planFixture';
import ICAL from 'ical.js';
import { buildTripCalendar } from './buildCalendar';

test('exports instants, whole-day stays and stable ids, with text as text', async () => {
  const plan = await createPlanFixture('America/Denver');
  const title = 'Inn; a, b\rEND:VEVENT';
  const flightId = await plan.addCard({
    type: 'flight',
    originCode: 'KIX',
    destinationCode: 'DAD',
    startDate: '2027-06-02',
    startTime: '09:30',
    endTime: '12:55',
  });
  await plan.addCard({
    type: 'hotel',
    title,
    startDate: '2027-06-03',
    startTime: '15:00',
    endDate: '2027-06-05',
    cancelled: true,
  });
  await plan.addCard({ type: 'other', title: 'Undated' });
  const text = buildTripCalendar('Trip', await plan.readItinerary(), () => '');
  const events = ICAL.parse(text)[2].map(([, properties]) =>
    Object.fromEntries(properties.map(([name, , , value]) => [name, value])),
  );
  expect(events).toMatchObject([
    {
      uid: `${flightId}@stopfolio`,
      dtstart: '2027-06-02T00:30:00Z',
      dtend: '2027-06-02T05:55:00Z',
    },
    {
      summary: 'Inn; a, b\nEND:VEVENT',
      dtstart: '2027-06-03',
      dtend: '2027-06-06',
      status: 'CANCELLED',
    },
  ]);
});
