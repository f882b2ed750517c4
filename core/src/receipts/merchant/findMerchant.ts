import type { Amount } from '../amounts/findAmounts';
import { getSpanCorners, type ReceiptRow } from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import type { TextCorners } from '../TextRecognizer';
import { splitWords } from '../vocabulary/splitWords';
import { isGenericName, listNameLines, type NameLine } from './listNameLines';

const MAX_HEADER_ROW_COUNT = 14;
const WEIGHTS = {
  legalForm: 3,
  trade: 1.5,
  greeting: 2,
  repeated: 1.3,
  spellsOutLogo: 2.2,
  inHostName: 1.5,
  aboveAddress: 0.7,
  perRelativeHeight: 1,
  perEarlierName: -0.9,
  belowCompany: -1.5,
  belowAddress: -2.5,
  address: -3,
  boilerplate: -5,
  generic: -2,
  short: -1.5,
  annotation: -2.5,
  perDigitShare: -6,
  perMissingConfidence: -8,
};
const MAX_EARLIER_NAME_COUNT = 2;
const MAX_RELATIVE_HEIGHT = 1.8;
const MIN_SCORE = -1.5;
const MIN_CERTAIN_SCORE = 1.5;
const MIN_CERTAIN_CONFIDENCE = 0.9;
const HOST_NAME_PATTERN =
  /(?:ww\. ?|\/\/(?!w+\.)|@(?!gmail|hotmail|yahoo|outlook))([a-z][a-z\d-]{3,40})\.[a-z]{2}/gi;

/** An ideograph or a Hangul syllable carries about as much as two letters. */
const countLetters = (text: string): number =>
  (text.match(/[\p{L}&]/gu)?.length ?? 0) + (text.match(/[&\u3040-\ud7af]/g)?.length ?? 0);

/** Picks the merchant's name from the rows above the first price. */
export function findMerchant(rows: ReceiptRow[], amounts: Amount[]): Finding<string> | null {
  const firstPrice = amounts.find(isLinePrice);
  const headerRowCount = Math.min(MAX_HEADER_ROW_COUNT, firstPrice?.row.index ?? Infinity);
  const lines = listNameLines(rows, headerRowCount).filter(line => countLetters(line.name) >= 3);
  const rowLetters = rows.map(row => splitWords(row.text).join(''));
  const hostNames = rows.flatMap(row =>
    [...row.text.matchAll(HOST_NAME_PATTERN)].map(([, name = '']) => splitWords(name).join('')),
  );
  const [best] = lines
    .map((line, index) => {
      const isRepeated =
        countLetters(line.letters) > 4 &&
        rowLetters.some(
          (letters, rowIndex) => rowIndex !== line.row.index && letters.includes(line.letters),
        );
      const score =
        scoreWording(line) +
        scorePosition(line, lines.slice(0, index), lines[index + 1]) +
        WEIGHTS.repeated * Number(isRepeated) +
        WEIGHTS.inHostName * Number(hostNames.some(name => line.letters.includes(name))) +
        WEIGHTS.perRelativeHeight * Math.min(MAX_RELATIVE_HEIGHT, line.height) +
        WEIGHTS.perMissingConfidence * (1 - line.confidence);
      return { ...line, score };
    })
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  return {
    value: best.name,
    isCertain: best.score >= MIN_CERTAIN_SCORE && best.confidence >= MIN_CERTAIN_CONFIDENCE,
    corners: getLineCorners(best),
  };
}

function isLinePrice({ row, text, end, currencyMark }: Amount): boolean {
  const isMoney = /\d[.,]\d\d$|\d[.,]\d00$/.test(text) || Boolean(currencyMark?.isDistinct);
  return isMoney && row.index > 1 && row.text.length - end < 5 && row.text.includes('\t');
}

function getLineCorners({ row, lastRow }: NameLine): TextCorners | undefined {
  const top = getSpanCorners(row, { start: 0, end: row.text.length });
  const bottom = getSpanCorners(lastRow, { start: 0, end: lastRow.text.length });
  return top && bottom && [top[0], top[1], bottom[2], bottom[3]];
}

function scoreWording({ name, concepts, followsGreeting }: NameLine): number {
  const hasLegalForm = concepts.includes('legalForm') && countLetters(name) > 6;
  // A number can begin a name, but several suggest a reference or an address.
  const digitCount = name.replace(/^\d{1,4}(?=[ -]?\p{L}{3})/u, '').replace(/\D/g, '').length;
  return (
    (hasLegalForm ? WEIGHTS.legalForm : WEIGHTS.trade * Number(concepts.includes('trade'))) +
    WEIGHTS.greeting * Number(followsGreeting) +
    WEIGHTS.address * Number(concepts.includes('address')) * (hasLegalForm ? 0.4 : 1) +
    WEIGHTS.boilerplate * Number(concepts.includes('boilerplate')) * (hasLegalForm ? 0.4 : 1) +
    WEIGHTS.generic * Number(isGenericName(name)) +
    WEIGHTS.short * Number(countLetters(name) < 4) +
    WEIGHTS.annotation * Number(/^\(|[:!]|\bno\.?$/i.test(name)) +
    (WEIGHTS.perDigitShare * digitCount) / name.length
  );
}

function scorePosition(line: NameLine, earlierLines: NameLine[], nextLine?: NameLine): number {
  const isAddress = ({ concepts, row }: NameLine): boolean =>
    concepts.includes('address') && /\d/.test(row.text);
  const earlierNames = earlierLines.filter(earlier => scoreWording(earlier) > -1);
  if (earlierNames.length > 0 && earlierLines.some(isAddress)) {
    return WEIGHTS.perEarlierName * earlierNames.length + WEIGHTS.belowAddress;
  }
  const spellsOutLogo = earlierNames.some(
    ({ letters }) => letters.length > 3 && line.letters.includes(letters),
  );
  return (
    WEIGHTS.perEarlierName * Math.min(MAX_EARLIER_NAME_COUNT, earlierNames.length) +
    WEIGHTS.belowCompany *
      Number(earlierNames.some(({ concepts }) => concepts.includes('legalForm'))) +
    WEIGHTS.spellsOutLogo * Number(spellsOutLogo) +
    WEIGHTS.aboveAddress * Number(nextLine !== undefined && isAddress(nextLine))
  );
}
