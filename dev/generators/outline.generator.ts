// Writes the outline map's coasts and borders from Natural Earth (public domain), at two levels.
import { encode } from '@googlemaps/polyline-codec';
import { unwrapLongitudes } from '@stopfolio/core/foundation/coordinates';
import type { OutlineLevel, OutlineShape } from '@stopfolio/core/maps/outlineDrawing';
import { getRouteBounds } from '@stopfolio/core/maps/viewport';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import simplify from 'simplify-js';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const LEVEL_OPTIONS = [
  { scale: '50m', minZoom: 0, precision: 2, toleranceDegrees: 0.07 },
  { scale: '10m', minZoom: 4.5, precision: 3, toleranceDegrees: 0.012 },
];

function buildLevel({
  scale,
  minZoom,
  precision,
  toleranceDegrees,
}: (typeof LEVEL_OPTIONS)[number]): OutlineLevel {
  const topology: Topology<Record<'land' | 'countries', GeometryCollection>> = JSON.parse(
    readFileSync(require.resolve(`world-atlas/countries-${scale}.json`), 'utf8'),
  );

  function buildShapes(lines: number[][][], minPointCount: number): OutlineShape[] {
    return lines.flatMap(line => {
      const unwrappedLine = unwrapLongitudes(line.map(([lon = 0, lat = 0]) => ({ lat, lon })));
      const points = simplify(
        unwrappedLine.map(({ lat, lon }) => ({ x: lon, y: lat })),
        toleranceDegrees,
        true,
      ).map(({ x, y }) => ({ lat: y, lon: x }));
      const [first, last] = [points[0], points.at(-1)];
      if (!first || !last || points.length < minPointCount) {
        return [];
      }
      // Antarctica's coast circles the pole, so its unwrapped ends are a turn apart.
      if (Math.abs(first.lon - last.lon) > 359) {
        points.push({ lat: -90, lon: last.lon }, { lat: -90, lon: first.lon });
      }
      const { west, south, east, north } = getRouteBounds(unwrappedLine);
      return {
        bounds: [
          Math.floor(west),
          points.at(-1) === last ? Math.floor(south) : -90,
          Math.ceil(east),
          Math.ceil(north),
        ],
        polyline: encode(
          points.map(({ lat, lon }) => [lat, lon]),
          precision,
        ),
      };
    });
  }

  const rings = feature(topology, topology.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  const borders = mesh(topology, topology.objects.countries, (left, right) => left !== right);
  return {
    minZoom,
    precision,
    land: buildShapes(rings, 4),
    borders: buildShapes(borders.coordinates, 2),
  };
}

writeFileSync(
  join(__dirname, '../../core/src/maps/outline.generated.json'),
  `${JSON.stringify(LEVEL_OPTIONS.map(buildLevel))}\n`,
);
