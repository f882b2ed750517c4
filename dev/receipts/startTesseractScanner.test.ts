import { createSampleReceipt, renderReceipt } from './renderReceipt';
import { startTesseractScanner } from './startTesseractScanner';

test("the parser reads a receipt from tesseract.js's word boxes", async () => {
  const scanner = await startTesseractScanner();
  const image = await renderReceipt(createSampleReceipt([450, 280, 1610]).lines);
  const receipt = await scanner.scanImage(image, 'PT').finally(scanner.stopScanner);
  expect(receipt).toMatchObject({
    total: '23.40',
    tax: '2.69',
    currency: 'EUR',
    merchant: 'TASCA DO MIRADOURO',
  });
});
