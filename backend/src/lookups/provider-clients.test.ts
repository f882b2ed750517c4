import { Logger } from '@nestjs/common';
import { setUpStubServer } from '@stopfolio/dev/providers/StubServer';
import { resolveBaseUrl } from '../weather/open-meteo.client';
import { createConfiguredProviders } from './create-configured-providers';
import { ProviderClient } from './provider-client';

const PNG_BYTES = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const createRateRow = (quote, rate, date = '2027-06-01') => ({ date, base: 'EUR', quote, rate });

/** Each body is in its provider's documented shape, with the nulls and extras that it may hold. */
const CLIENTS = {
  geocoder: {
    sendRequest: geocoder => geocoder.searchPlaces('Gion'),
    body: { type: 'FeatureCollection', features: [] },
    expectedRequest: {
      path: '/photon/api',
      query: { q: 'Gion', limit: '5' },
      authorization: 'Bearer secret',
    },
    expectedResult: [],
  },
  weather: {
    sendRequest: weather => weather.getForecast({ lat: 35, lon: 135.8 }, 0),
    body: {
      timezone: 'Asia/Tokyo',
      current: { time: '2027-06-01T21:00', temperature_2m: 0, weather_code: 2, is_day: 0 },
      daily: {
        time: ['2027-06-01', '2027-06-02', '2027-06-03', '2027-06-04'],
        weather_code: [97, null, 42, 0],
        temperature_2m_min: [-1.5, 1, 2, null],
        temperature_2m_max: [4, 5, 6, 7],
      },
    },
    expectedRequest: {
      path: '/v1/forecast',
      query: {
        apikey: 'secret',
        latitude: '35',
        longitude: '135.8',
        elevation: '0',
        current: 'temperature_2m,weather_code,is_day',
        daily: 'weather_code,temperature_2m_min,temperature_2m_max',
        timezone: 'auto',
        forecast_days: '16',
      },
    },
    expectedResult: {
      current: { tempC: 0, condition: 'partlyCloudy', isDay: false },
      daily: [
        { date: '2027-06-01', minC: -1.5, maxC: 4, condition: 'thunderstorm' },
        { date: '2027-06-02', minC: 1, maxC: 5, condition: 'unknown' },
        { date: '2027-06-03', minC: 2, maxC: 6, condition: 'unknown' },
      ],
      attribution: { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
    },
  },
  rates: {
    sendRequest: rates => rates.getRateTable(),
    body: [
      createRateRow('EUR', 1, '2027-07-01'),
      createRateRow('USD', 1.1),
      createRateRow('VND', 27500, '2027-05-28'),
      createRateRow('XAU', 0.0004),
      createRateRow('USDT', 1.1, '2027-07-01'),
      createRateRow('JPY', null),
      createRateRow('GBP', 0),
      createRateRow('ARS', 900, '2026-01-01'),
    ],
    expectedRequest: {
      path: '/v2/rates',
      query: { base: 'EUR' },
      authorization: `Basic ${btoa('ana:secret')}`,
    },
    expectedResult: {
      base: 'EUR',
      rates: { EUR: 1, USD: 1.1, VND: 27500 },
      dates: { USD: '2027-06-01', VND: '2027-05-28' },
      fetchedAt: expect.stringMatching(/Z$/),
    },
  },
  flights: {
    sendRequest: flights => flights.getFlightStatus({ number: 'ZZ410', date: '2027-06-01' }),
    body: {
      legs: [
        {
          status: 'taxiing',
          departure: { airport: 'TRD', gate: '31' },
          arrival: { airport: 'BOO', gate: null },
          aircraft: 'E190',
        },
      ],
    },
    expectedRequest: {
      path: '/status',
      query: { number: 'ZZ410', date: '2027-06-01' },
      authorization: 'Bearer secret',
    },
    expectedResult: {
      attribution: '',
      legs: [
        {
          status: 'unknown',
          departure: expect.objectContaining({ airport: 'TRD', gate: '31' }),
          arrival: expect.objectContaining({ airport: 'BOO', expectedAt: null }),
          baggageBelt: null,
        },
      ],
    },
  },
  tiles: {
    sendRequest: tiles => tiles.getTile({ z: 3, x: 7, y: 2 }),
    body: PNG_BYTES,
    expectedRequest: { path: '/3/7/2@2x.png', query: { key: 'secret' } },
    expectedResult: { bytes: PNG_BYTES, contentType: 'image/png' },
  },
};

const provider = setUpStubServer();
const logWarning = jest.spyOn(Logger.prototype, 'warn').mockImplementation();

describe.each(Object.entries(CLIENTS))(
  '%s',
  (name, { sendRequest, body, expectedRequest, expectedResult }) => {
    let client;
    beforeEach(() => {
      client = createConfiguredProviders({
        PHOTON_URL: ` ${provider.origin}/photon/ `,
        OPEN_METEO_URL: `${provider.origin}?apikey=secret`,
        PHOTON_TOKEN: 'secret',
        FRANKFURTER_URL: provider.origin.replace('//', '//ana:secret@'),
        FLIGHT_STATUS_URL: `${provider.origin}/status`,
        FLIGHT_STATUS_TOKEN: 'secret',
        TILE_URL: `${provider.origin}/{z}/{x}/{y}@2x.png?key=secret`,
      })[name];
    });

    test('sends one documented request for concurrent and repeated look-ups', async () => {
      provider.setResponse(body);
      await Promise.all([sendRequest(client), sendRequest(client)]);
      expect(await sendRequest(client)).toEqual(expectedResult);
      expect(
        provider.requests.map(({ path, query, headers }) => ({
          path,
          query,
          authorization: headers.authorization,
        })),
      ).toEqual([expectedRequest]);
      expect(provider.requests[0].headers['user-agent']).toMatch(/^Stopfolio\//);
    });

    test.each([
      ['status 400', { error: true, message: 'Invalid' }, 400],
      ['status 503', { message: 'Unavailable' }, 503],
      ['a redirect', '', 302],
      ['HTML', '<html>Maintenance</html>', 200],
      ['null', 'null', 200],
      ['an empty array', [], 200],
      ['an oversized body', Buffer.concat([PNG_BYTES, Buffer.alloc(3_000_000)]), 200],
    ])('fails on %s, caches nothing and logs no key or query', async (_name, errorBody, status) => {
      provider.setResponse(errorBody, status, { Location: '/elsewhere' });
      await expect(sendRequest(client)).rejects.toMatchObject({
        response: { statusCode: 502, code: 'provider_failed' },
      });
      expect(provider.requests).toHaveLength(1);
      expect(logWarning.mock.lastCall[0]).not.toMatch(/secret|Gion|135|ZZ410/);
      provider.setResponse(body);
      expect(await sendRequest(client)).toEqual(expectedResult);
    });

    test('sends nothing after a 429 until Retry-After has passed', async () => {
      const expectedError = { response: { statusCode: 503, code: 'provider_rate_limited' } };
      provider.setResponse({ error: true }, 429, { 'Retry-After': '600' });
      await expect(sendRequest(client)).rejects.toMatchObject(expectedError);
      provider.setResponse(body);
      await expect(sendRequest(client)).rejects.toMatchObject(expectedError);
      expect(provider.requests).toHaveLength(1);
      const timeSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_001);
      expect(await sendRequest(client).finally(() => timeSpy.mockRestore())).toEqual(
        expectedResult,
      );
    });
  },
);

test.each([
  ['https://api.open-meteo.com/?apikey=key', 'https://customer-api.open-meteo.com/?apikey=key'],
  ['https://api.open-meteo.com/', 'https://api.open-meteo.com/'],
  ['https://weather.example.com/?apikey=key', 'https://weather.example.com/?apikey=key'],
])('the Open-Meteo URL %s resolves to %s', (url, expectedUrl) => {
  expect(resolveBaseUrl(url)).toBe(expectedUrl);
});

test('a response that never ends exceeds the timeout', async () => {
  provider.handleRequest = response => response.write('{');
  const client = new ProviderClient({
    name: 'test',
    timeoutMs: 50,
    cacheTtlMs: 1,
    parseBody: body => body,
  });
  await expect(client.getResult(provider.origin)).rejects.toMatchObject({
    response: { statusCode: 504, code: 'provider_timeout' },
  });
});

test.each([
  [{ PHOTON_URL: 'localhost:2322' }, 'PHOTON_URL must be an http or https URL'],
  [{ TILE_URL: 'http://localhost/tiles' }, 'TILE_URL must contain {z}, {x}, {y}'],
])('the configuration %j is refused', (env, expectedMessage) => {
  expect(() => createConfiguredProviders(env)).toThrow(expectedMessage);
});
