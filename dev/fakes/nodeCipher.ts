import type { Cipher } from '@stopfolio/core/foundation/adapters/Cipher';
import { createOpenSslCipher } from '@stopfolio/mobile/platform/cipher/createOpenSslCipher';
import { argon2id } from 'hash-wasm';
import { Buffer } from 'node:buffer';
import crypto from 'node:crypto';

/** The phone's cipher on Node's OpenSSL. Node 20 has no Argon2, so WebAssembly supplies it. */
export const nodeCipher = createOpenSslCipher({
  randomBytes: crypto.randomBytes,
  createHash: crypto.createHash,
  // RFC 5869 for one block of output. Node's `hkdfSync` takes four times as long.
  createKeyDeriver(key) {
    const extractedKey = crypto.createHmac('sha256', '').update(key).digest();
    return context => crypto.createHmac('sha256', extractedKey).update(`${context}\x01`).digest();
  },
  scrypt: crypto.scrypt,
  createCipheriv: crypto.createCipheriv,
  createDecipheriv: crypto.createDecipheriv,
  argon2: (_algorithm, { message, nonce, memory, passes, parallelism, tagLength }, callback) =>
    argon2id({
      password: Buffer.from(message),
      salt: nonce,
      memorySize: memory,
      iterations: passes,
      parallelism,
      hashLength: tagLength,
      outputType: 'binary',
    }).then(key => callback(null, key), callback),
  concatenateBytes: chunks => Buffer.concat(chunks),
  parseBase64: text => Buffer.from(text, 'base64'),
  formatBytes: (bytes, encoding) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(encoding),
});

/** For tests that create many accounts. Its passwords open no account of a real cipher. */
export const cheapCipher: Cipher = {
  ...nodeCipher,
  runArgon2id: (secret, salt) => nodeCipher.hashText(`${salt}/${secret}`),
};
