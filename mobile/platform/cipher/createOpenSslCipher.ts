import {
  KEY_BYTE_COUNT,
  NONCE_BYTE_COUNT,
  TAG_BYTE_COUNT,
  type Cipher,
  type ScryptCost,
} from '@stopfolio/core/foundation/adapters/Cipher';
import { concatenateBytes } from '@stopfolio/core/foundation/concatenateBytes';

const ALGORITHM = 'aes-256-gcm';
const NO_SALT = new Uint8Array();

type KeyCallback = (error: Error | null, key?: Uint8Array) => void;

interface Argon2Parameters {
  message: string;
  nonce: Uint8Array;
  parallelism: number;
  tagLength: number;
  memory: number;
  passes: number;
}

interface CipherStream {
  update(bytes: Uint8Array): Uint8Array;
  /** Returns no bytes in GCM, and throws when the tag does not match. */
  final(): unknown;
}

/** The part of Node's `crypto` that react-native-quick-crypto implements, with its text encoders. */
export interface OpenSslBinding {
  randomBytes(byteCount: number): Uint8Array;
  createHash(algorithm: string): { update(text: string): { digest(): Uint8Array } };
  hkdfSync(
    digest: string,
    key: Uint8Array,
    salt: Uint8Array,
    info: string,
    byteCount: number,
  ): ArrayBuffer | Uint8Array;
  argon2(algorithm: string, parameters: Argon2Parameters, callback: KeyCallback): void;
  scrypt(
    secret: string,
    salt: string,
    byteCount: number,
    options: ScryptCost & { maxmem: number },
    callback: KeyCallback,
  ): void;
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): CipherStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): CipherStream & { setAuthTag(tag: Uint8Array): unknown };
  parseBytes(text: string, encoding: 'utf8' | 'base64'): Uint8Array;
  formatBytes(bytes: Uint8Array, encoding: 'utf8' | 'base64'): string;
}

export function createOpenSslCipher(binding: OpenSslBinding): Cipher {
  const deriveKey = (key: Uint8Array, context: string): Uint8Array =>
    new Uint8Array(binding.hkdfSync('sha256', key, NO_SALT, context, KEY_BYTE_COUNT));

  function encryptBytes(key: Uint8Array, context: string, bytes: Uint8Array): Uint8Array {
    const nonce = binding.randomBytes(NONCE_BYTE_COUNT);
    const stream = binding.createCipheriv(ALGORITHM, deriveKey(key, context), nonce);
    const ciphertext = stream.update(bytes);
    stream.final();
    return concatenateBytes([nonce, ciphertext, stream.getAuthTag()]);
  }

  function decryptBytes(key: Uint8Array, context: string, bytes: Uint8Array): Uint8Array | null {
    const tagOffset = bytes.length - TAG_BYTE_COUNT;
    if (tagOffset < NONCE_BYTE_COUNT) {
      return null;
    }
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const stream = binding.createDecipheriv(ALGORITHM, deriveKey(key, context), nonce);
    stream.setAuthTag(bytes.subarray(tagOffset));
    const plaintext = stream.update(bytes.subarray(NONCE_BYTE_COUNT, tagOffset));
    try {
      stream.final();
    } catch {
      return null;
    }
    return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
  }

  function parseBase64(text: string): Uint8Array {
    try {
      return binding.parseBytes(text, 'base64');
    } catch {
      return new Uint8Array();
    }
  }

  return {
    generateBytes: async byteCount => new Uint8Array(binding.randomBytes(byteCount)),
    hashText: async text => new Uint8Array(binding.createHash('sha256').update(text).digest()),
    // The callback forms run off the JavaScript thread.
    runArgon2id: (message, nonce, { memoryKibibytes, passCount, laneCount }) =>
      awaitKey(callback =>
        binding.argon2(
          'argon2id',
          {
            message,
            nonce,
            memory: memoryKibibytes,
            passes: passCount,
            parallelism: laneCount,
            tagLength: KEY_BYTE_COUNT,
          },
          callback,
        ),
      ),
    runScrypt: (secret, salt, cost) =>
      awaitKey(callback =>
        binding.scrypt(
          secret,
          salt,
          KEY_BYTE_COUNT,
          { ...cost, maxmem: 256 * cost.N * cost.r },
          callback,
        ),
      ),
    deriveKey: async (key, context) => deriveKey(key, context),
    encryptBytes: async (key, context, bytes) => encryptBytes(key, context, bytes),
    decryptBytes: async (key, context, bytes) => decryptBytes(key, context, bytes),
    encryptTexts: async (key, items) =>
      items.map(({ context, text }) =>
        binding.formatBytes(encryptBytes(key, context, binding.parseBytes(text, 'utf8')), 'base64'),
      ),
    decryptTexts: async (key, items) =>
      items.map(({ context, text }) => {
        const bytes = decryptBytes(key, context, parseBase64(text));
        return bytes && binding.formatBytes(bytes, 'utf8');
      }),
  };
}

function awaitKey(startDerivation: (callback: KeyCallback) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) =>
    startDerivation((error, key) => (error || !key ? reject(error) : resolve(new Uint8Array(key)))),
  );
}
