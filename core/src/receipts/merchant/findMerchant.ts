import type { Amount } from '../amounts/findAmounts';
import {
  getSpanConfidence,
  getSpanCorners,
  type ReceiptRow,
  type Span,
} from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import { splitWords } from '../vocabulary/splitWords';
import { isGenericName, listNameLines, type NameLine } from './listNameLines';

const MAX_HEADER_ROW_COUNT = 14;
const WEIGHTS = {
  legalForm: 3,
  trade: 1.5,
  greeting: 2,
  repeated: 1.5,
  perRelativeHeight: 1,
  perEarlierName: -0.8,
  belowAddress: -3,
  address: -3,
  boilerplate: -5,
  generic: -2,
  short: -1.5,
  fieldLabel: -2,
  perDigitShare: -6,
  perMissingConfidence: -8,
};
const MAX_RELATIVE_HEIGHT = 2;
const MIN_SCORE = -2.5;
const MIN_CERTAIN_SCORE = 1;
const MIN_CERTAIN_CONFIDENCE = 0.85;

const getRowSpan = (row: ReceiptRow): Span => ({ start: 0, end: row.text.length });
const getRowHeight = (row: ReceiptRow): number => Math.max(...row.cells.map(cell => cell.height));
/** An ideograph or a Hangul syllable carries about as much as two letters. */
const countLetters = (text: string): number =>
  (text.match(/[\p{L}&]/gu)?.length ?? 0) + (text.match(/[\u3040-\ud7af]/g)?.length ?? 0);

/** Picks the merchant's name from the rows above the first price. */
export function findMerchant(rows: ReceiptRow[], amounts: Amount[]): Finding<string> | null {
  const firstPrice = amounts.find(
    ({ row, text, end }) =>
      row.index > 1 &&
      /\d[.,]\d\d$/.test(text) &&
      row.text.length - end < 5 &&
      row.cells.length > 1,
  );
  const headerRows = rows.slice(
    0,
    Math.min(MAX_HEADER_ROW_COUNT, firstPrice?.row.index ?? Infinity),
  );
  const lines = listNameLines(headerRows).filter(line => countLetters(line.name) >= 3);
  const medianHeight =
    rows.map(getRowHeight).sort((first, second) => first - second)[rows.length >> 1] ?? 1;
  const rowLetters = rows.map(row => splitWords(row.text).join(''));
  const [best] = lines
    .map((line, index) => {
      const letters = splitWords(line.name).join('');
      const isRepeated =
        countLetters(letters) > 3 &&
        rowLetters.some(
          (other, rowIndex) => rowIndex !== line.row.index && other.includes(letters),
        );
      const confidence = getSpanConfidence(line.row, getRowSpan(line.row));
      const score =
        scoreWording(line) +
        scorePosition(lines.slice(0, index)) +
        WEIGHTS.repeated * Number(isRepeated) +
        WEIGHTS.perRelativeHeight *
          Math.min(MAX_RELATIVE_HEIGHT, getRowHeight(line.row) / medianHeight) +
        WEIGHTS.perMissingConfidence *
          (1 - Math.max(...line.row.cells.map(cell => cell.box.confidence ?? 1)));
      return { ...line, score, confidence };
    })
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const top = getSpanCorners(best.row, getRowSpan(best.row));
  const bottom = getSpanCorners(best.lastRow, getRowSpan(best.lastRow));
  return {
    value: best.name,
    isCertain: best.score >= MIN_CERTAIN_SCORE && best.confidence >= MIN_CERTAIN_CONFIDENCE,
    corners: top && bottom && [top[0], top[1], bottom[2], bottom[3]],
  };
}

function scoreWording({ name, concepts, followsGreeting }: NameLine): number {
  const hasLegalForm = concepts.includes('legalForm') && countLetters(name) > 6;
  return (
    (hasLegalForm ? WEIGHTS.legalForm : WEIGHTS.trade * Number(concepts.includes('trade'))) +
    WEIGHTS.greeting * Number(followsGreeting) +
    WEIGHTS.address * Number(concepts.includes('address') && !hasLegalForm) +
    WEIGHTS.boilerplate * Number(concepts.includes('boilerplate')) * (hasLegalForm ? 0.4 : 1) +
    WEIGHTS.generic * Number(isGenericName(name)) +
    WEIGHTS.short * Number(countLetters(name) < 4) +
    WEIGHTS.fieldLabel * Number(name.includes(':')) +
    (WEIGHTS.perDigitShare * name.replace(/\D/g, '').length) / name.length
  );
}

function scorePosition(earlierLines: NameLine[]): number {
  const earlierNames = earlierLines.filter(line => scoreWording(line) > -1);
  const isBelowAddress =
    earlierNames.length > 0 &&
    earlierLines.some(line => line.concepts.includes('address') && /\d/.test(line.row.text));
  return (
    WEIGHTS.perEarlierName * earlierNames.length + WEIGHTS.belowAddress * Number(isBelowAddress)
  );
}
