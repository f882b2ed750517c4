import { getDeclaration, type AnyRecord } from '../records/recordTypes';
import { normalizeSearchText } from '../foundation/text/normalizeSearchText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface TextRange {
  start: number;
  end: number;
}

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 90;

/** The length of the shortest prefix of `text` whose normalized form has `normalizedLength` units. */
function findPrefixLength(text: string, normalizedLength: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (normalizeSearchText(text.slice(0, middle)).length >= normalizedLength) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** The first occurrence of each term, as ranges of the original text, in order. */
function findMatchRanges(text: string, terms: string[]): TextRange[] {
  const normalizedText = normalizeSearchText(text);
  const phrase = terms.join('');
  return (
    normalizedText.includes(phrase) ? [phrase] : terms.filter(term => normalizedText.includes(term))
  )
    .map(term => {
      const index = normalizedText.indexOf(term);
      const firstCharacterEnd = findPrefixLength(text, index + 1);
      const end = findPrefixLength(text, index + term.length);
      const isSurrogatePair = (text.codePointAt(firstCharacterEnd - 2) ?? 0) > 0xffff;
      return {
        start: firstCharacterEnd - (isSurrogatePair ? 2 : 1),
        end: end + (/^\p{M}+/u.exec(text.slice(end))?.[0].length ?? 0),
      };
    })
    .sort((left, right) => left.start - right.start);
}

export function highlightMatches(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const { start, end } of findMatchRanges(text, terms)) {
    segments.push(
      { text: text.slice(position, start), isMatch: false },
      { text: text.slice(Math.max(position, start), end), isMatch: true },
    );
    position = Math.max(position, end);
  }
  return [...segments, { text: text.slice(position), isMatch: false }].filter(
    segment => segment.text,
  );
}

/** An excerpt of the field that explains a match which the record's title does not. */
export function findMatchExcerpt({ type, data }: AnyRecord, terms: string[]): string | undefined {
  const declaration = getDeclaration(type);
  const title = normalizeSearchText(declaration.getTitle(data));
  const remainingTerms = terms.filter(term => !title.includes(term));
  if (remainingTerms.length === 0) {
    return undefined;
  }
  // A document's number stays masked until it is tapped on the document itself.
  const visibleTexts = declaration
    .listSearchTexts?.(data)
    .filter(text => type !== 'document' || text !== data.number);
  for (const text of visibleTexts ?? []) {
    const [range] = findMatchRanges(text, remainingTerms);
    if (range) {
      const start =
        text.length <= EXCERPT_LENGTH ? 0 : Math.max(0, range.start - EXCERPT_LEAD_LENGTH);
      const end = start + EXCERPT_LENGTH;
      return `${start > 0 ? '…' : ''}${text.slice(start, end).replace(/\s+/g, ' ')}${end < text.length ? '…' : ''}`;
    }
  }
  return undefined;
}
