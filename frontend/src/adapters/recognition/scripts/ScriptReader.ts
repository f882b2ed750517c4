/// <reference types="./tesseractWasm.d.ts" />
import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import type { OCREngine } from 'tesseract-wasm';
import { getMean, type LineText } from '../decodeCtc';
import { cropLine, type GreyImage } from '../lineImages';
import { getLineAspect } from '../lineMeasures';

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 2000;
const MARGIN = 10;
/** Most of a line is paper. Values above this share of its pixels become white. */
const PAPER_QUANTILE = 0.6;
const SINGLE_LINE_MODE = '7';
/** Tesseract separates the words of Japanese, which is printed without spaces. */
const JAPANESE_SPACE_PATTERN = / (?=[\u3001-\u9fff])|(?<=[\u3001-\u9fff]) /g;

/** Reads single lines with Tesseract. `engine` has the script's language data loaded. */
export class ScriptReader {
  constructor(private readonly engine: OCREngine) {
    engine.setVariable('tessedit_do_invert', '0');
  }

  readLine(image: GreyImage, corners: TextCorners, widthScale: number): LineText {
    const scaledWidth = Math.ceil(getLineAspect(corners) * LINE_HEIGHT * widthScale);
    const size = { width: Math.min(MAX_LINE_WIDTH, scaledWidth), height: LINE_HEIGHT };
    this.engine.loadImage(addMargin(cropLine(image, corners, size)));
    this.engine.setVariable('tessedit_pageseg_mode', SINGLE_LINE_MODE);
    const lines = this.engine.getTextBoxes('line');
    return {
      text: lines
        .map(line => line.text.replace(/\p{C}/gu, ''))
        .join(' ')
        .replace(JAPANESE_SPACE_PATTERN, '')
        .trim(),
      confidence: getMean(lines.map(line => line.confidence)),
    };
  }
}

function addMargin({ width, height, data }: GreyImage): ImageData {
  const paperValue = data.slice().sort()[Math.floor(data.length * PAPER_QUANTILE)] || 1;
  const image = new ImageData(width + 2 * MARGIN, height + 2 * MARGIN);
  image.data.fill(255);
  data.forEach((value, index) => {
    const offset =
      4 * ((Math.floor(index / width) + MARGIN) * image.width + (index % width) + MARGIN);
    image.data.fill((255 * value) / paperValue, offset, offset + 3);
  });
  return image;
}
