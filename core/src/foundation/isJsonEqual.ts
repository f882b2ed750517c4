/** Compares JSON values whose objects list their keys in the same order, as parsed records do. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  return (
    left === right || (typeof left === 'object' && JSON.stringify(left) === JSON.stringify(right))
  );
}
