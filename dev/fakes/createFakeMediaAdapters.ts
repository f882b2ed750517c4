import type { MediaAdapters } from '@stopfolio/mobile/src/adapters/MediaAdapters';

/** A device whose pickers are cancelled and whose images all decode to a blank page. */
export function createFakeMediaAdapters(): MediaAdapters {
  return {
    imageCapturer: {
      CameraView: () => null,
      pickImages: async () => [],
      pickPdfs: null,
      systemScanner: null,
    },
    imageProcessor: {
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
    },
    PdfViewer: () => null,
    subscribeToIncomingFiles: () => () => {},
    openSystemSettings: async () => {},
  };
}
