import { layOutTextBoxes } from '../../../../../dev/testing/layOutTextBoxes';
import {
  containsPoint,
  FULL_IMAGE_CORNERS,
  mapCorners,
  rotateCorners,
  rotatePoint,
} from '../../../foundation/geometry';
import { measurePrint, selectCrop } from './printLayout';

const SIZE = { width: 1000, height: 1000 };
const createPaper = (top, bottom) =>
  mapCorners(FULL_IMAGE_CORNERS, ({ x, y }) => ({ x: 0.2 + 0.6 * x, y: y ? bottom : top }));
/** Print around the middle of the picture. */
const layOutPrint = degrees =>
  layOutTextBoxes('Corner Cafe\nTea        2.00\nTotal      2.00', point => {
    const { x, y } = rotatePoint({ x: point.x - 90, y: point.y - 36 }, (degrees * Math.PI) / 180);
    return { x: x + 500, y: y + 500 };
  });

test.each([0, 17, 90, 200])('the area holds print turned by %d degrees, upright', degrees => {
  const boxes = layOutPrint(degrees);
  const { area } = measurePrint(boxes);
  expect(boxes.flatMap(box => box.corners).every(point => containsPoint(area, point))).toBe(true);
  const angle = Math.atan2(area[1].y - area[0].y, area[1].x - area[0].x);
  expect(Math.cos(angle - (degrees * Math.PI) / 180)).toBeCloseTo(1);
});

test('the paper is the crop when it holds all the print', () => {
  const paper = createPaper(0.3, 0.7);
  expect(selectCrop(paper, SIZE, measurePrint(layOutPrint(0)))).toEqual(paper);
});

test('an edge that cuts off the total, as at a shadow, leaves the picture whole', () => {
  expect(selectCrop(createPaper(0.3, 0.51), SIZE, measurePrint(layOutPrint(0)))).toBeNull();
});

test('an upside-down picture with no paper edge is only turned', () => {
  expect(selectCrop(null, SIZE, measurePrint(layOutPrint(180)))).toEqual(
    rotateCorners(FULL_IMAGE_CORNERS, 2),
  );
});

test('a picture without legible print has no layout', () => {
  expect(measurePrint([{ ...layOutPrint(0)[0], confidence: 0.3 }])).toBeNull();
});
