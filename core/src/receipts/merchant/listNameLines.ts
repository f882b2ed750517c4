import type { ReceiptRow } from '../layout/ReceiptRow';
import { GREETING_PATTERN, HEADER_TERMS, type HeaderConcept } from '../vocabulary/headerTerms';
import { splitWords } from '../vocabulary/splitWords';
import { TermMatcher } from '../vocabulary/TermMatcher';
import { BUSINESS_MATCHER } from './findCategory';

/** A row, or a pair of rows, read as a possible name. */
export interface NameLine {
  name: string;
  row: ReceiptRow;
  lastRow: ReceiptRow;
  concepts: HeaderConcept[];
  followsGreeting: boolean;
}

export const HEADER_MATCHER = new TermMatcher([HEADER_TERMS], { allowsEdits: true });
const MAX_NAME_LENGTH = 80;
/** A registration or branch number after the name, with whatever follows it. */
const TRAILING_NUMBER_PATTERN = /\s*([(（<][^()]{0,10}\d{4,}|#\s?\d|\s\S{0,4}\d{5,}).*$/;
const DECORATION_PATTERN = /^[^\p{L}\p{N}(&]+|[^\p{L}\p{M}\p{N}.)&]+$/gu;

export function listNameLines(rows: ReceiptRow[]): NameLine[] {
  const lines = rows.map(createNameLine);
  return lines.map((line, index) => {
    const next = lines[index + 1];
    return next && isContinuedBy(line, next)
      ? {
          ...line,
          name: `${line.name} ${next.name}`,
          lastRow: next.row,
          concepts: [...line.concepts, ...next.concepts],
        }
      : line;
  });
}

/** True for a name such as `Sdn Bhd` or `Restaurant`, which tells no merchant from another. */
export function isGenericName(name: string): boolean {
  const words = splitWords(name).filter(word => word.length > 1);
  return (
    words.length <= 3 &&
    words.every(word => /^[a-z]{2,11}$/.test(word) && listConcepts(word).length > 0)
  );
}

function createNameLine(row: ReceiptRow): NameLine {
  const text = row.cells
    .map(cell => cell.box.text.normalize('NFKC'))
    .join(' ')
    .replace(/\p{C}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(DECORATION_PATTERN, '');
  const name = text
    .replace(GREETING_PATTERN, '')
    .replace(TRAILING_NUMBER_PATTERN, '')
    .slice(0, MAX_NAME_LENGTH)
    .replace(DECORATION_PATTERN, '');
  return {
    name,
    row,
    lastRow: row,
    concepts: listConcepts(name),
    followsGreeting: GREETING_PATTERN.test(text),
  };
}

function listConcepts(text: string): HeaderConcept[] {
  const concepts = HEADER_MATCHER.listMatches(text);
  return BUSINESS_MATCHER.listMatches(text).length > 0 ? [...concepts, 'trade'] : concepts;
}

function isContinuedBy(line: NameLine, next: NameLine): boolean {
  const isNamePart = ({ name, concepts }: NameLine): boolean =>
    /\p{L}{2}/u.test(name) &&
    !/\d{3}/.test(name) &&
    !concepts.includes('address') &&
    !concepts.includes('boilerplate');
  return (
    isNamePart(line) &&
    isNamePart(next) &&
    (line.name.endsWith('&') ||
      next.name.startsWith('&') ||
      (next.concepts.length > 0 && isGenericName(next.name)) ||
      (line.concepts.includes('trade') && isGenericName(line.name)))
  );
}
