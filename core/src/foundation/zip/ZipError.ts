/** An archive is damaged, as opposed to its file being unreadable. */
export class ZipError extends Error {}

export function assertWellFormed(condition: unknown, message: string): asserts condition {
  if (!condition) {
    throw new ZipError(message);
  }
}
