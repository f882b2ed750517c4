import { getDistance, scaleCorners, type PixelSize, type Quadrilateral } from './geometry';

/** Row-major; maps (x, y, 1) to homogeneous coordinates. */
export type Matrix3 = [number, number, number, number, number, number, number, number, number];

/** Maps the rectangle from (0, 0) to `outputSize` onto `corners` (Heckbert's closed form). */
export function calculateHomography(corners: Quadrilateral, outputSize: PixelSize): Matrix3 {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const perspectiveX = (skewX * bottom.y - bottom.x * skewY) / determinant;
  const perspectiveY = (right.x * skewY - skewX * right.y) / determinant;
  const { width, height } = outputSize;
  return [
    (topRight.x * (1 + perspectiveX) - topLeft.x) / width,
    (bottomLeft.x * (1 + perspectiveY) - topLeft.x) / height,
    topLeft.x,
    (topRight.y * (1 + perspectiveX) - topLeft.y) / width,
    (bottomLeft.y * (1 + perspectiveY) - topLeft.y) / height,
    topLeft.y,
    perspectiveX / width,
    perspectiveY / height,
    1,
  ];
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix3): Matrix3 {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  return adjugate.flat().map(value => value / determinant) as Matrix3;
}

/** The size at which the region keeps the resolution of its sides nearest to the camera. */
export function calculateCropSize(corners: Quadrilateral, imageSize: PixelSize): PixelSize {
  const [topLeft, topRight, bottomRight, bottomLeft] = scaleCorners(corners, imageSize);
  return {
    width: Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight)),
    height: Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight)),
  };
}
