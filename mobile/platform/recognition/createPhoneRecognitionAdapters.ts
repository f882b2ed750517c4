// PENDING(receipts)
import type { RecognitionAdapters } from '../../src/adapters/RecognitionAdapters';

export function createPhoneRecognitionAdapters(): RecognitionAdapters {
  return {};
}
