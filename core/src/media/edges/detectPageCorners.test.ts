import { drawPagePhoto, measureCornerError, SCENES } from '@stopfolio/dev/media/pagePhotos';
import fc from 'fast-check';
import { isConvexClockwise } from '../../foundation/geometry';
import { findPageCorners } from './detectPageCorners';

function drawGrayImage(width, height, getLevel) {
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    data.fill(getLevel(index % width, Math.floor(index / width)), index * 4, index * 4 + 4);
  }
  return { width, height, data };
}

const getPrintLevel = (x, y) => (y % 10 < 3 && x % 5 < 3 ? 40 : 240);

test.each(Object.keys(SCENES))(
  'finds a tilted, shadowed page in at least 9 of 10 photos: %s',
  sceneName => {
    const errors = Array.from({ length: 10 }, (_, seed) => {
      const photo = drawPagePhoto(sceneName, seed, { width: 240, height: 320 });
      return measureCornerError(findPageCorners(photo), photo.corners);
    });
    expect(errors.filter(error => error < 0.02).length).toBeGreaterThanOrEqual(9);
  },
);

test('closes a receipt that runs out of the frame with the image borders', () => {
  const image = drawGrayImage(240, 320, (x, y) =>
    x < 60 || x >= 180 ? 60 : getPrintLevel(x + 3, y),
  );
  const expectedCorners = [
    { x: 0.25, y: 0 },
    { x: 0.75, y: 0 },
    { x: 0.75, y: 1 },
    { x: 0.25, y: 1 },
  ];
  expect(measureCornerError(findPageCorners(image), expectedCorners)).toBeLessThan(0.02);
});

test.each([
  ['a blank wall', () => 200],
  ['a flat scan', getPrintLevel],
  [
    'a scan with a ruled table',
    (x, y) => (x % 100 === 20 || y % 120 === 30 ? 0 : getPrintLevel(x, y)),
  ],
  [
    'a scan with a large portrait',
    (x, y) => (x > 20 && x < 150 && y > 40 && y < 200 ? 70 : getPrintLevel(x, y)),
  ],
])('proposes no crop for %s', (_name, getLevel) => {
  expect(findPageCorners(drawGrayImage(240, 320, getLevel))).toBeNull();
});

test('returns null or a convex outline for any mosaic of any size', () => {
  const side = fc.integer({ min: 1, max: 320 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.integer({ min: 1, max: 60 }),
      fc.uint8Array({ minLength: 37, maxLength: 37 }),
      (width, height, tileSize, levels) => {
        const getLevel = (x, y) =>
          levels[(Math.floor(x / tileSize) * 7 + Math.floor((y + x / 5) / tileSize)) % 37];
        const corners = findPageCorners(drawGrayImage(width, height, getLevel));
        expect(corners === null || isConvexClockwise(corners)).toBe(true);
      },
    ),
    { seed: 4, numRuns: 25 },
  );
});
