import { capabilitiesSchema } from '@stopfolio/core/api/capabilities';
import { flightStatusSchema } from '@stopfolio/core/flights/flightStatus';
import { placeListSchema } from '@stopfolio/core/maps/place';
import { tileSourceSchema } from '@stopfolio/core/maps/tileSource';
import { rateTableSchema } from '@stopfolio/core/rates/rateTable';
import { forecastSchema } from '@stopfolio/core/weather/forecast';
import { createFakeProviders } from '@stopfolio/dev/providers/createFakeProviders';
import { setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import supertest from 'supertest';
import { createConfiguredProviders } from './create-configured-providers';

const JSON_ROUTES = [
  ['/geo/search?q=Rua+Augusta+24,+Lisboa&kind=address&lat=38.7&lon=-9.1', placeListSchema.min(1)],
  ['/weather?lat=35&lon=135.8', forecastSchema],
  ['/rates', rateTableSchema],
  ['/flights/status?number=ZZ410&date=2027-06-01', flightStatusSchema],
  ['/tiles/source', tileSourceSchema],
];

describe('with no provider set', () => {
  const server = setUpTestServer('memory', {}, createConfiguredProviders({ TILE_URL: ' ' }));

  test('/capabilities offers none of them', async () => {
    const { body } = await supertest(server.origin).get('/capabilities').expect(200);
    expect(new Set(Object.values(capabilitiesSchema.parse(body)))).toEqual(new Set([false]));
  });

  test.each([...JSON_ROUTES.map(([path]) => path), '/tiles/0/0/0'])(
    '%s says so and invents nothing',
    async path => {
      const { body } = await supertest(server.origin).get(path).expect(503);
      expect(body).toEqual({
        statusCode: 503,
        code: 'provider_not_configured',
        message: expect.any(String),
      });
    },
  );
});

describe('with providers', () => {
  const providers = createFakeProviders();
  const server = setUpTestServer('memory', {}, providers);

  test.each(JSON_ROUTES)(
    '%s answers a guest in the shape that the app reads',
    async (path, schema) => {
      const { body } = await supertest(server.origin).get(path).expect(200);
      expect(schema.parse(body)).toEqual(body);
    },
  );

  test('a tile is passed on unchanged', async () => {
    const { body } = await supertest(server.origin)
      .get('/tiles/16/31104/25114')
      .expect('Content-Type', 'image/png');
    expect(body.equals((await providers.tiles.getTile({ z: 16, x: 31104, y: 25114 })).bytes)).toBe(
      true,
    );
  });

  test.each([
    ['Zermatt', 'lat=46.01998&lon=7.74863', { lat: 46.02, lon: 7.75 }, 1610],
    ['the Matterhorn', 'lat=45.97639&lon=7.65861', { lat: 45.98, lon: 7.66 }, undefined],
  ])(
    'the weather provider gets %s to 0.01°, and the elevation of a town',
    async (_name, query, ...expectedArguments) => {
      const getForecast = jest.spyOn(providers.weather, 'getForecast');
      await supertest(server.origin).get(`/weather?${query}`).expect(200);
      expect(getForecast).toHaveBeenLastCalledWith(...expectedArguments);
    },
  );

  test.each([
    ['/geo/search', /^q:/],
    ['/geo/search?q=+', /^q:/],
    ['/geo/search?q=a&q=b', /^q:/],
    ['/geo/search?q=a&lat=1', /lat and lon/],
    ['/weather?lat=&lon=0', /^lat:/],
    ['/weather?lat=91&lon=0', /^lat:/],
    ['/flights/status?number=410&date=2027-06-01', /^number:/],
    ['/flights/status?number=ZZ410&date=2027-02-30', /^date:/],
    ['/tiles/19/0/0', /^z:/],
    ['/tiles/2/4/0', /less than 2\^z/],
    ['/tiles/2/0/1.5', /^y:/],
  ])('%s is refused with the cause', async (path, expectedMessage) => {
    const { body } = await supertest(server.origin).get(path).expect(400);
    expect(body.message).toMatch(expectedMessage);
  });

  test('an oversized query is refused with the limit', async () => {
    const { body } = await supertest(server.origin)
      .get('/geo/search')
      .query({ q: 'a'.repeat(1001) })
      .expect(400);
    expect(body.message).toContain('1000');
  });
});
