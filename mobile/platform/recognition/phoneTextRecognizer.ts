import type { TextRecognizer } from '@stopfolio/core/foundation/adapters/TextRecognizer';

export const phoneTextRecognizer: TextRecognizer = {
  recognizeText: async request =>
    (await import('./recognizePhoneText')).recognizePhoneText(request),
};
