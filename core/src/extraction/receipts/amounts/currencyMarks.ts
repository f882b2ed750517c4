import { CURRENCIES } from '../../../foundation/regions/regions';
import { getMatchSpan, type ReceiptRow, type Span } from '../layout/ReceiptRow';
import { DISTINCT_SYMBOLS, WEAK_SYMBOLS, WORD_LIKE_CODES } from '../vocabulary/currencySymbols';

interface MarkMeaning {
  currencies: string[];
  /** False when the text may mean something other than money. */
  isDistinct: boolean;
}

/** A printed currency sign, code or name. */
export interface CurrencyMark extends MarkMeaning, Span {
  row: ReceiptRow;
}

const listMeanings = (
  table: Record<string, string>,
  isDistinct: boolean,
): [string, MarkMeaning][] =>
  Object.entries(table).flatMap(([codes, symbols]) =>
    symbols
      .split(' ')
      .map((symbol): [string, MarkMeaning] => [
        symbol,
        { currencies: codes.split(' '), isDistinct },
      ]),
  );
const SYMBOL_MEANINGS = new Map([
  ...listMeanings(WEAK_SYMBOLS, false),
  ...listMeanings(DISTINCT_SYMBOLS, true),
]);
const CURRENCY_CODES = new Set(CURRENCIES.map(currency => currency.code));
const MARK_PATTERN =
  /\b(us|ca?|au?|nz|hk|nt|sg?|mx|r)\$|\bs\/(?![a-z])|[\p{Sc}元円원]|บาท|[\u05d0-\u064a][."][\u05d0-\u064a]|[a-z\u00c0-\u0e7f]+/giu;
const MARK_GAP_PATTERN = /^[\s.,:*=()-]*$/;

export function listCurrencyMarks(row: ReceiptRow): CurrencyMark[] {
  return [...row.text.matchAll(MARK_PATTERN)].flatMap(match => {
    const meaning = findMeaning(match[0]);
    return meaning ? [{ ...meaning, ...getMatchSpan(match), row }] : [];
  });
}

/** The mark directly before or after the number at `span`. */
export function findAdjacentMark(marks: CurrencyMark[], span: Span): CurrencyMark | null {
  const adjacentMarks = marks.filter(({ row, start, end, isDistinct }) => {
    const gap =
      end <= span.start ? row.text.slice(end, span.start) : row.text.slice(span.end, start);
    return isDistinct || end - start > 1 ? MARK_GAP_PATTERN.test(gap) : gap === '';
  });
  return adjacentMarks.find(mark => mark.isDistinct) ?? adjacentMarks[0] ?? null;
}

function findMeaning(text: string): MarkMeaning | undefined {
  const code = text.toUpperCase();
  if (CURRENCY_CODES.has(code)) {
    const isDistinct = (text === code || code === 'EUR') && !WORD_LIKE_CODES.includes(code);
    return { currencies: [code], isDistinct };
  }
  return SYMBOL_MEANINGS.get(text.toLowerCase().replace(/[."]/, ''));
}
