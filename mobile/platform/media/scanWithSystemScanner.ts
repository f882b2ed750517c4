import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import DocumentScanner from 'react-native-document-scanner-plugin';
import RNFS from 'react-native-fs';
import { VisionCamera } from 'react-native-vision-camera';
import { convertFileUrlToPath, createTemporaryPath, openTemporaryFile } from './openTemporaryFile';

export async function scanWithSystemScanner(): Promise<IncomingFile[]> {
  if (!(await VisionCamera.requestCameraPermission())) {
    throw new Error(
      `cameraPermissionStatus (${VisionCamera.cameraPermissionStatus}) must be authorized`,
    );
  }
  const { scannedImages = [] } = await DocumentScanner.scanDocument({ croppedImageQuality: 95 });
  return Promise.all(
    scannedImages.map(async url => {
      // iOS writes scans to Documents, which is backed up.
      const path = createTemporaryPath();
      await RNFS.moveFile(convertFileUrlToPath(url), path);
      return openTemporaryFile(path);
    }),
  );
}
