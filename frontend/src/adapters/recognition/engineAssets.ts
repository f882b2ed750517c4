import runtimeBinaryUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import detectionModelUrl from 'virtual:recognition/detection-model?url';
import readingModelUrl from 'virtual:recognition/reading-model?url';

/** These files are too large for the service worker to precache before the app works offline. */
const ASSET_URLS = {
  runtime: runtimeBinaryUrl,
  detectionModel: detectionModelUrl,
  readingModel: readingModelUrl,
};
const CACHE_NAME = 'recognition';

/** Downloads the missing files from the app's own origin and removes those of earlier releases. */
export async function cacheEngineAssets(): Promise<void> {
  await navigator.locks.request(CACHE_NAME, async () => {
    const cache = await caches.open(CACHE_NAME);
    const urls = Object.values(ASSET_URLS).map(url => new URL(url, location.href).href);
    const cachedUrls = (await cache.keys()).map(request => request.url);
    await Promise.all(urls.filter(url => !cachedUrls.includes(url)).map(url => cache.add(url)));
    await Promise.all(cachedUrls.filter(url => !urls.includes(url)).map(url => cache.delete(url)));
  });
}

export async function readEngineAsset(name: keyof typeof ASSET_URLS): Promise<ArrayBuffer> {
  const response = await caches.match(ASSET_URLS[name], {
    cacheName: CACHE_NAME,
    ignoreVary: true,
  });
  if (!response) {
    throw new Error(`Recognition asset (${name}) is not cached`);
  }
  return response.arrayBuffer();
}
