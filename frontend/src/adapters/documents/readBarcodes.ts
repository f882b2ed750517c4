import type { DecodedBarcode } from '@stopfolio/core/foundation/adapters/DocumentDecoder';
import { prepareZXingModule, readBarcodes as readSymbols } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

export type BarcodeReader = (image: ImageData) => Promise<DecodedBarcode[]>;

const FORMATS = {
  QRCode: 'qr',
  Aztec: 'aztec',
  PDF417: 'pdf417',
  DataMatrix: 'dataMatrix',
  Code128: 'code128',
} as const;
type Symbology = keyof typeof FORMATS;

// The default location is a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export const readBarcodes: BarcodeReader = async image => {
  const symbols = await readSymbols(image, {
    formats: ['QRCodeModel2', 'AztecCode', 'PDF417', 'DataMatrix', 'Code128'],
    tryDenoise: true,
  });
  return symbols
    .sort((upper, lower) => upper.position.topLeft.y - lower.position.topLeft.y)
    .map(({ symbology, bytes }) => ({
      format: FORMATS[symbology as Symbology],
      payload: btoa(String.fromCharCode(...bytes)),
    }));
};
