import { createHash, createHmac, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;
const LEGACY_SALT_BYTE_COUNT = 16;

export function generateRefreshToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** For secrets that are random or that the device has stretched, which need no slow hash. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Looks like the salt of an account from before encryption, so that a refusal reveals no account. */
export function deriveDecoySalt(serverSecret: string, email: string): string {
  return createHmac('sha256', serverSecret)
    .update(`salt/${email}`)
    .digest()
    .toString('base64url', 0, LEGACY_SALT_BYTE_COUNT);
}
