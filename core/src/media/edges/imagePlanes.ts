import type { RgbaImage } from '../../foundation/adapters/ImageProcessor';
import type { Size } from '../../foundation/geometry';

/** One byte per pixel in each plane. */
export interface ImagePlanes extends Size {
  /** The darkest channel, which is high only on white. */
  whiteness: Uint8Array;
  /** `whiteness` with print and other thin dark marks removed. */
  surface: Uint8Array;
  /** Blue minus red, around 128: it separates paper from an equally bright beige table. */
  tint: Uint8Array;
}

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
  const dilatePlane = (plane: Uint8Array): Uint8Array =>
    dilateAndTranspose(dilateAndTranspose(plane, width, height, 0), height, width, 0xff);
  return { width, height, whiteness, tint, surface: dilatePlane(dilatePlane(whiteness)) };
}

/** Takes the maximum of five pixels along each row, then applies `xorMask`. */
function dilateAndTranspose(
  plane: Uint8Array,
  width: number,
  height: number,
  xorMask: number,
): Uint8Array {
  const output = new Uint8Array(plane.length);
  for (let y = 0; y < height; y++) {
    // Plain comparisons on a sliding window: Hermes interprets, and a call per pixel is slow.
    const rowStart = y * width;
    let first = 0;
    let second = 0;
    let third = 0;
    let fourth = 0;
    for (let x = -2; x < width; x++) {
      const fifth = x + 2 < width ? plane[rowStart + x + 2]! : 0;
      const leftMax = first > second ? first : second;
      const rightMax = fourth > fifth ? fourth : fifth;
      const outerMax = leftMax > rightMax ? leftMax : rightMax;
      if (x >= 0) {
        output[x * height + y] = (outerMax > third ? outerMax : third) ^ xorMask;
      }
      first = second;
      second = third;
      third = fourth;
      fourth = fifth;
    }
  }
  return output;
}
