import {
  MissingModelError,
  type DownloadPolicy,
} from '@stopfolio/core/foundation/adapters/TextRecognizer';
import runtimeBinaryUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import ara from 'virtual:recognition/ara.traineddata?url';
import detectionModelUrl from 'virtual:recognition/detection.onnx?url';
import ell from 'virtual:recognition/ell.traineddata?url';
import heb from 'virtual:recognition/heb.traineddata?url';
import hin from 'virtual:recognition/hin.traineddata?url';
import jpn from 'virtual:recognition/jpn.traineddata?url';
import kor from 'virtual:recognition/kor.traineddata?url';
import readingModelUrl from 'virtual:recognition/reading.onnx?url';
import scriptRuntimeUrl from 'virtual:recognition/script-runtime?url';
import tha from 'virtual:recognition/tha.traineddata?url';
import ukr from 'virtual:recognition/ukr.traineddata?url';
import vie from 'virtual:recognition/vie.traineddata?url';
import type { Language } from './scripts/scriptModels';

/** These files are too large for the service worker to precache before the app works offline. */
const ASSET_URLS = {
  runtime: runtimeBinaryUrl,
  detectionModel: detectionModelUrl,
  readingModel: readingModelUrl,
  scriptRuntime: scriptRuntimeUrl,
  ...{ ara, ell, heb, hin, jpn, kor, tha, ukr, vie },
};
const CACHE_NAME = 'recognition';

type AssetName = keyof typeof ASSET_URLS;

const resolveUrl = (url: string): string => new URL(url, location.href).href;

/** Downloads the missing files from the app's own origin and removes those of earlier releases. */
export async function cacheEngineAssets(
  languages: Language[],
  policy: DownloadPolicy | undefined,
): Promise<void> {
  const names: AssetName[] = ['runtime', 'detectionModel', 'readingModel'];
  if (languages.length > 0) {
    names.push('scriptRuntime', ...new Set(languages));
  }
  await navigator.locks.request(CACHE_NAME, async () => {
    const cache = await caches.open(CACHE_NAME);
    const currentUrls = Object.values(ASSET_URLS).map(resolveUrl);
    const cachedUrls = (await cache.keys()).map(request => request.url);
    const missingUrls = names
      .map(name => resolveUrl(ASSET_URLS[name]))
      .filter(url => !cachedUrls.includes(url));
    for (const url of missingUrls) {
      if (!policy?.isAllowed()) {
        throw new MissingModelError(`the download of url (${url}) is switched off`);
      }
      await cache.add(url).catch((error: Error) => {
        throw error instanceof TypeError ? new MissingModelError(error.message) : error;
      });
      const file = await (await cache.match(url))?.blob();
      policy.recordDownload({ sentByteCount: url.length, receivedByteCount: file?.size ?? 0 });
    }
    await Promise.all(
      cachedUrls.filter(url => !currentUrls.includes(url)).map(url => cache.delete(url)),
    );
  });
}

/** Resolves to undefined when the file is not cached. */
export async function findEngineAsset(name: AssetName): Promise<ArrayBuffer | undefined> {
  const options = { cacheName: CACHE_NAME, ignoreVary: true };
  return (await caches.match(ASSET_URLS[name], options))?.arrayBuffer();
}

export async function readEngineAsset(name: AssetName): Promise<ArrayBuffer> {
  const asset = await findEngineAsset(name);
  if (!asset) {
    throw new Error(`Recognition asset (${name}) is not cached`);
  }
  return asset;
}
