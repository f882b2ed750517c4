import { fromByteArray } from 'base64-js';
import { NONCE_BYTE_COUNT, TAG_BYTE_COUNT, type Cipher } from '../foundation/adapters/Cipher';
import { concatenateBytes } from '../foundation/concatenateBytes';

/** Format 1. Its length is a multiple of 3, so a ciphertext in Base64 has a fixed prefix too. */
export const CIPHERTEXT_PREFIX = Uint8Array.of(0x89, 0x53, 0x46, 0x45, 0, 1);
export const BASE64_CIPHERTEXT_PREFIX = fromByteArray(CIPHERTEXT_PREFIX);

/** What encryption adds to a file. */
export const OVERHEAD_BYTE_COUNT = CIPHERTEXT_PREFIX.length + NONCE_BYTE_COUNT + TAG_BYTE_COUNT;

/** A key with the cipher that applies it. */
export interface Encryption {
  cipher: Cipher;
  key: Uint8Array;
}

export function hasCiphertextPrefix(bytes: Uint8Array): boolean {
  return CIPHERTEXT_PREFIX.every((byte, index) => bytes[index] === byte);
}

export async function encryptBytes(
  { cipher, key }: Encryption,
  context: string,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  return concatenateBytes([CIPHERTEXT_PREFIX, await cipher.encryptBytes(key, context, bytes)]);
}

/** Resolves to null unless `encryptBytes` wrote `bytes` with the same key and `context`. */
export async function decryptBytes(
  { cipher, key }: Encryption,
  context: string,
  bytes: Uint8Array,
): Promise<Uint8Array | null> {
  return hasCiphertextPrefix(bytes)
    ? cipher.decryptBytes(key, context, bytes.subarray(CIPHERTEXT_PREFIX.length))
    : null;
}
