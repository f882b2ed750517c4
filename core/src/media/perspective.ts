import {
  getDistance,
  mapCorners,
  scaleCorners,
  type Size,
  type Quadrilateral,
} from '../foundation/geometry';

/** Row-major; maps (x, y, 1) to homogeneous coordinates. */
export type Matrix3 = [number, number, number, number, number, number, number, number, number];

/** Of a phone's main camera, as a fraction of the photo's long side. */
const TYPICAL_FOCAL_LENGTH = 0.75;
/** Bounds the error for a region that is not a rectangle in reality, such as a torn receipt. */
const MAX_STRETCH = 1.6;

/** Maps the rectangle from (0, 0) to `outputSize` onto `corners`. */
export function calculateHomography(corners: Quadrilateral, outputSize: Size): Matrix3 {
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

/** The size that keeps the region's resolution and restores the page's true proportions. */
export function calculateCropSize(corners: Quadrilateral, imageSize: Size): Size {
  const centeredCorners = scaleCorners(
    mapCorners(corners, ({ x, y }) => ({ x: x - 0.5, y: y - 0.5 })),
    imageSize,
  );
  const [topLeft, topRight, bottomRight, bottomLeft] = centeredCorners;
  const width = Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight));
  const height = Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight));

  // The homography's first two columns are the page's sides in space.
  const [a, b, , d, e, , g, h] = calculateHomography(centeredCorners, { width: 1, height: 1 });
  const focalLength = TYPICAL_FOCAL_LENGTH * Math.max(imageSize.width, imageSize.height);
  const aspectRatio = Math.hypot(a, d, g * focalLength) / Math.hypot(b, e, h * focalLength);
  return {
    width: Math.min(width * MAX_STRETCH, Math.max(width, height * aspectRatio)),
    height: Math.min(height * MAX_STRETCH, Math.max(height, width / aspectRatio)),
  };
}
