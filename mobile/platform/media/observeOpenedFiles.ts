import { createEventBuffer } from '@stopfolio/core/foundation/async/createEventBuffer';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { Linking } from 'react-native';
import RNFS from 'react-native-fs';
import type { PlatformAdapters } from '../../src/adapters/PlatformAdapters';
import { convertFileUrlToPath, createTemporaryPath, openTemporaryFile } from './openTemporaryFile';

/** Reports the files that other apps open in this one, at cold and at warm start. */
export function observeOpenedFiles(): PlatformAdapters['subscribeToIncomingFiles'] {
  const urls = createEventBuffer<string | null | undefined>();
  void Linking.getInitialURL().then(urls.emitEvent);
  Linking.addEventListener('url', ({ url }) => urls.emitEvent(url));
  return ({ onFiles, onError }) =>
    urls.setListener(url => {
      if (url && /^(file|content):\/\//.test(url)) {
        copyOpenedFile(url).then(file => onFiles([file], 'system'), onError);
      }
    });
}

/** A `content://` URL has no size and cannot be read in ranges until it has been copied. */
async function copyOpenedFile(url: string): Promise<IncomingFile> {
  const source = url.startsWith('file:') ? convertFileUrlToPath(url) : url;
  const path = createTemporaryPath();
  // iOS leaves its own copy in the app's Inbox, where it would stay and be backed up.
  if (source.includes('/Documents/Inbox/')) {
    await RNFS.moveFile(source, path);
  } else {
    await RNFS.copyFile(source, path);
  }
  const [fileName] = /[^/:]+\.\w+$/.exec(decodeURIComponent(url)) ?? [];
  return openTemporaryFile(path, fileName);
}
