import type { SharingAdapters } from '../../src/adapters/SharingAdapters';
import { PhoneHtmlPreview } from './PhoneHtmlPreview';
import { phoneFileSharer } from './phoneFileSharer';
import { phonePdfWriter } from './phonePdfWriter';

export function createPhoneSharingAdapters(): SharingAdapters {
  return {
    fileSharer: phoneFileSharer,
    pdfWriter: phonePdfWriter,
    HtmlPreview: PhoneHtmlPreview,
    pickTripFile: null,
  };
}
