import { normalizeRecoveryCode } from '@stopfolio/core/account/accountSchemas';
import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { SerialQueue } from '../common/serial-queue';

/** With the block size and parallelization below, one of OWASP's scrypt settings: 32 MiB a hash. */
export const PASSWORD_HASH_COST = 2 ** 15;
const BLOCK_SIZE = 8;
const PARALLELIZATION = 3;
const KEY_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RECOVERY_CODE_TEMPLATE = 'xxxx-xxxx-xxxx-xxxx-xxxx';

const MAX_HASH_WAIT_MS = 15_000;

/** Parallel hashes would multiply their memory, and take the threads that files and gzip need. */
const hashQueue = new SerialQueue(MAX_HASH_WAIT_MS);

function deriveKey(password: string, salt: string, cost: number): Promise<Buffer> {
  return hashQueue.runAction('scrypt', () => runScrypt(password, salt, cost));
}

function runScrypt(password: string, salt: string, cost: number): Promise<Buffer> {
  const options = { N: cost, r: BLOCK_SIZE, p: PARALLELIZATION, maxmem: 256 * cost * BLOCK_SIZE };
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they encode the same accented or full-width character.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTE_COUNT, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

/** The result holds its cost and salt, so hashes stay valid when the cost is raised. */
export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('base64url');
  const key = await deriveKey(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('base64url')].join('$');
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [, cost, salt = '', expectedKey = ''] = passwordHash.split('$');
  const key = await deriveKey(password, salt, Number(cost));
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64url'));
}

export function generateRefreshToken(): string {
  return randomBytes(KEY_BYTE_COUNT).toString('base64url');
}

/** For random secrets, which are too long to guess and need no slow hash. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** 100 random bits. */
export function generateRecoveryCode(): string {
  return RECOVERY_CODE_TEMPLATE.replace(/x/g, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  );
}

export function hashRecoveryCode(recoveryCode: string): string {
  return hashToken(normalizeRecoveryCode(recoveryCode));
}
