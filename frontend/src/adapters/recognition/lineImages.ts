import { getDistance } from '@stopfolio/core/foundation/geometry';
import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';

/** The recognition model's fixed input height. */
export const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 24;
const MAX_LINE_WIDTH = 1600;

/** One straightened text line: `LINE_HEIGHT` rows of grey values. */
export type LineImage = Uint8Array;

export function createWhiteCanvas(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`No 2D context for a canvas of ${width} x ${height} pixels`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  return context;
}

/** `widthScale` below 1 condenses the line, which shortens recognition in proportion. */
export function cropLine(bitmap: ImageBitmap, corners: TextCorners, widthScale: number): LineImage {
  const [topLeft, topRight, , bottomLeft] = corners;
  const sourceWidth = getDistance(topLeft, topRight) || 1;
  const sourceHeight = getDistance(topLeft, bottomLeft) || 1;
  const scaledWidth = Math.ceil(((sourceWidth / sourceHeight) * LINE_HEIGHT * widthScale) / 8) * 8;
  const width = Math.min(MAX_LINE_WIDTH, Math.max(MIN_LINE_WIDTH, scaledWidth));
  const context = createWhiteCanvas(width, LINE_HEIGHT);
  context.scale(width / sourceWidth, LINE_HEIGHT / sourceHeight);
  context.rotate(-Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x));
  context.drawImage(bitmap, -topLeft.x, -topLeft.y);
  return stretchContrast(context.getImageData(0, 0, width, LINE_HEIGHT).data);
}

/** Converts to grey and spreads the values over the full range, which restores faded print. */
function stretchContrast(rgbaPixels: Uint8ClampedArray): LineImage {
  const pixels = new Uint8Array(rgbaPixels.length / 4);
  let [darkest, lightest] = [255, 0];
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * 4;
    const grey = (rgbaPixels[offset]! + 2 * rgbaPixels[offset + 1]! + rgbaPixels[offset + 2]!) >> 2;
    pixels[index] = grey;
    darkest = Math.min(darkest, grey);
    lightest = Math.max(lightest, grey);
  }
  const gain = 255 / Math.max(1, lightest - darkest);
  return pixels.map(grey => (grey - darkest) * gain);
}
