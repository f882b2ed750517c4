import type { RecognitionAdapters } from '@stopfolio/mobile/src/adapters/RecognitionAdapters';

/** Sees no text. A test that needs some replaces `recognizeText`. */
export function createFakeRecognitionAdapters(): RecognitionAdapters {
  return { textRecognizer: { recognizeText: async () => [] } };
}
