import { MediaError } from '@stopfolio/core/media/MediaError';
import RNFS from 'react-native-fs';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { launchImageLibrary } from 'react-native-image-picker';
import { i18n } from '../../src/i18n/i18n';
import { deletePath } from '../base/createPhoneFileStore';
import { convertFileUrlToPath, openTemporaryFile } from './openTemporaryFile';

const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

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
  const paths = assets.map(({ uri = '' }) => convertFileUrlToPath(uri));
  await deleteExtraCopies(paths);
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode (${errorCode}): ${errorMessage}`);
  }
  return Promise.all(
    paths.map((path, index) =>
      openTemporaryFile(path, assets[index]?.fileName).catch(() => describeUnloadedPhoto(index)),
    ),
  );
}

/** On Android the library copies each photo once more than it reports, with all its metadata. */
async function deleteExtraCopies(keptPaths: string[]): Promise<void> {
  for (const { name, path } of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
    if (name.startsWith(PICKER_FILE_PREFIX) && !keptPaths.some(kept => kept.endsWith(name))) {
      await deletePath(path);
    }
  }
}

/** iOS reports a file that it never wrote for a photo that it cannot load, as from iCloud offline. */
function describeUnloadedPhoto(index: number): IncomingFile {
  return {
    name: i18n.t('media:pickedPhoto', { number: index + 1 }),
    byteCount: 1,
    readBytes: () =>
      Promise.reject(
        new MediaError('unloadedPhoto', `the picker wrote no file for index (${index})`),
      ),
    releaseFile: async () => {},
  };
}
