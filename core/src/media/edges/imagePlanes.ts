import type { RgbaImage } from '../../adapters/ImageProcessor';
import type { PixelSize } from '../geometry';

/** One byte per pixel in each plane. */
export interface ImagePlanes extends PixelSize {
  /** The darkest channel, which is high only on white. */
  whiteness: Uint8Array;
  /** `whiteness` with print and other thin dark marks removed. */
  surface: Uint8Array;
  /** Blue minus red, around 128: it separates paper from an equally bright beige table. */
  tint: Uint8Array;
}

const CLOSING_RADIUS_PX = 2;

export function extractPlanes({ data, width, height }: RgbaImage): ImagePlanes {
  const whiteness = new Uint8Array(width * height);
  const tint = new Uint8Array(width * height);
  for (let index = 0; index < whiteness.length; index++) {
    const red = data[index * 4]!;
    const blue = data[index * 4 + 2]!;
    whiteness[index] = Math.min(red, data[index * 4 + 1]!, blue);
    tint[index] = Math.max(0, Math.min(255, 128 + blue - red));
  }
  // A morphological closing. Two passes dilate and transpose back; erosion dilates the negative.
  const dilate = (plane: Uint8Array): Uint8Array =>
    dilateAndTranspose(dilateAndTranspose(plane, width, height, 0), height, width, 0xff);
  return { width, height, whiteness, tint, surface: dilate(dilate(whiteness)) };
}

/** Takes the maximum along each row, then applies `xorMask`. */
function dilateAndTranspose(
  plane: Uint8Array,
  width: number,
  height: number,
  xorMask: number,
): Uint8Array {
  const output = new Uint8Array(plane.length);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    for (let x = 0; x < width; x++) {
      const lastIndex = rowStart + Math.min(width - 1, x + CLOSING_RADIUS_PX);
      let maxValue = 0;
      for (let index = rowStart + Math.max(0, x - CLOSING_RADIUS_PX); index <= lastIndex; index++) {
        maxValue = Math.max(maxValue, plane[index]!);
      }
      output[x * height + y] = maxValue ^ xorMask;
    }
  }
  return output;
}
