import type { Size, Quadrilateral } from '../geometry';

/** Four bytes per pixel, row by row. */
export interface RgbaImage extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

export interface JpegRequest {
  size: Size;
  /** From 0 to 1. */
  quality: number;
  /** The region that is stretched over the output; null for the whole image. */
  corners: Quadrilateral | null;
}

/** Pixels in memory, upright, over a white background and with no metadata. */
export interface DecodedImage extends Size {
  /** The whole image, scaled to `size`. */
  readPixels(size: Size): Promise<RgbaImage>;
  encodeJpeg(request: JpegRequest): Promise<Uint8Array>;
  releaseImage(): void;
}

export interface ImageProcessor {
  /** Applies the EXIF orientation. Resolves to null when `bytes` cannot be decoded. */
  decodeImage(bytes: Uint8Array): Promise<DecodedImage | null>;
}
