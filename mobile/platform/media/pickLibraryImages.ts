import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { launchImageLibrary } from 'react-native-image-picker';
import { convertFileUrlToPath, openTemporaryFile } from './openTemporaryFile';

export async function pickLibraryImages(allowsMultiple: boolean): Promise<IncomingFile[]> {
  const {
    errorCode,
    errorMessage,
    assets = [],
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: allowsMultiple ? 0 : 1,
    // These make the picker convert HEIF, which Skia cannot decode, and leave room for a crop.
    assetRepresentationMode: 'compatible',
    quality: 0.9,
    maxWidth: 4096,
    maxHeight: 8192,
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode (${errorCode}): ${errorMessage}`);
  }
  return Promise.all(
    assets.flatMap(({ uri, fileName }) =>
      uri ? [openTemporaryFile(convertFileUrlToPath(uri), fileName)] : [],
    ),
  );
}
