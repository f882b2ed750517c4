import { createContext, runInContext, type Context } from 'node:vm';
import type { PhonePlatform } from '../phone-bundles/bundlePaths';
import type { NativeValue } from './NativeHost';

const MISSING_APIS = [
  ...['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'console'].map(
    name => `globalThis.${name}`,
  ),
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(name => `Intl.${name}`),
  'Intl.NumberFormat.prototype.formatToParts',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Array.prototype.toSorted',
];

/** A V8 context with the globals of Hermes and no others. Its timers end with `signal`. */
export function createHermesContext(platform: PhonePlatform, signal: AbortSignal): Context {
  const context = createContext();
  const globals = runInContext('globalThis', context);
  runInContext(MISSING_APIS.map(path => `delete ${path};`).join(''), context);
  if (platform === 'android') {
    // Hermes on Android drops the default calendar's name, and a locale's hour cycle in a style.
    globals.Intl.DateTimeFormat = new Proxy(globals.Intl.DateTimeFormat, {
      construct: (DateTimeFormat, [locale, { calendar, ...options } = {}]) =>
        new DateTimeFormat(options.timeStyle ? locale.replace(/-u-.*/, '') : locale, {
          ...options,
          calendar:
            calendar === 'iso8601' && options.localeMatcher === 'lookup' ? 'gregory' : undefined,
        }),
    });
  }
  Object.assign(globals, createTimers(signal), {
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: () => {} },
    atob,
    btoa,
    TextEncoder: class {
      encode = (text = ''): Uint8Array => new globals.Uint8Array(Buffer.from(text));
    },
  });
  return context;
}

function createTimers(signal: AbortSignal): object {
  const timerIds: number[] = [];
  signal.addEventListener('abort', () => timerIds.forEach(id => clearTimeout(id)));
  const wrapTimer =
    (startTimer: typeof setTimeout) =>
    (callback: NativeValue, delayMs = 0, ...parameters: unknown[]): number => {
      const id = signal.aborted ? 0 : Number(startTimer(() => callback(...parameters), delayMs));
      timerIds.push(id);
      return id;
    };
  return {
    setTimeout: wrapTimer(setTimeout),
    setInterval: wrapTimer(setInterval as typeof setTimeout),
    requestAnimationFrame: (callback: (timeMs: number) => void) =>
      wrapTimer(setTimeout)(() => callback(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}
