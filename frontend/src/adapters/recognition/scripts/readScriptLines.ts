import { rotatePoint } from '@stopfolio/core/foundation/geometry';
import { getTextAngle } from '@stopfolio/core/extraction/receipts/layout/textGeometry';
import type { LineText } from '../decodeCtc';
import { countColumns, getLineAspect } from '../lineMeasures';
import type { ReaderWorker } from '../ReaderWorker';
import { readInParallel, type LineBox, type ReadingControls } from '../readInParallel';
import { combineReadings } from './combineReadings';
import type { ScriptModel } from './scriptModels';

type Reader = Pick<ReaderWorker, 'readScriptLine'>;

/** From the top. What follows is usually a card slip or a coupon. */
const MAX_LINE_COUNT = 36;
const MIN_COMPLETE_CONFIDENCE = 0.88;
/** In line heights. A wider box holds letters that were dropped. */
const MAX_COLUMN_WIDTH = 0.6;
const MIN_CONFIDENT_READING = 0.65;
/** Tesseract's word lists do not vouch for capitals. */
const MIN_CONFIDENT_CAPITALS = 0.45;
/** Tesseract finds its own script in any print, but rarely with confidence. */
const MIN_CONFIDENT_LINE_SHARE = 0.15;

/** Reads the lines that PP-OCR garbled again, unless the page turns out not to be in the script. */
export async function readScriptLines(
  readers: Reader[],
  boxes: LineBox[],
  model: ScriptModel,
  signal: ReadingControls['signal'],
): Promise<LineBox[]> {
  const angle = getTextAngle(boxes);
  const getTop = ({ corners }: LineBox): number => rotatePoint(corners[0], -angle).y;
  const garbledBoxes = boxes
    .filter(box => mayBeGarbled(box, model))
    .sort((upper, lower) => getTop(upper) - getTop(lower))
    .slice(0, MAX_LINE_COUNT);
  const minConfidence = model.homoglyphs ? MIN_CONFIDENT_CAPITALS : MIN_CONFIDENT_READING;
  let confidentCount = 0;
  const rereadBoxes = await readInParallel(readers, garbledBoxes, signal, async (reader, box) => {
    const native = await readAtBestWidth(reader, box, model);
    confidentCount += Number(
      native.confidence >= minConfidence && model.letterPattern.test(native.text),
    );
    return { ...box, ...combineReadings(box, native, model) };
  });
  return confidentCount >= MIN_CONFIDENT_LINE_SHARE * garbledBoxes.length
    ? boxes.map(box => rereadBoxes[garbledBoxes.indexOf(box)] ?? box)
    : boxes;
}

function mayBeGarbled({ text, confidence, corners }: LineBox, model: ScriptModel): boolean {
  const isConfident = confidence >= MIN_COMPLETE_CONFIDENCE;
  const hasGaps = getLineAspect(corners) > 1 + MAX_COLUMN_WIDTH * countColumns(text);
  const isNumber = /\d/.test(text) && !/\p{L}{2}/u.test(text);
  if (isNumber) {
    return hasGaps && !(isConfident && /^\p{Sc}/u.test(text));
  }
  const isLatinText = isConfident && /^[ -~]+$/.test(text) && (!hasGaps || /[a-z]{4}/i.test(text));
  return !isLatinText || isAlphabet(model);
}

/** PP-OCR misreads these scripts confidently, as Latin. */
function isAlphabet({ homoglyphs, isLatin = false }: ScriptModel): boolean {
  return homoglyphs !== undefined || isLatin;
}

async function readAtBestWidth(
  reader: Reader,
  { corners }: LineBox,
  { widthScales }: ScriptModel,
): Promise<LineText> {
  let best: LineText = { text: '', confidence: -1 };
  for (const widthScale of widthScales) {
    if (best.confidence < MIN_CONFIDENT_READING) {
      const reading = await reader.readScriptLine(corners, widthScale);
      best = reading.confidence > best.confidence ? reading : best;
    }
  }
  return best;
}
