import { findMarkMeaning, type MarkMeaning } from '../../foundation/money/currencySymbols';
import { getMatchSpan, type Span } from './Span';

/** A printed currency sign, code or name. */
export interface CurrencyMark extends MarkMeaning, Span {}

const MARK_PATTERN =
  /\b(us|ca?|au?|nz|hk|nt|sg?|mx|r)\$|\bs\/(?![a-z])|[\p{Sc}元円원]|บาท|[\u05d0-\u064a][."][\u05d0-\u064a]|[a-z\u00c0-\u0e7f]+/giu;
const MARK_GAP_PATTERN = /^[\s.,:*=()-]*$/;

export function listCurrencyMarks(line: string): CurrencyMark[] {
  return [...line.matchAll(MARK_PATTERN)].flatMap(match => {
    const meaning = findMarkMeaning(match[0]);
    return meaning ? [{ ...meaning, ...getMatchSpan(match) }] : [];
  });
}

/** The mark directly before or after the number at `span`. */
export function findAdjacentMark(
  line: string,
  marks: CurrencyMark[],
  span: Span,
): CurrencyMark | null {
  const adjacentMarks = marks.filter(({ start, end, isDistinct }) => {
    const gap = end <= span.start ? line.slice(end, span.start) : line.slice(span.end, start);
    return isDistinct || end - start > 1 ? MARK_GAP_PATTERN.test(gap) : gap === '';
  });
  return adjacentMarks.find(mark => mark.isDistinct) ?? adjacentMarks[0] ?? null;
}
