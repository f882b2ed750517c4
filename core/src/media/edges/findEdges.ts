import type { Size, Point } from '../../foundation/geometry';
import type { ImagePlanes } from './imagePlanes';

export interface EdgePixel extends Point {
  /** Unit vector toward the whiter side. */
  normalX: number;
  normalY: number;
  /** From 0 to 1, rising with contrast. */
  weight: number;
}

interface Gradients {
  x: Int16Array;
  y: Int16Array;
}

const KERNEL_RADIUS_PX = 2;
/** The 5 × 5 Sobel response to a step of one level. */
const KERNEL_GAIN = 48;
const MIN_CONTRAST = 3.5;
const FULL_CONTRAST = 30;

/** Returns the local maxima of the gradient, as in Canny's detector, without hysteresis. */
export function findEdges(planes: ImagePlanes): EdgePixel[] {
  const { width } = planes;
  const gradients = calculateGradients(planes.surface, planes);
  const tintGradients = calculateGradients(planes.tint, planes);
  const squaredMagnitudes = new Int32Array(gradients.x.length);
  for (let index = 0; index < squaredMagnitudes.length; index++) {
    const surfaceX = gradients.x[index]!;
    const surfaceY = gradients.y[index]!;
    const tintX = tintGradients.x[index]!;
    const tintY = tintGradients.y[index]!;
    squaredMagnitudes[index] = surfaceX * surfaceX + surfaceY * surfaceY;
    if (tintX * tintX + tintY * tintY > squaredMagnitudes[index]!) {
      squaredMagnitudes[index] = tintX * tintX + tintY * tintY;
      gradients.x[index] = tintX;
      gradients.y[index] = tintY;
    }
  }

  const edges: EdgePixel[] = [];
  const minSquaredMagnitude = (MIN_CONTRAST * KERNEL_GAIN) ** 2;
  for (let index = 0; index < squaredMagnitudes.length; index++) {
    const squaredMagnitude = squaredMagnitudes[index]!;
    if (squaredMagnitude < minSquaredMagnitude) {
      continue;
    }
    const magnitude = Math.sqrt(squaredMagnitude);
    const normalX = gradients.x[index]! / magnitude;
    const normalY = gradients.y[index]! / magnitude;
    const step = Math.round(normalX) + Math.round(normalY) * width;
    if (
      squaredMagnitude > squaredMagnitudes[index - step]! &&
      squaredMagnitude >= squaredMagnitudes[index + step]!
    ) {
      const weight = Math.min(1, Math.sqrt(magnitude / KERNEL_GAIN / FULL_CONTRAST));
      edges.push({ x: index % width, y: Math.floor(index / width), normalX, normalY, weight });
    }
  }
  return edges;
}

function calculateGradients(plane: Uint8Array, { width, height }: Size): Gradients {
  const gradients = { x: new Int16Array(plane.length), y: new Int16Array(plane.length) };
  const sums = new Int16Array(width);
  const differences = new Int16Array(width);
  for (let y = KERNEL_RADIUS_PX; y < height - KERNEL_RADIUS_PX; y++) {
    const rowStart = y * width;
    for (let x = 0; x < width; x++) {
      sums[x] = smoothAt(plane, rowStart + x, width);
      differences[x] = differentiateAt(plane, rowStart + x, width);
    }
    for (let x = KERNEL_RADIUS_PX; x < width - KERNEL_RADIUS_PX; x++) {
      gradients.x[rowStart + x] = differentiateAt(sums, x, 1);
      gradients.y[rowStart + x] = smoothAt(differences, x, 1);
    }
  }
  return gradients;
}

function smoothAt(values: Uint8Array | Int16Array, index: number, stride: number): number {
  const nearSum = values[index - stride]! + values[index + stride]!;
  const farSum = values[index - 2 * stride]! + values[index + 2 * stride]!;
  return 6 * values[index]! + 4 * nearSum + farSum;
}

function differentiateAt(values: Uint8Array | Int16Array, index: number, stride: number): number {
  const nearDifference = values[index + stride]! - values[index - stride]!;
  return 2 * nearDifference + values[index + 2 * stride]! - values[index - 2 * stride]!;
}
