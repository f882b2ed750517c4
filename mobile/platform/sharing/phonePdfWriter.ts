import type { PdfWriter } from '@stopfolio/core/foundation/adapters/PdfWriter';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { getCountry } from 'react-native-localize';
import { shareTemporaryFile } from './phoneFileSharer';

// In points.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_COUNTRY_CODES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];
/** iOS takes its margin from this option; Android takes it from the document's `@page` rule. */
const PAGE_MARGIN = 40;

export const phonePdfWriter: PdfWriter = {
  exportPdf: ({ fileName, html }) =>
    shareTemporaryFile(fileName, 'application/pdf', async path => {
      const { filePath } = await generatePDF({
        html,
        ...(LETTER_COUNTRY_CODES.includes(getCountry()) ? LETTER_SIZE : A4_SIZE),
        padding: PAGE_MARGIN,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      });
      await RNFS.moveFile(filePath, path);
    }),
};
