import type { ImageProcessor } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type { ImageCapturer } from '@stopfolio/mobile/src/adapters/ImageCapturer';

/** Every picker is cancelled. */
export function createFakeImageCapturer(): ImageCapturer {
  return {
    CameraView: () => null,
    pickImages: async () => [],
    pickPdfs: null,
    systemScanner: null,
  };
}

/** Every image decodes to a blank page. */
export function createFakeImageProcessor(): ImageProcessor {
  return {
    decodeImage: async bytes => ({
      width: 300,
      height: 400,
      readPixels: async size => ({
        ...size,
        data: new Uint8Array(size.width * size.height * 4).fill(255),
      }),
      encodeJpeg: async () => bytes,
      releaseImage: () => {},
    }),
  };
}
