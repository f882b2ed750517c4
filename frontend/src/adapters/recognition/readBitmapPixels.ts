import type { RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import { getDistance, type Quadrilateral, type Size } from '@stopfolio/core/foundation/geometry';

/** A rectangle of `bitmap`, which can be tilted, scaled to `size` over a white background. */
export function readBitmapPixels(
  bitmap: ImageBitmap,
  [origin, topRight, , bottomLeft]: Quadrilateral,
  { width, height }: Size,
): RgbaImage {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`No 2D context for a canvas of ${width} x ${height} pixels`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.scale(width / getDistance(origin, topRight), height / getDistance(origin, bottomLeft));
  context.rotate(-Math.atan2(topRight.y - origin.y, topRight.x - origin.x));
  context.drawImage(bitmap, -origin.x, -origin.y);
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}
