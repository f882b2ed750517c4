import { boundaryCache, findTimeZone } from './find-time-zone';
import { ISLANDS } from './gazetteer/destinations';

test('look-ups around the world keep a bounded number of boundary tiles', async () => {
  const storeTile = jest.spyOn(boundaryCache, 'set');
  for (const [, lat, lon] of ISLANDS) {
    await findTimeZone({ lat, lon });
  }
  expect(storeTile.mock.calls.length).toBeGreaterThan(3 * boundaryCache.size);
  expect(await findTimeZone({ lat: 48.573, lon: 7.815 })).toBe('Europe/Berlin');
  expect(await findTimeZone({ lat: 48.583, lon: 7.745 })).toBe('Europe/Paris');
});
