import { createStopFixture } from '@stopfolio/dev/testing/cardFixtures';
import fc from 'fast-check';
import { listViewportTiles } from './mapTiles';
import { drawOutline } from './outlineDrawing';
import { renderRouteSvg } from './renderRouteSvg';
import { drawRoute, fitRouteViewport, projectRoute } from './routeDrawing';
import { listRoutePoints } from './routePoints';
import { getRouteBounds } from './viewport';

const SIZE = { width: 400, height: 300 };
const LOS_ANGELES = { name: 'Los Angeles', lat: 34.1, lon: -118.2 };
const TOKYO = { name: 'Tokyo', lat: 35.7, lon: 139.7 };

const createRoute = (...points) =>
  points.map((point, index) => ({ name: 'Stop', ...point, stopNumber: index + 1 }));
const createStops = (...stops) =>
  stops.map((stop, index) =>
    createStopFixture({ ...stop, arrive: `2027-06-0${index + 1}`, depart: '2027-06-09' }),
  );

/** Whether the outline's land covers `center`, by ray casting through the drawn path. */
function isDrawnAsLand(center, zoom) {
  const [x, y] = [SIZE.width / 2, SIZE.height / 2 + 0.01];
  const rings = drawOutline({ center, zoom, ...SIZE })
    .landPath.split('Z')
    .map(ring =>
      ring
        .slice(1)
        .split('L')
        .map(point => point.split(' ').map(Number)),
    );
  const crossings = rings.flatMap(ring =>
    ring.filter(([startX, startY], index) => {
      const [endX, endY] = ring[(index + 1) % ring.length];
      return (
        startY > y !== endY > y && x < startX + ((y - startY) * (endX - startX)) / (endY - startY)
      );
    }),
  );
  return crossings.length % 2 === 1;
}

test.each([
  [LOS_ANGELES, TOKYO],
  [TOKYO, LOS_ANGELES],
])('a route across longitude 180 is one Pacific line (%#)', (origin, destination) => {
  const route = createRoute(origin, destination);
  const { west, east } = getRouteBounds(route);
  expect(east - west).toBeCloseTo(102.1);

  const viewport = fitRouteViewport(route, SIZE);
  const { linePath, markers } = drawRoute(route, viewport);
  expect(viewport.center.lon).toBeCloseTo(-169.25);
  expect(linePath).toMatch(/^M[\d. ]+L[\d. ]+$/);
  expect(Object.fromEntries(markers.map(({ label, x }) => [label.text, Math.round(x)]))).toEqual({
    Tokyo: 60,
    'Los Angeles': 340,
  });
  expect(new Set(listViewportTiles(viewport).map(({ index }) => `${index.z}/${index.x}`))).toEqual(
    new Set(['2/3', '2/0']),
  );
});

test('a fitted viewport contains every stop of any route, and lists only valid tiles', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), points => {
      const route = createRoute(...points);
      const viewport = fitRouteViewport(route, SIZE);
      expect(
        projectRoute(route, viewport).filter(
          ({ x, y }) => !(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height),
        ),
      ).toEqual([]);
      expect(
        listViewportTiles(viewport).filter(
          ({ index: { z, x, y } }) => !(Math.min(x, y) >= 0 && Math.max(x, y) < 2 ** z),
        ),
      ).toEqual([]);
    }),
    { seed: 10, numRuns: 300 },
  );
});

test('a round trip draws the return leg and combines its two markers', () => {
  const route = createRoute(TOKYO, LOS_ANGELES, TOKYO);
  const { linePath, markers } = drawRoute(route, fitRouteViewport(route, SIZE));
  expect(linePath.split('L')).toHaveLength(3);
  expect(markers.map(marker => marker.text)).toEqual(['1·3', '2']);
});

test('two nearby stops share a marker that names both', () => {
  const route = createRoute(LOS_ANGELES, TOKYO, { name: 'Nikko', lat: 36.7, lon: 139.6 });
  expect(drawRoute(route, fitRouteViewport(route, SIZE)).markers).toMatchObject([
    { text: '1' },
    { text: '2·3', label: { text: 'Tokyo, Nikko' } },
  ]);
});

test('markers keep the numbers of the stop list when a stop has no coordinates', () => {
  expect(
    listRoutePoints(createStops(TOKYO, { name: 'Naha' }, LOS_ANGELES)).map(
      point => point.stopNumber,
    ),
  ).toEqual([1, 3]);
});

test.each([
  ['Madrid', 40.4, -3.7, true],
  ['Chukotka east of longitude 180', 67, -177, true],
  ['Chukotka west of longitude 180', 67, 177, true],
  ['Antarctica', -80, 60, true],
  ['the Atlantic at the latitude of Chukotka', 67, -5, false],
  ['the Indian Ocean at the latitude of Fiji', -16.5, 80, false],
  ['the Caspian Sea', 42, 50.5, false],
])('the outline draws %s correctly at both levels of detail', (_name, lat, lon, expectedIsLand) => {
  expect([3, 7].map(zoom => isDrawnAsLand({ lat, lon }, zoom))).toEqual([
    expectedIsLand,
    expectedIsLand,
  ]);
});

test('the outline has small islands', () => {
  expect(isDrawnAsLand({ lat: 36.38, lon: 25.45 }, 10)).toBe(true);
});

test('the exported SVG escapes names and refers to nothing outside itself', () => {
  const svg = renderRouteSvg(createStops({ ...TOKYO, name: '<b>A&B</b>' }, LOS_ANGELES), SIZE);
  expect(svg).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
  expect(svg).not.toMatch(/href|http|NaN/);
  expect(renderRouteSvg(createStops({ name: 'Naha' }), SIZE)).toBeNull();
});
