import { COLUMN_SEPARATOR, type ReceiptRow } from '../layout/ReceiptRow';
import { BUSINESS_TERMS } from '../vocabulary/categoryTerms';
import {
  GREETING_PATTERN,
  NAME_AND_ADDRESS_TERMS,
  BOILERPLATE_TERMS,
  type HeaderConcept,
} from '../vocabulary/headerTerms';
import { splitWords } from '../vocabulary/splitWords';
import { listTerms, TermMatcher } from '../vocabulary/TermMatcher';
import { findChain } from './findChain';

/** A row, or a pair of rows, read as a possible name. */
export interface NameLine {
  name: string;
  /** The name's folded letters, without spaces. */
  letters: string;
  row: ReceiptRow;
  lastRow: ReceiptRow;
  concepts: HeaderConcept[];
  followsGreeting: boolean;
  isChain: boolean;
  /** Relative to the receipt's median row. */
  height: number;
  confidence: number;
}

const EXACT_MATCHER = new TermMatcher(
  listTerms([NAME_AND_ADDRESS_TERMS, { trade: Object.values(BUSINESS_TERMS).join() }]),
);
const TOLERANT_MATCHER = new TermMatcher(listTerms([BOILERPLATE_TERMS], { allowsEdits: true }));
const MAX_NAME_LENGTH = 80;
const MAX_BRANCH_LENGTH = 18;
const MIN_LOGO_HEIGHT = 1.2;
const MIN_LEGIBLE_CONFIDENCE = 0.8;
const MIN_FOOTER_CONFIDENCE = 0.9;
/** A registration or branch number after the name, with whatever follows it. */
const TRAILING_NUMBER_PATTERN = /\s*([({<[][^()]{0,12}\d{4,}|#\s?\d|\s\S{0,4}\d{5,}).*$/;
/** A phone number, an address or an owner on the name's row. */
const TRAILING_DETAIL_PATTERN =
  /(\p{L}.{2,3}?)(?: ?\/ .*| (?:tel|phone|ph)\b.*\d.*|, [^,]{4,} \d{1,4}[a-z]?)$/iu;
const DECORATION_PATTERN = /^[^\p{L}\p{N}(&]+|[^\p{L}\p{M}\p{N}.)&]+$/gu;
/** A postal code before a town, or a house number after a street. */
const ADDRESS_PATTERN =
  /(^|[ ,-])\d{2}[- ]?\d{3} ?\p{L}{3}|\p{L}{4}\.? \d{1,3}[a-z]?,|\d[号號楼樓]|[市区區].*\d/u;

/** A short row that ends in a number is a street when a postal code follows it. */
const STREET_LINE_PATTERN = /^.{3,26}\d[a-z]?$/i;
const POSTAL_LINE_PATTERN = /^([A-Z]{1,2}-)?\d[\d -]{2,4}\d ?\p{L}/u;
export const CONTINUATION_PATTERN = /^(&|(and|of|de|di|du|am|und) )/;

/** An ideograph or a Hangul syllable carries about as much as two letters. */
export const countLetters = (text: string): number =>
  (text.match(/[\p{L}&]/gu)?.length ?? 0) + (text.match(/[&\u3040-\ud7af]/g)?.length ?? 0);

const getRowHeight = (row: ReceiptRow): number => Math.max(...row.cells.map(cell => cell.height));

export function listNameLines(rows: ReceiptRow[], headerRowCount: number): NameLine[] {
  const heights = rows.map(getRowHeight).sort((first, second) => first - second);
  const medianHeight = heights[rows.length >> 1] ?? 1;
  const lines = rows.slice(0, headerRowCount).map(row => createNameLine(row, medianHeight));
  return lines.map((line, index) => {
    const next = lines[index + 1];
    if (
      next &&
      index > 0 &&
      STREET_LINE_PATTERN.test(line.name) &&
      POSTAL_LINE_PATTERN.test(next.row.text)
    ) {
      return { ...line, concepts: [...line.concepts, 'address'] };
    }
    if (!next || !isContinuedBy(line, next)) {
      return line;
    }
    const concepts = [...line.concepts, ...next.concepts];
    const name = `${line.name} ${next.name}`;
    const chain = findChain(name);
    const isWholeChain = chain?.start === 0 && chain.end === name.length;
    return {
      ...line,
      name: isWholeChain && !chain.isExact ? chain.name : name,
      isChain: line.isChain || isWholeChain,
      lastRow: next.row,
      concepts,
    };
  });
}

/** True for a name such as `Sdn Bhd` or `Restaurant`, which tells no merchant from another. */
export function isGenericName(name: string): boolean {
  const words = splitWords(name).filter(word => word.length > 1);
  return (
    words.length > 0 &&
    words.length <= 3 &&
    words.every(word => /^[a-z]{2,11}$/.test(word) && listConcepts(word).length > 0)
  );
}

/** The name on a row below the header, if a greeting or a legal form marks it as one. */
export function findMarkedName(rows: ReceiptRow[]): NameLine | undefined {
  return rows
    .filter(
      ({ text }) =>
        !text.includes(COLUMN_SEPARATOR) &&
        (GREETING_PATTERN.test(text) || endsWithLegalForm(text)),
    )
    .map(row => createNameLine(row, getRowHeight(row)))
    .find(
      line =>
        isNamePart(line) &&
        line.confidence >= MIN_FOOTER_CONFIDENCE &&
        line.letters.length > 3 &&
        !isGenericName(line.name) &&
        !/^(us|our)\b/i.test(line.name),
    );
}

/** Two-letter forms, such as `KG`, are also units and tax codes. */
function endsWithLegalForm(text: string): boolean {
  const lastWord = splitWords(text).at(-1) ?? '';
  return lastWord.length > 2 && EXACT_MATCHER.listMatches(lastWord).includes('legalForm');
}

function createNameLine(row: ReceiptRow, medianHeight: number): NameLine {
  const confidence = Math.max(
    ...row.cells.map(({ box }) =>
      // A line's confidence is that of its least certain digit, which can be a misread letter.
      Math.max(box.confidence ?? 1, /\p{L}[01]\p{L}/u.test(box.text) ? MIN_LEGIBLE_CONFIDENCE : 0),
    ),
  );
  // A logo beside the name is read as a spurious character or two.
  const text = row.cells
    .filter(({ box }) => box.text.length > 3 || (box.confidence ?? 1) >= MIN_LEGIBLE_CONFIDENCE)
    .map(cell => cell.box.text.normalize('NFKC'))
    .join(' ')
    .replace(/\p{C}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/([a-z])1(?=[a-z])/g, '$1l')
    .replace(/([A-Z])0(?=[A-Z]{2})/g, '$1O')
    .replace(/([A-Z])1(?=[A-Z]{2})/g, '$1I')
    .replace(/ ?['’`] ?(?=s\b)/gi, "'")
    .replace(DECORATION_PATTERN, '');
  const printedName = text
    .replace(GREETING_PATTERN, '')
    .replace(TRAILING_NUMBER_PATTERN, '')
    .replace(TRAILING_DETAIL_PATTERN, '$1')
    .replace(/["“”„«»]/g, '')
    .slice(0, MAX_NAME_LENGTH)
    .replace(DECORATION_PATTERN, '');
  const chain = findChain(printedName);
  // A name that only resembles a chain's, and has further words, is that of another shop.
  const isChain = chain !== undefined && (chain.isExact || chain.end === printedName.length);
  const isMostlyBranch =
    isChain &&
    printedName.length > chain.name.length + MAX_BRANCH_LENGTH &&
    !endsWithLegalForm(printedName);
  const name = isChain && (!chain.isExact || isMostlyBranch) ? chain.name : printedName;
  return {
    name,
    letters: splitWords(name).join(''),
    row,
    lastRow: row,
    concepts: [
      ...listConcepts(printedName),
      ...(ADDRESS_PATTERN.test(text) ? (['address'] as const) : []),
    ],
    followsGreeting: GREETING_PATTERN.test(text),
    isChain,
    height: getRowHeight(row) / medianHeight,
    // A logo's lettering has a low confidence even when it is read correctly.
    confidence: isChain && chain.isExact ? 1 : confidence,
  };
}

export function isBoilerplate(text: string): boolean {
  return TOLERANT_MATCHER.listMatches(text).includes('boilerplate');
}

function listConcepts(text: string): HeaderConcept[] {
  return [...EXACT_MATCHER.listMatches(text), ...TOLERANT_MATCHER.listMatches(text)];
}

function isNamePart({ name, concepts, confidence }: NameLine): boolean {
  return (
    /\p{L}{2}/u.test(name) &&
    !/\d{3}/.test(name) &&
    confidence >= MIN_LEGIBLE_CONFIDENCE &&
    !concepts.includes('address') &&
    !concepts.includes('boilerplate')
  );
}

function isContinuedBy(line: NameLine, next: NameLine): boolean {
  const isTwoLineLogo =
    Math.min(line.height, next.height) >= MIN_LOGO_HEIGHT &&
    line.name.length + next.name.length < 28;
  return (
    isNamePart(line) &&
    isNamePart(next) &&
    !next.isChain &&
    !next.letters.includes(line.letters) &&
    (line.name.endsWith('&') ||
      CONTINUATION_PATTERN.test(next.name) ||
      isGenericName(next.name) ||
      (!line.concepts.includes('legalForm') && (isGenericName(line.name) || isTwoLineLogo)))
  );
}
