import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import {
  KEY_BYTE_COUNT,
  type Argon2Cost,
  type Cipher,
  type ScryptCost,
} from '../foundation/adapters/Cipher';
import { decryptBytes, encryptBytes, type Encryption } from '../sync/ciphertext';
import { AccountKeyError } from './accountErrors';
import type { Credential } from './accountProtocol';
import { normalizeRecoveryCode } from './accountSchemas';

// docs/encryption.md describes these derivations. None takes a cost from the server.

const ARGON2_COST: Argon2Cost = { memoryKibibytes: 64 * 1024, passCount: 3, laneCount: 1 };
const LEGACY_SCRYPT_COST: ScryptCost = { N: 2 ** 15, r: 8, p: 3 };
const WRAPPING_CONTEXT = 'accountKey';
const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RECOVERY_CODE_LENGTH = 24;

/** The account key with two facts about it, which are wrapped with it so that no server can set them. */
export const keyStateSchema = z.object({
  accountKey: z.base64(),
  /** The account predates encryption, and may still hold plaintext. */
  acceptsPlaintext: z.boolean(),
  /** A release before encryption sent the current password to the server. */
  isPasswordExposed: z.boolean(),
});

export type KeyState = z.output<typeof keyStateSchema>;

/** What a password or a recovery code is stretched to. */
export interface SecretKeys {
  authKey: string;
  wrapping: Encryption;
}

export async function generateAccountKey(cipher: Cipher): Promise<string> {
  return fromByteArray(await cipher.generateBytes(KEY_BYTE_COUNT));
}

/** 120 random bits. */
export async function generateRecoveryCode(cipher: Cipher): Promise<string> {
  const characters = Array.from(await cipher.generateBytes(RECOVERY_CODE_LENGTH), byte =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  );
  return formatRecoveryCode(characters.join(''));
}

export function formatRecoveryCode(code: string): string {
  return normalizeRecoveryCode(code).replace(/.{4}(?=.)/g, '$&-');
}

export function stretchPassword(
  cipher: Cipher,
  email: string,
  password: string,
): Promise<SecretKeys> {
  return stretchSecret(cipher, email, normalizePassword(password));
}

export function stretchRecoveryCode(
  cipher: Cipher,
  email: string,
  recoveryCode: string,
): Promise<SecretKeys> {
  return stretchSecret(cipher, email, normalizeRecoveryCode(recoveryCode));
}

/** What the server stored for a password before encryption. */
export async function deriveLegacyPasswordKey(
  cipher: Cipher,
  password: string,
  salt: string,
): Promise<string> {
  return formatKey(
    await cipher
      .runScrypt(normalizePassword(password), salt, LEGACY_SCRYPT_COST)
      .catch(throwDerivationError),
  );
}

/** What the server stored for a recovery code before encryption. */
export async function deriveLegacyRecoveryKey(cipher: Cipher, code: string): Promise<string> {
  return formatKey(await cipher.hashText(normalizeRecoveryCode(code)));
}

export async function deriveKeyProof(cipher: Cipher, accountKey: string): Promise<string> {
  return formatKey(await cipher.deriveKey(toByteArray(accountKey), 'keyProof'));
}

export async function deriveKeyId(cipher: Cipher, accountKey: string): Promise<string> {
  return formatKey(await cipher.hashText(await deriveKeyProof(cipher, accountKey)));
}

export async function createCredential(
  { authKey, wrapping }: SecretKeys,
  { accountKey, acceptsPlaintext, isPasswordExposed }: KeyState,
): Promise<Credential> {
  const flags = [acceptsPlaintext, isPasswordExposed].map(Number);
  const bytes = Uint8Array.of(...toByteArray(accountKey), ...flags);
  return {
    authKey,
    wrappedKey: fromByteArray(await encryptBytes(wrapping, WRAPPING_CONTEXT, bytes)),
  };
}

export async function unwrapKey({ wrapping }: SecretKeys, wrappedKey: string): Promise<KeyState> {
  const bytes =
    z.base64().safeParse(wrappedKey).success &&
    (await decryptBytes(wrapping, WRAPPING_CONTEXT, toByteArray(wrappedKey)));
  if (!bytes) {
    throw new AccountKeyError('damagedKey', 'wrappedKey does not decrypt with the accepted secret');
  }
  return {
    accountKey: fromByteArray(bytes.subarray(0, KEY_BYTE_COUNT)),
    acceptsPlaintext: bytes[KEY_BYTE_COUNT] === 1,
    isPasswordExposed: bytes[KEY_BYTE_COUNT + 1] === 1,
  };
}

async function stretchSecret(cipher: Cipher, email: string, secret: string): Promise<SecretKeys> {
  const salt = await cipher.hashText(`stopfolio/1/${email}`);
  const key = await cipher.runArgon2id(secret, salt, ARGON2_COST).catch(throwDerivationError);
  return {
    authKey: formatKey(await cipher.deriveKey(key, 'authKey')),
    wrapping: { cipher, key: await cipher.deriveKey(key, 'wrappingKey') },
  };
}

/** Keyboards differ in how they encode the same accented or full-width character. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

function formatKey(bytes: Uint8Array): string {
  return fromByteArray(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

function throwDerivationError(error: unknown): never {
  throw new AccountKeyError('derivationFailed', `key derivation failed: ${String(error)}`);
}
