import { setUpStubServer } from '@stopfolio/dev/providers/StubServer';
import { PhotonClient } from './photon.client';

const LONDON = { lat: 51.5237, lon: -0.1585 };

const provider = setUpStubServer();
const createClient = () => new PhotonClient({ url: provider.origin, timeoutMs: 60_000 });
const createFeature = properties => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [LONDON.lon, LONDON.lat] },
  properties: {
    osm_key: 'building',
    osm_value: 'yes',
    city: 'London',
    countrycode: 'GB',
    ...properties,
  },
});

test('reads longitude first, adds the time zone and skips malformed features', async () => {
  provider.setResponse({
    features: [
      { geometry: null },
      createFeature({ name: null, street: 'Baker Street', housenumber: '221B' }),
    ],
  });
  const address = '221B Baker St & Co #2, London?limit=50';
  expect(await createClient().searchAddresses(address, LONDON)).toEqual([
    {
      ...LONDON,
      name: 'Baker Street 221B',
      timeZone: 'Europe/London',
      countryCode: 'GB',
      region: 'London',
      kind: 'address',
    },
  ]);
  expect(provider.requests).toMatchObject([{ path: '/api', headers: { 'accept-language': 'en' } }]);
  expect(provider.requests[0].query).toEqual({ q: address, limit: '5', lat: '51.5', lon: '-0.2' });
});

test('a query in another script asks for local names, and a place search keeps areas', async () => {
  provider.setResponse({
    features: [createFeature({ name: '祇園', osm_key: 'place', osm_value: 'quarter' })],
  });
  expect(await createClient().searchPlaces('祇園')).toMatchObject([{ name: '祇園', kind: 'area' }]);
  expect(provider.requests[0].headers).not.toHaveProperty('accept-language');
});

test.each([
  ['Hauptstr. 5, Heidelberg', { street: 'Hauptstraße', city: 'Heidelberg' }],
  ['Berliner Str. 5', { street: 'Berliner Straße' }],
  ['R. Agusta 24, Lisboa', { name: 'Rua Augusta', osm_key: 'highway' }],
  ['Via Roma 1, Roma', { street: 'Via Roma', city: 'Roma' }],
  ['350 5th Ave, New York', { street: '5th Avenue', osm_key: 'place', osm_value: 'house' }],
  ['The Savoy, London', { name: 'The Savoy Hotel', street: 'Strand', osm_key: 'tourism' }],
  ['京都市中京区河原町通三条上る', { name: '河原町通', osm_key: 'highway' }],
  ['1-19-1 Kabukicho, Tokyo 160-8466', { name: 'Tower', housenumber: '1', postcode: '160-8466' }],
])('%j is located at %j', async (address, properties) => {
  provider.setResponse({ features: [createFeature(properties)] });
  expect(await createClient().searchAddresses(address, null)).toHaveLength(1);
});

test.each([
  ['the city', { name: 'London', osm_key: 'place', osm_value: 'city' }],
  ['a district', { name: 'Camden', osm_key: 'boundary', osm_value: 'administrative' }],
  ['the postcode', { name: 'NW1 6XE', osm_key: 'place', osm_value: 'postcode' }],
  ['another street', { street: 'Park Lane', housenumber: '99' }],
  ['a street named after the city', { name: 'London Road', osm_key: 'highway' }],
  ['a station named after the city', { name: 'London', osm_key: 'railway' }],
  [
    'a station named after the district',
    { name: 'Camden', district: 'Camden', osm_key: 'railway' },
  ],
])('an unknown address is not located at %s', async (_name, properties) => {
  provider.setResponse({ features: [createFeature(properties)] });
  expect(
    await createClient().searchAddresses('99 Nowhere Lane, Camden, London NW1 6XE', LONDON),
  ).toEqual([]);
});

test('a street far from the stop counts only when the address names its city', async () => {
  const sydney = { lat: -33.9, lon: 151.2 };
  provider.setResponse({ features: [createFeature({ street: 'Oxford Street' })] });
  expect(await createClient().searchAddresses('1 Oxford Street', sydney)).toEqual([]);
  expect(await createClient().searchAddresses('1 Oxford Street, London', sydney)).toHaveLength(1);
});
