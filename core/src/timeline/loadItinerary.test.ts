import { createPlanFixture } from '@stopfolio/dev/testing/planFixture';
import { getDurationMinutes, listEndsWithoutZone } from '../cards/cardTimes';
import { PlaceDirectory } from '../cities/PlaceDirectory';
import { getTripDateTime } from './tripClock';

const PARIS_LONDON = ['Paris 1 5', 'London 5 10'];
const TOKYO_HUE = ['Tokyo 1 5', 'Huế 5 10'];

/** `route` is `origin startTime > destination endTime`; a name may be left out. */
function createJourney(mode, route, fields = {}) {
  const [, origin, startTime, destination, endTime] = /^(.*?) ?(\S+) > (.*?) ?(\S+)$/.exec(route);
  const kind = mode === 'flight' ? { type: 'flight' } : { type: 'transport', transportMode: mode };
  return { ...kind, origin, destination, startDate: '2027-06-05', startTime, endTime, ...fields };
}

const EUROSTAR = createJourney('train', 'Paris 10:10 > London 11:30');
const NRT_DEN = createJourney('flight', 'Tokyo 17:00 > Denver 12:30', {
  originCode: 'NRT',
  destinationCode: 'DEN',
});
const createMeal = (startTime, fields = {}) => ({
  type: 'restaurant',
  startDate: '2027-06-05',
  startTime,
  ...fields,
});

test.each([
  [[], 'train', 'Paris 10:10 > London 11:30', 140],
  [[], 'train', 'Paris Gare du Nord 10:10 > London St Pancras 11:30', 140],
  [[], 'train', ' PARIS 10:10 > londres\u200b 11:30', 140],
  [[], 'train', 'Porto Campanhã 08:13 > Vigo Guixar 11:35', 142],
  [[], 'ferry', 'Dover 10:00 > Calais 12:30', 90],
  [[], 'train', '東京駅 10:00 > 京都駅 12:15', 135],
  [[], 'flight', 'Tokyo 21:00 > Honolulu 09:00', 420],
  [[], 'flight', 'Heathrow 10:00 > Portland, ME 13:00', 480],
  [PARIS_LONDON, 'train', 'Gare du Nord 10:10 > St Pancras 11:30', 140],
  [PARIS_LONDON, 'train', 'Paris 08:00 > Versailles 08:40', 40],
  [PARIS_LONDON, 'taxi', 'Hotel London 09:15 > Gare de Lyon 09:45', 30],
  [TOKYO_HUE, 'train', 'Đà Nẵng 15:10 > Huế 17:45', 155],
  [TOKYO_HUE, 'train', 'Ga Da Nang 15:10 > Ga Hue 17:45', 155],
  [TOKYO_HUE, 'train', '06:10 > 07:00', 50],
  [['London 1 10'], 'train', 'Waterloo 10:00 > Windsor 11:00', 60],
  [['London 1 10'], 'bus', 'Victoria 10:00 > Cambridge 12:00', 120],
  [['Lisbon 1 10'], 'bus', 'Lisboa 09:00 > Badajoz 13:00', 180],
  [['Tokyo 6 10'], 'train', 'Brussels 08:00 > London 09:00', 120],
  [['Miami 1 5', 'Tamarindo 5 10'], 'flight', 'Miami 10:00 > San Jose 11:00', 180],
  [[], 'train', 'Paris 10:10 > Qqzx 11:30', null],
  [[], 'train', '10:10 > 11:30', null],
  [[], 'flight', 'Miami 10:00 > San Jose 11:00', null],
  [['Tokyo 1 10'], 'flight', 'Tokyo 10:00 > Home 11:00', null],
])('with stops %j, the %s %j takes %j minutes', async (stops, mode, route, expectedMinutes) => {
  const plan = await createPlanFixture();
  const id = await plan.addCard(createJourney(mode, route));
  await plan.addStops(stops);
  const card = await plan.readCard(id);
  expect(getDurationMinutes(card)).toBe(expectedMinutes);
  expect(listEndsWithoutZone(card).length > 0).toBe(expectedMinutes === null);
});

test.each([
  [{ type: 'transport', transportMode: 'taxi' }, '09:15', 'Paris'],
  [{ type: 'transport', transportMode: 'taxi' }, '11:45', 'London'],
  [{}, '08:00', 'Paris'],
  [{}, '19:00', 'London'],
  [{ address: '5 Rue de Londres' }, '08:00', 'Paris'],
  [{ type: 'hotel' }, '09:00', 'London'],
])('on the day of the train, %j at %s is in %s', async (fields, time, stopName) => {
  const plan = await createPlanFixture();
  const id = await plan.addCard(createMeal(time, fields));
  await plan.addCard(EUROSTAR);
  await plan.addStops(PARIS_LONDON);
  expect(await plan.readCard(id)).toMatchObject({ stopName, startTimeZone: `Europe/${stopName}` });
});

test.each([
  '14 Hàng Bạc, Hoàn Kiếm, Hà Nội',
  '14 Hang Bac Hoan Kiem Hanoi 100000 Vietnam',
  '12 Huế\nHanoi',
])('a lunch at %j on the day of leaving is in Hanoi, under that name', async address => {
  const plan = await createPlanFixture();
  await plan.addStops(['Hanoi 1 5', 'Huế 5 5', 'Tokyo 5 10']);
  expect(await plan.readCard(await plan.addCard(createMeal('13:00', { address })))).toMatchObject({
    stopName: 'Hanoi',
    startZoneName: 'Hanoi',
  });
});

test('a cancelled journey moves nobody', async () => {
  const plan = await createPlanFixture();
  await plan.addStops(PARIS_LONDON);
  await plan.addCard({ ...EUROSTAR, cancelled: true });
  await plan.addCard(createJourney('train', 'Paris 18:10 > London 19:30'));
  expect((await plan.readCard(await plan.addCard(createMeal('13:00')))).stopName).toBe('Paris');
});

test('the trains to and from a flight stay on their own sides of it', async () => {
  const plan = await createPlanFixture();
  await plan.addStops(PARIS_LONDON);
  const ids = [
    await plan.addCard(createJourney('train', '16:00 > 16:30')),
    await plan.addCard(createJourney('flight', '15:00 > 15:15')),
    await plan.addCard(createJourney('train', '12:10 > 12:50')),
  ];
  const cards = await Promise.all(ids.map(plan.readCard));
  expect(cards.map(getDurationMinutes)).toEqual([30, 75, 40]);
});

test('only choices are stored, and picking a stop leaves a journey’s zones alone', async () => {
  const plan = await createPlanFixture();
  const stops = await plan.addStops(PARIS_LONDON);
  const id = await plan.addCard(EUROSTAR);
  expect((await plan.store.getRecord('card', id)).data).toMatchObject({
    stopId: null,
    startTimeZone: null,
    endTimeZone: null,
  });
  for (const stopId of [stops[0].id, stops[1].id, null]) {
    await plan.editCard(id, { stopId });
    expect(await plan.readCard(id)).toMatchObject({
      stopId,
      startTimeZone: 'Europe/Paris',
      endTimeZone: 'Europe/London',
    });
  }
});

test('cards follow a change of their stop, unless the user chose their zone', async () => {
  const plan = await createPlanFixture();
  const [stop] = await plan.addStops(['Lisbon 1 10']);
  const ids = [
    await plan.addCard(createMeal('19:00')),
    await plan.addCard(createMeal('19:00', { address: 'Rua Augusta 1, Lisboa' })),
    await plan.addCard(createMeal('19:00', { startTimeZone: 'Europe/Lisbon' })),
  ];
  await plan.editStop(stop, { timeZone: 'Atlantic/Azores' });
  expect((await Promise.all(ids.map(plan.readCard))).map(card => card.startTimeZone)).toEqual([
    'Atlantic/Azores',
    'Atlantic/Azores',
    'Europe/Lisbon',
  ]);
});

test('an arrival date that was never picked follows a zone that becomes known later', async () => {
  const plan = await createPlanFixture();
  const id = await plan.addCard(createJourney('flight', '21:00 > 09:00'));
  await plan.addStops(['Tokyo 1 5', 'Honolulu 5 10']);
  expect((await plan.readCard(id)).endAt).toBe('2027-06-05T09:00');
});

test.each(['other', 'restaurant', 'transport', 'contact'])(
  'a flight saved as %s and changed back is unchanged',
  async type => {
    const plan = await createPlanFixture();
    const id = await plan.addCard(NRT_DEN);
    const flight = await plan.readCard(id);
    await plan.editCard(id, { type });
    expect((await plan.readCard(id)).endAt).toBe('2027-06-05T12:30');
    await plan.editCard(id, { type: 'flight' });
    expect(await plan.readCard(id)).toEqual(flight);
    expect(getDurationMinutes(flight)).toBe(630);
  },
);

describe('a card from release 1.0.0', () => {
  const TRAIN = { type: 'transport', transportMode: 'train', dayDate: '2027-06-05' };

  test('keeps its printed times and gets the zones that it lacks', async () => {
    const plan = await createPlanFixture();
    const times = { startAt: '2027-06-05T10:10', endAt: '2027-06-06T11:30' };
    const id = await plan.storeCard({ ...TRAIN, ...times, origin: 'Paris', destination: 'London' });
    expect(await plan.readCard(id)).toMatchObject({ ...times, endTimeZone: 'Europe/London' });
  });

  test.each([
    ['guess', 'Asia/Tokyo', 155],
    ['choice', 'Asia/Shanghai', 215],
  ])('with a stored %s of %s takes %d minutes', async (_kind, startTimeZone, expectedMinutes) => {
    const plan = await createPlanFixture();
    const stops = await plan.addStops(TOKYO_HUE);
    const id = await plan.storeCard({
      ...TRAIN,
      origin: 'Đà Nẵng',
      destination: 'Huế',
      startAt: '2027-06-05T15:10',
      endAt: '2027-06-05T17:45',
      stopId: stops[1].id,
      startTimeZone,
      endTimeZone: 'Asia/Ho_Chi_Minh',
    });
    const { data } = await plan.store.getRecord('card', id);
    await plan.editCard(id, { notes: 'Coach 4' });
    expect((await plan.store.getRecord('card', id)).data).toEqual({ ...data, notes: 'Coach 4' });
    expect(getDurationMinutes(await plan.readCard(id))).toBe(expectedMinutes);
  });

  test('follows a later change of its stop', async () => {
    const plan = await createPlanFixture();
    const [stop] = await plan.addStops(['Lisbon 1 10']);
    const id = await plan.storeCard({
      type: 'restaurant',
      startAt: '2027-06-05T19:00',
      stopId: stop.id,
      startTimeZone: 'Europe/Lisbon',
      endTimeZone: 'Europe/Lisbon',
    });
    await plan.editStop(stop, { timeZone: 'Asia/Tokyo' });
    expect((await plan.readCard(id)).startTimeZone).toBe('Asia/Tokyo');
  });
});

test('a trip that has been read once is read without the bundled tables', async () => {
  const plan = await createPlanFixture();
  const id = await plan.addCard(EUROSTAR);
  const card = await plan.readCard(id);
  // Waits for the cache's write.
  await plan.store.runTransaction(() => {});
  const listCandidates = jest.spyOn(PlaceDirectory.prototype, 'listCandidates');
  expect(await plan.readCard(id)).toEqual(card);
  expect(listCandidates).not.toHaveBeenCalled();
  listCandidates.mockRestore();
});

test.each([
  ['2027-06-04T16:00:00Z', '2027-06-05T01:00'],
  ['2027-06-05T19:00:00Z', '2027-06-05T13:00'],
])('at %s the trip’s clock shows %s', async (now, expectedDateTime) => {
  const plan = await createPlanFixture();
  await plan.addStops(['Tokyo 1 5', 'Denver 5 10']);
  await plan.addCard(NRT_DEN);
  expect(getTripDateTime(await plan.readItinerary(), Date.parse(now), 'Europe/London')).toBe(
    expectedDateTime,
  );
});
