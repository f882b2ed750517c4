import { HttpStatus } from '@nestjs/common';
import type { Request } from 'express';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ApiException, createStatusException } from '../common/api-exception';
import { JsonScanner, type ByteRange } from '@stopfolio/core/foundation/JsonScanner';

/** Replaces, in a parsed body, each list item that exceeds `maxItemValueCount`. */
export const OVERSIZED_ITEM = 'oversized item';

/** A parsed value takes about as much memory as this many bytes of string content do. */
const BYTES_PER_VALUE = 16;
/** The overhead of one `Buffer`, which matters when a body arrives a byte at a time. */
const BYTES_PER_CHUNK = 256;

export interface JsonLimits {
  maxByteCount: number;
  maxValueCount: number;
  maxItemValueCount?: number;
}

/** Leaving the iteration early keeps the connection open for the response. */
export async function* readBodyChunks(request: Request): AsyncIterable<Buffer> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new ApiException(
      HttpStatus.BAD_REQUEST,
      'upload_aborted',
      'the request body ended early',
    );
  }
}

/** `reserveBytes` gets the size of the body so far, and throws to refuse it. */
export async function readJsonBody(
  request: Request,
  { maxByteCount, maxValueCount, maxItemValueCount }: JsonLimits,
  reserveBytes: (byteCount: number) => void,
): Promise<unknown> {
  if ((request.headers['content-encoding'] ?? 'identity') !== 'identity') {
    throw createStatusException(
      HttpStatus.UNSUPPORTED_MEDIA_TYPE,
      'the request body must have no Content-Encoding',
    );
  }
  assertWithinLimit(Number(request.headers['content-length'] ?? 0), maxByteCount, 'bytes');
  const scanner = new JsonScanner(maxItemValueCount);
  const chunks: Buffer[] = [];
  for await (const chunk of readBodyChunks(request)) {
    scanner.scanChunk(chunk);
    assertWithinLimit(scanner.byteCount, maxByteCount, 'bytes');
    reserveBytes(scanner.byteCount + chunks.length * BYTES_PER_CHUNK);
    if (chunks.push(chunk) > 1) {
      // Node reads up to 2 MB of one socket in a row, and every other request would wait for it.
      await yieldToEventLoop();
    }
  }
  assertWithinLimit(scanner.valueCount, maxValueCount, 'JSON values');
  reserveBytes(scanner.byteCount + scanner.valueCount * BYTES_PER_VALUE);
  const { oversizedItems, byteCount } = scanner;
  const text = [...oversizedItems, { start: byteCount }]
    .map((item, index) =>
      decodeRange(chunks, { start: oversizedItems[index - 1]?.end ?? 0, end: item.start }),
    )
    .join(JSON.stringify(OVERSIZED_ITEM));
  try {
    return JSON.parse(text);
  } catch {
    throw createStatusException(HttpStatus.BAD_REQUEST, 'the request body is not valid JSON');
  }
}

function decodeRange(chunks: Buffer[], { start, end }: ByteRange): string {
  let offset = 0;
  const parts = chunks.map(chunk => {
    const part = chunk.subarray(Math.max(start - offset, 0), Math.max(end - offset, 0));
    offset += chunk.length;
    return part;
  });
  return Buffer.concat(parts).toString();
}

function assertWithinLimit(count: number, limit: number, unit: string): void {
  if (count > limit) {
    throw createStatusException(
      HttpStatus.PAYLOAD_TOO_LARGE,
      `the request body exceeds the limit (${limit} ${unit})`,
    );
  }
}
