import { Linking, Platform } from 'react-native';
import type { MediaAdapters } from '../../src/adapters/MediaAdapters';
import { createLazyComponent } from '../../src/components/LazyComponent';
import { observeOpenedFiles } from './observeOpenedFiles';

/** Skia and the camera start native code when imported, so each library loads on first use. */
export function createPhoneMediaAdapters(): MediaAdapters {
  return {
    imageCapturer: {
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
    },
    imageProcessor: {
      decodeImage: async bytes => (await import('./decodeWithSkia')).decodeWithSkia(bytes),
    },
    PdfViewer: createLazyComponent(async () => (await import('./PhonePdfViewer')).PhonePdfViewer),
    subscribeToIncomingFiles: observeOpenedFiles(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
