import { getDistance, rotateCorners } from '@stopfolio/core/foundation/geometry';
import type {
  RecognitionRequest,
  TextBox,
  TextCorners,
} from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { getMean, type LineText } from './decodeCtc';
import type { LineReader } from './LineReader';

export type ReadingControls = Pick<RecognitionRequest, 'signal' | 'onProgress'>;

type Reader = Pick<LineReader, 'readLine'>;
type LineBox = LineText & TextBox;

const SAMPLE_COUNT = 4;
const SAMPLE_ASPECT = 6;
const MIN_UPRIGHT_CONFIDENCE = 0.8;
/** Character width, in line heights, below which the model begins to drop doubled characters. */
const TARGET_CHARACTER_ASPECT = 0.33;
const WIDTH_SCALE_RANGE = [0.55, 1.1] as const;
const RETRY_SCALE_FACTOR = 1.5;
const MIN_ACCEPTED_CONFIDENCE = 0.85;
/** Stricter, since no arithmetic can expose a misread date. */
const MIN_DATE_CONFIDENCE = 0.97;
const DATE_PATTERN = /\d[./-]\d\d?[./-]\d\d/;

const getAspect = ([topLeft, topRight, bottomRight]: TextCorners): number =>
  getDistance(topLeft, topRight) / getDistance(topRight, bottomRight);

const getMeanConfidence = (boxes: LineBox[]): number => getMean(boxes.map(box => box.confidence));
const invertLine = (corners: TextCorners): TextCorners => rotateCorners(corners, 2);

/**
 * Reads a few sample lines first. They tell whether the page is upside down, and how far its type
 * can be condensed: reading time is proportional to width, and receipt fonts are wide.
 */
export async function readLines(
  readers: Reader[],
  lines: TextCorners[],
  { signal, onProgress }: ReadingControls,
): Promise<TextBox[]> {
  async function readInParallel(
    batch: TextCorners[],
    readLine: (reader: Reader, corners: TextCorners) => Promise<LineText>,
  ): Promise<LineBox[]> {
    const boxes: LineBox[] = [];
    const sharedQueue = batch.entries();
    await Promise.all(
      readers.map(async reader => {
        for (const [index, corners] of sharedQueue) {
          if (signal.aborted) {
            throw new Error('Text recognition was aborted');
          }
          boxes[index] = { corners, ...(await readLine(reader, corners)) };
        }
      }),
    );
    return boxes;
  }
  const readSamples = (batch: TextCorners[]): Promise<LineBox[]> =>
    readInParallel(batch, (reader, corners) => reader.readLine(corners, 1));

  const getSampleDistance = (line: TextCorners): number =>
    Math.abs(getAspect(line) - SAMPLE_ASPECT);
  const otherLines = [...lines].sort(
    (first, second) => getSampleDistance(first) - getSampleDistance(second),
  );
  const sampleLines = otherLines.splice(0, SAMPLE_COUNT);
  const uprightSamples = await readSamples(sampleLines);
  const invertedSamples =
    getMeanConfidence(uprightSamples) < MIN_UPRIGHT_CONFIDENCE
      ? await readSamples(sampleLines.map(invertLine))
      : uprightSamples;
  const isInverted =
    countLegibleCharacters(invertedSamples) >
    2 * countLegibleCharacters(uprightSamples) + SAMPLE_COUNT;
  const samples = isInverted ? invertedSamples : uprightSamples;

  const widthScale = selectWidthScale(samples);
  let readCount = samples.length;
  // Longest first, so that the workers finish together.
  otherLines.sort((first, second) => getAspect(second) - getAspect(first));
  const boxes = await readInParallel(
    isInverted ? otherLines.map(invertLine) : otherLines,
    async (reader, corners) => {
      const lineText = await readWithRetry(reader, corners, widthScale);
      onProgress(++readCount / lines.length);
      return lineText;
    },
  );
  return [...samples, ...boxes].filter(box => box.text);
}

function countLegibleCharacters(boxes: LineBox[]): number {
  return boxes
    .filter(box => box.confidence >= MIN_ACCEPTED_CONFIDENCE)
    .reduce((sum, box) => sum + box.text.length, 0);
}

function selectWidthScale(samples: LineBox[]): number {
  const characterAspects = samples
    .filter(box => box.confidence >= MIN_UPRIGHT_CONFIDENCE)
    // An ideograph needs the width of two letters.
    .map(box => getAspect(box.corners) / box.text.replace(/\p{Script=Han}/gu, '..').length);
  const [minScale, maxScale] = WIDTH_SCALE_RANGE;
  return characterAspects.length === 0
    ? 1
    : Math.min(maxScale, Math.max(minScale, TARGET_CHARACTER_ASPECT / getMean(characterAspects)));
}

/** Only a doubtful line with digits is worth a second, wider reading. */
async function readWithRetry(
  reader: Reader,
  corners: TextCorners,
  widthScale: number,
): Promise<LineText> {
  const first = await reader.readLine(corners, widthScale);
  const minConfidence = DATE_PATTERN.test(first.text)
    ? MIN_DATE_CONFIDENCE
    : MIN_ACCEPTED_CONFIDENCE;
  if (first.confidence >= minConfidence || !/\d[\d.,/-]/.test(first.text)) {
    return first;
  }
  const second = await reader.readLine(corners, widthScale * RETRY_SCALE_FACTOR);
  return second.confidence > first.confidence ? second : first;
}
