import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { rotateCorners } from '@stopfolio/core/foundation/geometry';
import { getMean, type LineText } from './decodeCtc';
import { countColumns, getLineAspect, getLineHeight, getMedianHeight } from './lineMeasures';
import type { ReaderWorker } from './ReaderWorker';
import { readInParallel, type LineBox, type ReadingControls } from './readInParallel';

type Reader = Pick<ReaderWorker, 'readLine'>;

/** A narrower box is a vertical rule or the edge of the paper. */
const MIN_LINE_ASPECT = 0.4;
const SAMPLE_COUNT = 4;
const SAMPLE_ASPECT = 5;
const MAX_SAMPLE_ROUND_COUNT = 3;
const MIN_UPRIGHT_CONFIDENCE = 0.8;
/** How many more legible characters settle which way up the page is. */
const DECISIVE_CHARACTER_COUNT = 8;
/** Character width, in line heights, below which the model begins to drop doubled characters. */
const TARGET_CHARACTER_ASPECT = 0.33;
const MAX_CHARACTER_ASPECT = 0.6;
const WIDTH_SCALES = { min: 0.55, max: 1.1, minForPrice: 0.8, minForTall: 1, maxForTall: 1.6 };
const MAX_PRICE_ASPECT = 3.2;
const MIN_TALL_HEIGHT_RATIO = 1.3;
const RETRY_SCALE_FACTOR = 1.5;
const MIN_LEGIBLE_CONFIDENCE = 0.85;
/** Stricter for a price, and more so for a date, whose misreading no arithmetic can expose. */
const RETRY_RULES: [pattern: RegExp, minConfidence: number][] = [
  [/\d[./-]\d\d?[./-]\d\d/, 0.97],
  [/^\D{0,4}\d[\d., ]{1,9}\D{0,3}$/, 0.9],
  [/\d[\d.,/-]/, MIN_LEGIBLE_CONFIDENCE],
  [/^[ -~]{2,7}$/, 0.6],
];

const invertLine = (corners: TextCorners): TextCorners => rotateCorners(corners, 2);

/**
 * Reads a few sample lines first. They tell whether the page is upside down, and how far its type
 * can be condensed: reading time is proportional to width, and receipt fonts are wide. A line in a
 * script that the model lacks has no text.
 */
export async function readLines(
  readers: Reader[],
  detectedLines: TextCorners[],
  { signal, onProgress }: ReadingControls,
): Promise<LineBox[]> {
  const lines = detectedLines.filter(line => getLineAspect(line) >= MIN_LINE_ASPECT);
  const medianHeight = getMedianHeight(lines);
  const getHeightRatio = (line: TextCorners): number => getLineHeight(line) / medianHeight;
  const getSampleDistance = (line: TextCorners): number =>
    Math.abs(getLineAspect(line) - SAMPLE_ASPECT);
  const sampleLines = lines
    .filter(line => getHeightRatio(line) < MIN_TALL_HEIGHT_RATIO)
    .sort((first, second) => getSampleDistance(first) - getSampleDistance(second));
  const { samples, isInverted } = await readSamples(sampleLines, batch =>
    readInParallel(readers, batch, signal, async (reader, corners) => ({
      corners,
      ...(await reader.readLine(corners, 1)),
    })),
  );

  const pageScale = selectPageScale(samples);
  const readSampleLines = sampleLines.slice(0, samples.length);
  const otherLines = lines
    .filter(line => !readSampleLines.includes(line))
    .map(line => (isInverted ? invertLine(line) : line))
    // Longest first, so that the workers finish together.
    .sort((first, second) => getLineAspect(second) - getLineAspect(first));
  let readCount = samples.length;
  const boxes = await readInParallel(readers, otherLines, signal, async (reader, corners) => {
    const widthScale = selectLineScale(pageScale, getLineAspect(corners), getHeightRatio(corners));
    const lineText = await readWithRetry(reader, corners, widthScale);
    onProgress(++readCount / lines.length);
    return { corners, ...lineText };
  });
  return [...samples, ...boxes];
}

/** Takes further samples while neither way up is legible, as in a script that the model lacks. */
async function readSamples(
  lines: TextCorners[],
  readBatch: (batch: TextCorners[]) => Promise<LineBox[]>,
): Promise<{ samples: LineBox[]; isInverted: boolean }> {
  const upright: LineBox[] = [];
  const inverted: LineBox[] = [];
  for (let round = 0; round < MAX_SAMPLE_ROUND_COUNT; round++) {
    const batch = lines.slice(upright.length, upright.length + SAMPLE_COUNT);
    upright.push(...(await readBatch(batch)));
    if (getMean(upright.map(box => box.confidence)) >= MIN_UPRIGHT_CONFIDENCE) {
      break;
    }
    inverted.push(...(await readBatch(batch.map(invertLine))));
    const uprightCount = countLegibleCharacters(upright);
    const invertedCount = countLegibleCharacters(inverted);
    if (invertedCount > 2 * uprightCount + SAMPLE_COUNT) {
      return { samples: inverted, isInverted: true };
    }
    if (uprightCount >= invertedCount + DECISIVE_CHARACTER_COUNT) {
      break;
    }
  }
  return { samples: upright, isInverted: false };
}

function countLegibleCharacters(boxes: LineBox[]): number {
  return boxes
    .filter(box => box.confidence >= MIN_LEGIBLE_CONFIDENCE)
    .reduce((sum, box) => sum + box.text.length, 0);
}

function selectPageScale(samples: LineBox[]): number {
  const characterAspects = samples
    .filter(box => box.confidence >= MIN_UPRIGHT_CONFIDENCE)
    .map(box => getLineAspect(box.corners) / countColumns(box.text));
  const scale = TARGET_CHARACTER_ASPECT / getMean(characterAspects);
  return characterAspects.length === 0
    ? 1
    : Math.min(WIDTH_SCALES.max, Math.max(WIDTH_SCALES.min, scale));
}

/** Tills print the shop's name and the total at double height but the usual width. */
function selectLineScale(pageScale: number, aspect: number, heightRatio: number): number {
  const { minForPrice, minForTall, maxForTall } = WIDTH_SCALES;
  if (heightRatio >= MIN_TALL_HEIGHT_RATIO) {
    return Math.min(maxForTall, Math.max(minForTall, minForPrice * heightRatio, pageScale));
  }
  return aspect <= MAX_PRICE_ASPECT ? Math.max(minForPrice, pageScale) : pageScale;
}

/** Only a doubtful number is worth further readings: a wider one, and of wide type a narrower. */
async function readWithRetry(
  reader: Reader,
  corners: TextCorners,
  widthScale: number,
): Promise<LineText> {
  let best = await reader.readLine(corners, widthScale);
  const characterAspect = (getLineAspect(corners) * widthScale) / countColumns(best.text);
  const factors = [RETRY_SCALE_FACTOR, ...(characterAspect > MAX_CHARACTER_ASPECT ? [0.5] : [])];
  for (const factor of factors) {
    const { text, confidence } = best;
    const [, minConfidence = 0] = RETRY_RULES.find(([pattern]) => pattern.test(text)) ?? [];
    if (confidence < minConfidence) {
      const reading = await reader.readLine(corners, widthScale * factor);
      best = reading.confidence > confidence ? reading : best;
    }
  }
  return best;
}
