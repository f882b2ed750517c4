import type { TextRecognizer } from '@stopfolio/core/foundation/adapters/TextRecognizer';

export interface RecognitionAdapters {
  textRecognizer: TextRecognizer;
}
