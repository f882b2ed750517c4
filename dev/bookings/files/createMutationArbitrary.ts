import fc from 'fast-check';

/** Copies of `bytes` that are cut short, have bytes overwritten, or repeat or lack a range. */
export function createMutationArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  return fc.oneof(
    offset.map(length => bytes.subarray(0, length)),
    fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 8 }).map(edits => {
      const copy = Uint8Array.from(bytes);
      edits.forEach(([index, byte]) => (copy[index] = byte));
      return copy;
    }),
    fc
      .tuple(offset, offset)
      .map(([end, start]) => Buffer.concat([bytes.subarray(0, end), bytes.subarray(start)])),
  );
}
