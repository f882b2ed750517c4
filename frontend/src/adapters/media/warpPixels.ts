import type { RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type { Size } from '@stopfolio/core/foundation/geometry';
import type { Matrix3 } from '@stopfolio/core/media/perspective';

const ALTERNATE_CHANNELS = 0x00ff00ff;

/** Interpolates packed pixels, two channels per multiplication. `weight` is from 0 to 256. */
function mixPixels(first: number, second: number, weight: number): number {
  const evenChannels =
    Math.imul(first & ALTERNATE_CHANNELS, 256 - weight) +
    Math.imul(second & ALTERNATE_CHANNELS, weight);
  const oddChannels =
    Math.imul((first >> 8) & ALTERNATE_CHANNELS, 256 - weight) +
    Math.imul((second >> 8) & ALTERNATE_CHANNELS, weight);
  return ((evenChannels >> 8) & ALTERNATE_CHANNELS) | (oddChannels & ~ALTERNATE_CHANNELS);
}

/** Bilinear resampling; `homography` maps output coordinates to those of `source`. */
export function warpPixels(
  source: RgbaImage,
  homography: Matrix3,
  { width, height }: Size,
): Uint8ClampedArray<ArrayBuffer> {
  const [scaleX, skewX, offsetX, skewY, scaleY, offsetY, perspectiveX, perspectiveY] = homography;
  const { width: sourceWidth, height: sourceHeight, data } = source;
  const sourcePixels = new Int32Array(data.buffer, data.byteOffset, sourceWidth * sourceHeight);
  const outputPixels = new Int32Array(width * height);
  let outputIndex = 0;
  for (let y = 0.5; y < height; y++) {
    for (let x = 0.5; x < width; x++) {
      // Source coordinates are fixed-point numbers with 8 fractional bits.
      const scale = 256 / (perspectiveX * x + perspectiveY * y + 1);
      const sourceX = Math.max(0, ((scaleX * x + skewX * y + offsetX) * scale - 128) | 0);
      const sourceY = Math.max(0, ((skewY * x + scaleY * y + offsetY) * scale - 128) | 0);
      const top = (sourceY >> 8) * sourceWidth + (sourceX >> 8);
      const bottom = sourceY >> 8 < sourceHeight - 1 ? top + sourceWidth : top;
      const step = sourceX >> 8 < sourceWidth - 1 ? 1 : 0;
      outputPixels[outputIndex++] = mixPixels(
        mixPixels(sourcePixels[top]!, sourcePixels[top + step]!, sourceX & 0xff),
        mixPixels(sourcePixels[bottom]!, sourcePixels[bottom + step]!, sourceX & 0xff),
        sourceY & 0xff,
      );
    }
  }
  return new Uint8ClampedArray(outputPixels.buffer);
}
