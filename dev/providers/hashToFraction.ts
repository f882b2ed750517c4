import { createHash } from 'node:crypto';

/** A number in [0, 1) that depends only on `parts`. */
export function hashToFraction(...parts: (string | number)[]): number {
  return createHash('sha256').update(parts.join('/')).digest().readUInt32BE() / 2 ** 32;
}
