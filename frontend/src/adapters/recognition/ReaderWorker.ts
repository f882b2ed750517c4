import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { FULL_IMAGE_CORNERS, scaleCorners } from '@stopfolio/core/foundation/geometry';
import { calculateStoredSize } from '@stopfolio/core/media/storedSizes';
import { createOCREngine } from 'tesseract-wasm';
import type { LineText } from './decodeCtc';
import { convertToGrey, type GreyImage } from './lineImages';
import type { LineReader } from './LineReader';
import { readBitmapPixels } from './readBitmapPixels';
import { ScriptReader } from './scripts/ScriptReader';

/** What one single-threaded worker does: it reads lines of the current image with either engine. */
export class ReaderWorker {
  private image: GreyImage = { width: 1, height: 1, data: new Uint8Array(1) };
  private scriptReader: ScriptReader | null = null;

  constructor(private readonly lineReader: LineReader) {}

  async decodeImage(file: Blob): Promise<GreyImage> {
    const bitmap = await createImageBitmap(file);
    const picture = scaleCorners(FULL_IMAGE_CORNERS, bitmap);
    const image = convertToGrey(readBitmapPixels(bitmap, picture, calculateStoredSize(bitmap)));
    bitmap.close();
    return image;
  }

  setImage(image: GreyImage): void {
    this.image = image;
  }

  readLine(corners: TextCorners, widthScale: number): Promise<LineText> {
    return this.lineReader.readLine(this.image, corners, widthScale);
  }

  async loadLanguage(runtime: ArrayBuffer, languageData: ArrayBuffer): Promise<void> {
    const engine = await createOCREngine({ wasmBinary: runtime });
    engine.loadModel(languageData);
    this.scriptReader = new ScriptReader(engine);
  }

  async readScriptLine(corners: TextCorners, widthScale: number): Promise<LineText> {
    if (!this.scriptReader) {
      throw new Error('readScriptLine was called before loadLanguage');
    }
    return this.scriptReader.readLine(this.image, corners, widthScale);
  }
}
