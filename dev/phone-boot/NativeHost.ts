import type { PhonePlatform } from '../phone-bundles/bundlePaths';

/* eslint-disable @typescript-eslint/no-explicit-any -- Native calls have no static types. */

export type NativeValue = any;
export type NativeModules = Record<string, Record<string, NativeValue> | null>;

/** What a stand-in can reach of one run of the app's process. */
export interface NativeHost {
  platform: PhonePlatform;
  /** The bundle's global object. */
  globals: Record<string, NativeValue>;
  /** Sends an event through `RCTDeviceEventEmitter`. */
  emitEvent(name: string, payload: unknown): void;
  /** Aborted when the process ends. */
  signal: AbortSignal;
}

/** Every method that `members` lacks does nothing. For modules that only draw, play or animate. */
export function addInertMethods<Members extends object>(
  members: Members,
  result?: () => unknown,
): Members {
  return new Proxy(members, {
    get: (target, name) =>
      name in target || name === 'then' || typeof name === 'symbol'
        ? Reflect.get(target, name)
        : () => result?.(),
  });
}

/** Old modules are read by property, and new ones through `getConstants`. */
export function exposeConstants(constants: object, methods: object = {}): object {
  return addInertMethods({ ...constants, getConstants: () => constants, ...methods });
}

/** Copies `bytes` to an `ArrayBuffer` that passes the bundle's `instanceof`. */
export function createArrayBuffer({ globals }: NativeHost, bytes: Uint8Array): ArrayBuffer {
  return new globals.Uint8Array(bytes).buffer;
}
