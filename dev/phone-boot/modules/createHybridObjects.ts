import crypto from 'node:crypto';
import { promisify } from 'node:util';
import { nodeCipher } from '../../fakes/nodeCipher';
import {
  addInertMethods,
  createArrayBuffer,
  type NativeHost,
  type NativeValue,
} from '../NativeHost';

type HybridFactories = Record<string, () => object>;

/** Nitro's hybrid objects: those of react-native-quick-crypto on Node's OpenSSL, and a denied camera. */
export function createHybridObjects(host: NativeHost): HybridFactories {
  const toResult = (bytes: Uint8Array): ArrayBuffer => createArrayBuffer(host, bytes);
  const toBuffer = (data: NativeValue): Buffer => Buffer.from(data);

  function createCipher({ isCipher, cipherType, cipherKey, iv }: NativeValue): object {
    const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
    const stream: NativeValue = create(cipherType, toBuffer(cipherKey), toBuffer(iv));
    return {
      update: (data: ArrayBuffer) => toResult(stream.update(toBuffer(data))),
      final: () => toResult(stream.final()),
      getAuthTag: () => toResult(stream.getAuthTag()),
      setAuthTag: (tag: ArrayBuffer) => Boolean(stream.setAuthTag(toBuffer(tag))),
    };
  }

  return {
    Utils: () => ({
      stringToBuffer: (text: string, encoding: BufferEncoding) =>
        toResult(Buffer.from(text, encoding)),
      bufferToString: (data: ArrayBuffer, ...range: NativeValue[]) =>
        toBuffer(data).toString(...range),
    }),
    Random: () => ({
      randomFillSync: (data: ArrayBuffer, offset: number, size: number) =>
        crypto.randomFillSync(toBuffer(data), offset, size).buffer,
    }),
    Hash() {
      let hash: crypto.Hash;
      return {
        createHash: (algorithm: string) => (hash = crypto.createHash(algorithm)),
        update: (data: NativeValue) => hash.update(toBuffer(data)),
        digest: () => toResult(hash.digest()),
      };
    },
    Hkdf: () => ({
      deriveKeySync: (...[digest, key, salt, info, length]: NativeValue[]) =>
        toResult(
          toBuffer(crypto.hkdfSync(digest, toBuffer(key), toBuffer(salt), toBuffer(info), length)),
        ),
    }),
    Argon2: () => ({
      hash: async (...[, message, salt, laneCount, , memoryKibibytes, passCount]: NativeValue[]) =>
        toResult(
          await nodeCipher.runArgon2id(toBuffer(message).toString(), toBuffer(salt), {
            laneCount,
            memoryKibibytes,
            passCount,
          }),
        ),
    }),
    Scrypt: () => ({
      deriveKey: async (...[secret, salt, N, r, p, maxmem, length]: NativeValue[]) =>
        toResult(
          await (promisify(crypto.scrypt) as NativeValue)(
            toBuffer(secret),
            toBuffer(salt),
            length,
            { N, r, p, maxmem },
          ),
        ),
    }),
    Cipher: () => ({ getCipherInfo: (name: string) => crypto.getCipherInfo(name) }),
    CipherFactory: () => ({ createCipher }),
    CameraFactory: () =>
      addInertMethods(
        { cameraPermissionStatus: 'denied', requestCameraPermission: async () => false },
        () => new Promise(() => {}),
      ),
  };
}
