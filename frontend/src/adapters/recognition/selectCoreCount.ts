import type { BrowserKind } from '@stopfolio/mobile/src/adapters/PlatformAdapters';

/** Each reader holds its own copy of the model. */
const MAX_PARALLELISM = 4;

/** WebKit takes so long to compile the runtime, once for each worker, that several never finish. */
export function selectCoreCount(browser: BrowserKind, hardwareConcurrency: number): number {
  const isWebKit = browser === 'safari' || browser === 'mobileSafari';
  return isWebKit ? 1 : Math.min(MAX_PARALLELISM, hardwareConcurrency);
}
