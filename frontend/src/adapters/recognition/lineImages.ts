import type { RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { getDistance, type Size } from '@stopfolio/core/foundation/geometry';

/** One byte per pixel, row by row. */
export interface GreyImage extends Size {
  data: Uint8Array;
}

const MAX_SAMPLES_PER_AXIS = 4;

/** The pixels are in shared memory where there is any, so that no worker receives a copy. */
export function convertToGrey({ width, height, data: rgba }: RgbaImage): GreyImage {
  const data = new Uint8Array(new (globalThis.SharedArrayBuffer ?? ArrayBuffer)(width * height));
  for (let index = 0, offset = 0; index < data.length; index++, offset += 4) {
    data[index] = (rgba[offset]! + 2 * rgba[offset + 1]! + rgba[offset + 2]!) >> 2;
  }
  return { width, height, data };
}

/** The line at `corners`, straightened, scaled to `size` and at full contrast. */
export function cropLine(image: GreyImage, corners: TextCorners, size: Size): GreyImage {
  const [origin, topRight, , bottomLeft] = corners;
  const { width, height } = size;
  // Averaging several samples keeps thin strokes when a line shrinks.
  const countSamples = (scale: number): number => Math.min(MAX_SAMPLES_PER_AXIS, Math.ceil(scale));
  const columnCount = width * countSamples(getDistance(origin, topRight) / width);
  const rowCount = height * countSamples(getDistance(origin, bottomLeft) / height);
  const sums = new Float32Array(width * height);
  for (let row = 0.5; row < rowCount; row++) {
    const down = row / rowCount;
    const startX = origin.x + (bottomLeft.x - origin.x) * down;
    const startY = origin.y + (bottomLeft.y - origin.y) * down;
    const rowOffset = Math.floor(down * height) * width;
    for (let column = 0.5; column < columnCount; column++) {
      const along = column / columnCount;
      sums[rowOffset + Math.floor(along * width)]! += samplePixel(
        image,
        startX + (topRight.x - origin.x) * along,
        startY + (topRight.y - origin.y) * along,
      );
    }
  }
  return { width, height, data: stretchContrast(sums) };
}

/** Bilinear. A point outside the image takes the nearest edge's value. */
function samplePixel({ width, height, data }: GreyImage, pointX: number, pointY: number): number {
  const x = Math.min(width - 1, Math.max(0, pointX - 0.5));
  const y = Math.min(height - 1, Math.max(0, pointY - 0.5));
  const [column, row] = [x | 0, y | 0];
  const top = row * width + column;
  const bottom = row < height - 1 ? top + width : top;
  const step = column < width - 1 ? 1 : 0;
  const upper = data[top]! + (data[top + step]! - data[top]!) * (x - column);
  const lower = data[bottom]! + (data[bottom + step]! - data[bottom]!) * (x - column);
  return upper + (lower - upper) * (y - row);
}

/** Spreads the values over the full range, which restores faded print. */
function stretchContrast(values: Float32Array): Uint8Array {
  let [darkest, lightest] = [Infinity, 0];
  for (const value of values) {
    darkest = Math.min(darkest, value);
    lightest = Math.max(lightest, value);
  }
  const gain = 255 / Math.max(1, lightest - darkest);
  return new Uint8Array(values.map(value => (value - darkest) * gain));
}
