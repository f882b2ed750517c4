import type { RecognitionAdapters } from '../../src/adapters/RecognitionAdapters';

export function createPhoneRecognitionAdapters(): RecognitionAdapters {
  return {
    textRecognizer: {
      recognizeText: async request =>
        (await import('./recognizePhoneText')).recognizePhoneText(request),
    },
  };
}
