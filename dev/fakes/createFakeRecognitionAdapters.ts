// PENDING(receipts)
import type { RecognitionAdapters } from '@stopfolio/mobile/src/adapters/RecognitionAdapters';

export function createFakeRecognitionAdapters(): RecognitionAdapters {
  return {};
}
