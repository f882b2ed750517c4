import {
  KEY_BYTE_COUNT,
  NONCE_BYTE_COUNT,
  TAG_BYTE_COUNT,
  type Cipher,
  type ScryptCost,
} from '@stopfolio/core/foundation/adapters/Cipher';

const ALGORITHM = 'aes-256-gcm';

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
  update(data: Uint8Array): Uint8Array;
  update(text: string, encoding: 'utf8'): Uint8Array;
  /** Returns no bytes in GCM, and throws when the tag does not match. */
  final(): unknown;
}

/** The part of Node's `crypto` that react-native-quick-crypto implements, with its text encoders. */
export interface OpenSslBinding {
  randomBytes(byteCount: number): Uint8Array;
  createHash(algorithm: string): { update(text: string): { digest(): Uint8Array } };
  /** HKDF-SHA-256 of `key` with no salt, as a function of its info. */
  createKeyDeriver(key: Uint8Array): (context: string) => Uint8Array;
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
  concatenateBytes(chunks: Uint8Array[]): Uint8Array;
  parseBase64(text: string): Uint8Array;
  formatBytes(bytes: Uint8Array, encoding: 'utf8' | 'base64'): string;
}

export function createOpenSslCipher(binding: OpenSslBinding): Cipher {
  function encryptData(key: Uint8Array, nonce: Uint8Array, data: Uint8Array | string): Uint8Array {
    const stream = binding.createCipheriv(ALGORITHM, key, nonce);
    const ciphertext = typeof data === 'string' ? stream.update(data, 'utf8') : stream.update(data);
    stream.final();
    return binding.concatenateBytes([nonce, ciphertext, stream.getAuthTag()]);
  }

  function decryptBytes(key: Uint8Array, bytes: Uint8Array): Uint8Array | null {
    const tagOffset = bytes.length - TAG_BYTE_COUNT;
    if (tagOffset < NONCE_BYTE_COUNT) {
      return null;
    }
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const stream = binding.createDecipheriv(ALGORITHM, key, nonce);
    stream.setAuthTag(bytes.subarray(tagOffset));
    const plaintext = stream.update(bytes.subarray(NONCE_BYTE_COUNT, tagOffset));
    try {
      stream.final();
    } catch {
      return null;
    }
    return plaintext;
  }

  function parseBase64(text: string): Uint8Array {
    try {
      return binding.parseBase64(text);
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
    deriveKey: async (key, context) => new Uint8Array(binding.createKeyDeriver(key)(context)),
    encryptBytes: async (key, context, bytes) =>
      encryptData(
        binding.createKeyDeriver(key)(context),
        binding.randomBytes(NONCE_BYTE_COUNT),
        bytes,
      ),
    async decryptBytes(key, context, bytes) {
      const plaintext = decryptBytes(binding.createKeyDeriver(key)(context), bytes);
      return plaintext && new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
    },
    async encryptTexts(key, items) {
      const deriveKey = binding.createKeyDeriver(key);
      const nonces = binding.randomBytes(items.length * NONCE_BYTE_COUNT);
      return items.map(({ context, text }, index) => {
        const nonce = nonces.subarray(index * NONCE_BYTE_COUNT, (index + 1) * NONCE_BYTE_COUNT);
        return binding.formatBytes(encryptData(deriveKey(context), nonce, text), 'base64');
      });
    },
    async decryptTexts(key, items) {
      const deriveKey = binding.createKeyDeriver(key);
      return items.map(({ context, text }) => {
        const bytes = decryptBytes(deriveKey(context), parseBase64(text));
        return bytes && binding.formatBytes(bytes, 'utf8');
      });
    },
  };
}

function awaitKey(startDerivation: (callback: KeyCallback) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) =>
    startDerivation((error, key) => (error || !key ? reject(error) : resolve(new Uint8Array(key)))),
  );
}
