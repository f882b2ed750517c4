import {
  KEY_BYTE_COUNT,
  NONCE_BYTE_COUNT,
  type Cipher,
} from '@stopfolio/core/foundation/adapters/Cipher';
import { concatenateBytes } from '@stopfolio/core/foundation/concatenateBytes';
import { fromByteArray, toByteArray } from 'base64-js';
import { wrap, type Remote } from 'comlink';
import type { StretchWorkerApi } from './stretch.worker';

type Bytes = Uint8Array<ArrayBuffer>;

const { subtle } = crypto;
const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const browserCipher: Cipher = {
  generateBytes: async byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  hashText: async text => new Uint8Array(await subtle.digest('SHA-256', encoder.encode(text))),
  runArgon2id: (...parameters) => runInWorker(worker => worker.runArgon2id(...parameters)),
  runScrypt: (...parameters) => runInWorker(worker => worker.runScrypt(...parameters)),
  deriveKey: async (key, context) =>
    new Uint8Array(
      await subtle.deriveBits(
        buildHkdfParameters(context),
        await importKey(key),
        8 * KEY_BYTE_COUNT,
      ),
    ),
  encryptBytes: async (key, context, bytes) => encryptBytes(await importKey(key), context, bytes),
  decryptBytes: async (key, context, bytes) => decryptBytes(await importKey(key), context, bytes),
  async encryptTexts(key, items) {
    const baseKey = await importKey(key);
    return Promise.all(
      items.map(({ context, text }) =>
        encryptBytes(baseKey, context, encoder.encode(text)).then(fromByteArray),
      ),
    );
  },
  async decryptTexts(key, items) {
    const baseKey = await importKey(key);
    return Promise.all(
      items.map(async ({ context, text }) => {
        const bytes =
          text.length % 4 ? null : await decryptBytes(baseKey, context, toByteArray(text));
        return bytes && decoder.decode(bytes);
      }),
    );
  },
};

/** Ending the worker returns the 64 MiB that WebAssembly would keep. */
function runInWorker(
  stretchSecret: (worker: Remote<StretchWorkerApi>) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const worker = new Worker(new URL('./stretch.worker.ts', import.meta.url), { type: 'module' });
  return new Promise<Uint8Array>((resolve, reject) => {
    worker.onerror = event => reject(new Error(`the stretch worker failed: ${event.message}`));
    stretchSecret(wrap(worker)).then(resolve, reject);
  }).finally(() => worker.terminate());
}

function importKey(key: Uint8Array): Promise<CryptoKey> {
  return subtle.importKey('raw', key as Bytes, 'HKDF', false, ['deriveKey', 'deriveBits']);
}

function buildHkdfParameters(context: string): HkdfParams {
  return { name: 'HKDF', hash: 'SHA-256', salt: new Uint8Array(), info: encoder.encode(context) };
}

function deriveAesKey(baseKey: CryptoKey, context: string, usage: KeyUsage): Promise<CryptoKey> {
  const algorithm = { name: 'AES-GCM', length: 8 * KEY_BYTE_COUNT };
  return subtle.deriveKey(buildHkdfParameters(context), baseKey, algorithm, false, [usage]);
}

async function encryptBytes(
  baseKey: CryptoKey,
  context: string,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const key = await deriveAesKey(baseKey, context, 'encrypt');
  const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes as Bytes);
  return concatenateBytes([iv, new Uint8Array(ciphertext)]);
}

async function decryptBytes(
  baseKey: CryptoKey,
  context: string,
  bytes: Uint8Array,
): Promise<Uint8Array | null> {
  const iv = bytes.slice(0, NONCE_BYTE_COUNT);
  const key = await deriveAesKey(baseKey, context, 'decrypt');
  return subtle
    .decrypt({ name: 'AES-GCM', iv }, key, bytes.subarray(NONCE_BYTE_COUNT) as Bytes)
    .then(
      plaintext => new Uint8Array(plaintext),
      () => null,
    );
}
