import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** The barcodes that a scanner would read from `locator`. */
export async function decodeScreenshot(locator) {
  return readBarcodes(await locator.screenshot());
}
