import type { DocumentDecoder } from '@stopfolio/core/foundation/adapters/DocumentDecoder';

/** The argument of the decoder page's `handleRequest`. One request runs at a time. */
export interface DecoderRequest {
  method: keyof DocumentDecoder;
  base64: string;
}

export type DecoderMessage =
  { type: 'result'; result: unknown } | { type: 'error'; message: string };
