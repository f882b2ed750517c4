import { createSelection, getImageCorners, moveCorner, rotateSelection } from './cropSelection';
import { FULL_IMAGE_CORNERS } from '../foundation/geometry';
import { calculateCropSize, calculateHomography, invertMatrix } from './perspective';

const CORNERS = [
  { x: 0.25, y: 0.125 },
  { x: 0.75, y: 0.25 },
  { x: 0.875, y: 0.875 },
  { x: 0.125, y: 0.75 },
];

function projectPoint([a, b, c, d, e, f, g, h, i], { x, y }) {
  const weight = g * x + h * y + i;
  return {
    x: expect.closeTo((a * x + b * y + c) / weight, 9),
    y: expect.closeTo((d * x + e * y + f) / weight, 9),
  };
}

test('the homography and its inverse map corners onto corners', () => {
  const homography = calculateHomography(CORNERS, { width: 1, height: 1 });
  expect(CORNERS).toEqual(FULL_IMAGE_CORNERS.map(corner => projectPoint(homography, corner)));
  expect(FULL_IMAGE_CORNERS).toEqual(
    CORNERS.map(corner => projectPoint(invertMatrix(homography), corner)),
  );
});

test('a clockwise turn keeps the region and makes its bottom left the top left', () => {
  expect(getImageCorners(rotateSelection(createSelection(CORNERS)))).toEqual([
    CORNERS[3],
    ...CORNERS.slice(0, 3),
  ]);
});

test('the whole image needs no resampling unless it is turned', () => {
  expect(getImageCorners(createSelection(null))).toBeNull();
  expect(getImageCorners(createSelection(null, 2))[0]).toEqual({ x: 1, y: 1 });
});

test('a corner stays inside the image and cannot fold the page', () => {
  const selection = createSelection(CORNERS);
  expect(moveCorner(selection, 0, { x: -3, y: -1 }).corners[0]).toEqual({ x: 0, y: 0 });
  expect(moveCorner(selection, 0, { x: 0.7, y: 0.7 })).toBe(selection);
});

test.each([0, 15, 35])(
  'a 2:3 page photographed at a tilt of %i° is cropped to 2:3',
  tiltDegrees => {
    const tilt = (tiltDegrees * Math.PI) / 180;
    const corners = FULL_IMAGE_CORNERS.map(({ x, y }) => {
      const scale = 3000 / (5 - (y - 0.5) * 3 * Math.sin(tilt));
      return {
        x: 0.5 + ((x - 0.5) * 2 * scale) / 3000,
        y: 0.5 + ((y - 0.5) * 3 * Math.cos(tilt) * scale) / 4000,
      };
    });
    const { width, height } = calculateCropSize(corners, { width: 3000, height: 4000 });
    expect(width / height).toBeCloseTo(2 / 3, 3);
  },
);
