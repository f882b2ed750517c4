import { rotatePoint } from '@stopfolio/core/foundation/geometry';
import { findTextLines } from './findTextLines';
import { getLineAspect } from './lineMeasures';

const SIZE = { width: 200, height: 200 };

/** Each bar is a center and a size, in axes that are turned about the middle of the map. */
function drawBars(bars, angle) {
  return Float32Array.from({ length: SIZE.width * SIZE.height }, (_, index) => {
    const { x, y } = rotatePoint({ x: (index % 200) - 100, y: index / 200 - 100 }, -angle);
    return Number(
      bars.some(
        ([centerX, centerY, width, height]) =>
          Math.abs(x - centerX) < width / 2 && Math.abs(y - centerY) < height / 2,
      ),
    );
  });
}

test.each([0, 0.3, -0.6, 1.5])('a line and a lone digit both run at %d radians', angle => {
  const line = [-10, 0, 100, 8];
  const digit = [70, 0, 5, 9];
  const lines = findTextLines(drawBars([line, digit], angle), SIZE);
  expect(lines).toHaveLength(2);
  for (const [start, end] of lines) {
    expect(Math.atan2(end.y - start.y, end.x - start.x)).toBeCloseTo(angle, 1);
  }
  expect(Math.max(...lines.map(getLineAspect))).toBeGreaterThan(5);
});

test('a speck is no line', () => {
  expect(findTextLines(drawBars([[0, 0, 2, 2]], 0), SIZE)).toEqual([]);
});
