import { createEventBuffer } from '@stopfolio/core/foundation/async/createEventBuffer';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { wrapBytes } from '@stopfolio/core/media/wrapBytes';
import { strToU8 } from 'fflate';
import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { PlatformAdapters } from '../../src/adapters/PlatformAdapters';
import { convertFileUrlToPath, createTemporaryPath, openTemporaryFile } from './openTemporaryFile';

/** Native code reports a share as a URL of this scheme, with `uri` or `text` parameters. */
const SHARE_SCHEME = 'share';

const urls = createEventBuffer<string | null | undefined>();

/** Call it at each mount of the app: on Android, Back ends the activity but not the runtime. */
export function reportLaunchUrl(): void {
  void Linking.getInitialURL().then(urls.emitEvent);
}

/** Reports the files that other apps open in this one or share to it, at cold and at warm start. */
export function observeOpenedFiles(): PlatformAdapters['subscribeToIncomingFiles'] {
  Linking.addEventListener('url', ({ url }) => urls.emitEvent(url));
  return ({ onFiles, onError }) =>
    urls.setListener(url => {
      const files = copyFiles(url ?? '').map(file => file.catch(onError));
      void Promise.all(files).then(results => {
        const copiedFiles = results.filter(file => file !== undefined);
        return copiedFiles.length > 0 && onFiles(copiedFiles, 'system');
      });
    });
}

function copyFiles(url: string): Promise<IncomingFile>[] {
  if (!url.startsWith(`${SHARE_SCHEME}:`)) {
    return /^(file|content):\/\//.test(url) ? [copyOpenedFile(url)] : [];
  }
  // On Android, another app's `file:` URI could name this app's private files.
  const allowedScheme = Platform.OS === 'android' ? 'content://' : 'file://';
  return [...url.matchAll(/[?&](uri|text)=([^&]*)/g)].map(async ([, name, encodedValue = '']) => {
    const value = decodeURIComponent(encodedValue);
    if (name === 'text') {
      return wrapBytes('', strToU8(value));
    }
    if (!value.startsWith(allowedScheme)) {
      throw new Error(`a shared uri must begin with ${allowedScheme}`);
    }
    return copyOpenedFile(value);
  });
}

/** A `content://` URL has no size and cannot be read in ranges until it has been copied. */
async function copyOpenedFile(url: string): Promise<IncomingFile> {
  const source = url.startsWith('file:') ? convertFileUrlToPath(url) : url;
  const path = createTemporaryPath();
  // iOS leaves its own copy in an Inbox, where it would stay and be backed up.
  if (/^\/.*\/(Documents|AppGroup\/[^/]+)\/Inbox\//.test(source)) {
    await RNFS.moveFile(source, path);
  } else {
    await RNFS.copyFile(source, path);
  }
  const [fileName] = /[^/:]+\.\w+$/.exec(decodeURIComponent(url)) ?? [];
  return openTemporaryFile(path, fileName);
}
