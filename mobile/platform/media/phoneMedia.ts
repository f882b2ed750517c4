// Skia and the camera start native code when imported, so each library loads on first use.
import type { ImageProcessor } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import { Platform } from 'react-native';
import type { ImageCapturer } from '../../src/adapters/ImageCapturer';
import { createLazyComponent } from '../../src/components/LazyComponent';

export function createPhoneImageCapturer(): ImageCapturer {
  return {
    CameraView: createLazyComponent(
      async () => (await import('./PhoneCameraView')).PhoneCameraView,
    ),
    pickImages: async ({ allowsMultiple }) =>
      (await import('./pickLibraryImages')).pickLibraryImages(allowsMultiple),
    pickPdfs: null,
    systemScanner: {
      needsConsent: Platform.OS === 'android',
      scanPages: async () => (await import('./scanWithSystemScanner')).scanWithSystemScanner(),
    },
  };
}

export const phoneImageProcessor: ImageProcessor = {
  decodeImage: async bytes => (await import('./decodeWithSkia')).decodeWithSkia(bytes),
};

export const LazyPdfViewer = createLazyComponent(
  async () => (await import('./PhonePdfViewer')).PhonePdfViewer,
);
