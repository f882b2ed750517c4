export const KEY_BYTE_COUNT = 32;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;

export interface Argon2Cost {
  memoryKibibytes: number;
  passCount: number;
  laneCount: number;
}

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

export interface ContextualText {
  context: string;
  text: string;
}

/**
 * The platform's cryptography. Text is encoded as UTF-8, and every derived key has 32 bytes.
 * Encryption is AES-256-GCM under `deriveKey(key, context)`, and yields a random nonce, the
 * ciphertext and its tag. Decryption yields null for input that does not authenticate.
 */
export interface Cipher {
  generateBytes(byteCount: number): Promise<Uint8Array>;
  /** SHA-256. */
  hashText(text: string): Promise<Uint8Array>;
  runArgon2id(secret: string, salt: Uint8Array, cost: Argon2Cost): Promise<Uint8Array>;
  runScrypt(secret: string, salt: string, cost: ScryptCost): Promise<Uint8Array>;
  /** HKDF-SHA-256 with no salt, and `context` as its info. */
  deriveKey(key: Uint8Array, context: string): Promise<Uint8Array>;
  encryptBytes(key: Uint8Array, context: string, bytes: Uint8Array): Promise<Uint8Array>;
  decryptBytes(key: Uint8Array, context: string, bytes: Uint8Array): Promise<Uint8Array | null>;
  /** The results are in Base64. */
  encryptTexts(key: Uint8Array, items: ContextualText[]): Promise<string[]>;
  decryptTexts(key: Uint8Array, items: ContextualText[]): Promise<(string | null)[]>;
}

/** Loads the libraries on first use, which a guest never makes. */
export type CipherLoader = () => Promise<Cipher>;
