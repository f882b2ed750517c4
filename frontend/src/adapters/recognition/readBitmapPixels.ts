import type { RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type { Rectangle, Size } from '@stopfolio/core/foundation/geometry';

/** `region` of `bitmap`, scaled to `size`, over a white background. */
export function readBitmapPixels(
  bitmap: ImageBitmap,
  region: Rectangle,
  { width, height }: Size,
): RgbaImage {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`No 2D context for a canvas of ${width} x ${height} pixels`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, region.x, region.y, region.width, region.height, 0, 0, width, height);
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}
