import fc from 'fast-check';
import { Readable } from 'node:stream';
import { JsonScanner } from '@stopfolio/core/foundation/JsonScanner';
import { OVERSIZED_ITEM, readJsonBody } from './request-body';

const valueArbitrary = fc.jsonValue({ stringUnit: fc.constantFrom(...'"\\,[]{}aé東🧳') });
const chunkSizeArbitrary = fc.integer({ min: 1, max: 9 });

function countChildValues(value) {
  if (typeof value !== 'object' || value === null) {
    return 0;
  }
  const children = Object.values(value);
  return children.reduce((total, child) => total + countChildValues(child), children.length || 1);
}

function splitJson(value, chunkSize) {
  const bytes = Buffer.from(JSON.stringify(value));
  return Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
}

test('counts values wherever the chunks split strings and escapes', () => {
  fc.assert(
    fc.property(valueArbitrary, chunkSizeArbitrary, (value, chunkSize) => {
      const scanner = new JsonScanner();
      splitJson(value, chunkSize).forEach(chunk => scanner.scanChunk(chunk));
      expect(scanner.valueCount).toBe(countChildValues(value));
    }),
  );
});

test('a body is parsed as sent, except for its oversized list items', async () => {
  const limits = { maxByteCount: Infinity, maxValueCount: Infinity, maxItemValueCount: 3 };
  await fc.assert(
    fc.asyncProperty(fc.array(valueArbitrary), chunkSizeArbitrary, async (items, chunkSize) => {
      const request = Object.assign(Readable.from(splitJson({ items }, chunkSize)), {
        headers: {},
      });
      const expectedItems = items.map(item => (countChildValues(item) > 3 ? OVERSIZED_ITEM : item));
      expect(JSON.stringify(await readJsonBody(request, limits, () => undefined))).toBe(
        JSON.stringify({ items: expectedItems }),
      );
    }),
  );
});
