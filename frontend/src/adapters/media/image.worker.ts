import type { JpegRequest, RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import {
  scaleCorners,
  scaleSize,
  type Size,
  type Quadrilateral,
} from '@stopfolio/core/foundation/geometry';
import { calculateCropSize, calculateHomography } from '@stopfolio/core/media/perspective';
import { expose, transfer } from 'comlink';
import { warpPixels } from './warpPixels';

const bitmaps = new Map<string, ImageBitmap>();

function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  return new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!;
}

function drawScaled(bitmap: ImageBitmap, size: Size): OffscreenCanvasRenderingContext2D {
  const context = createContext(size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  // Bilinear sampling skips source pixels below half size; `medium` adds mipmaps.
  context.imageSmoothingQuality = size.width * 2 < bitmap.width ? 'medium' : 'low';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  return context;
}

/** A canvas has only affine transforms, so the perspective is resampled by `warpPixels`. */
function drawRegion(
  bitmap: ImageBitmap,
  size: Size,
  corners: Quadrilateral,
): OffscreenCanvasRenderingContext2D {
  const scale = size.width / calculateCropSize(corners, bitmap).width;
  const sourceSize = scaleSize(bitmap, scale > 0.5 ? 1 : scale * 1.5);
  const source = drawScaled(bitmap, sourceSize).getImageData(
    0,
    0,
    sourceSize.width,
    sourceSize.height,
  );
  const pixels = warpPixels(
    source,
    calculateHomography(scaleCorners(corners, sourceSize), size),
    size,
  );
  const context = createContext(size);
  context.putImageData(new ImageData(pixels, size.width), 0, 0);
  return context;
}

const api = {
  async decodeImage(imageId: string, bytes: Uint8Array<ArrayBuffer>): Promise<Size | null> {
    const bitmap = await createImageBitmap(new Blob([bytes])).catch(() => null);
    if (!bitmap) {
      return null;
    }
    bitmaps.set(imageId, bitmap);
    return { width: bitmap.width, height: bitmap.height };
  },

  readPixels(imageId: string, size: Size): RgbaImage {
    const { data } = drawScaled(bitmaps.get(imageId)!, size).getImageData(
      0,
      0,
      size.width,
      size.height,
    );
    return transfer({ ...size, data }, [data.buffer]);
  },

  async encodeJpeg(imageId: string, { size, corners, quality }: JpegRequest): Promise<Uint8Array> {
    const bitmap = bitmaps.get(imageId)!;
    const { canvas } = corners ? drawRegion(bitmap, size, corners) : drawScaled(bitmap, size);
    const buffer = await (
      await canvas.convertToBlob({ type: 'image/jpeg', quality })
    ).arrayBuffer();
    return transfer(new Uint8Array(buffer), [buffer]);
  },

  releaseImage(imageId: string): void {
    bitmaps.get(imageId)?.close();
    bitmaps.delete(imageId);
  },
};

export type ImageWorkerApi = typeof api;

expose(api);
