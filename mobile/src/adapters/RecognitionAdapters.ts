import type { TextRecognizer } from '@stopfolio/core/receipts/TextRecognizer';

export interface RecognitionAdapters {
  textRecognizer: TextRecognizer;
}
