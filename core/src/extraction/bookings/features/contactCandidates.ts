import type { BookingFamily } from '../Booking';
import {
  findTokenSpans,
  getSymbol,
  isCellBreak,
  type Span,
  type Token,
  type TokenizedText,
} from '../text/Token';
import { isKeyword } from '../vocabulary/findConcept';
import {
  getBucket,
  listContextFeatures,
  readContentSymbols,
  readLineSymbols,
  type Candidate,
} from './contextFeatures';

const ADDRESS_END_SYMBOLS = new Set([
  ':',
  'phone',
  'phoneNumber',
  'email',
  'date',
  'time',
  'money',
]);
const LOCALITY_SYMBOLS = new Set([
  'word',
  'code',
  'flightCode',
  'digits',
  'airportCode',
  'de',
  'article',
  ',',
  '-',
]);
const MAX_ADDRESS_TOKEN_COUNT = 24;
const MAX_LOCALITY_TOKEN_COUNT = 7;
const SECTION_TOKEN_COUNT = 25;
const MAX_CANDIDATE_COUNT = 50;

export function listPhoneCandidates({ tokens }: TokenizedText, family: BookingFamily): Candidate[] {
  return describeSpans(
    tokens,
    findTokenSpans(tokens, token => token.symbol === 'phoneNumber'),
    family,
  );
}

/** Cells that have a street and a number or follow an address label, with their postcode line. */
export function listAddressCandidates(
  { tokens }: TokenizedText,
  family: BookingFamily,
): Candidate[] {
  const spans: Span[] = [];
  let firstIndex = 0;
  for (let index = 0; index <= tokens.length; index++) {
    const symbol = getSymbol(tokens, index);
    if (isCellBreak(symbol) || ADDRESS_END_SYMBOLS.has(symbol) || symbol === 'address') {
      const span = { firstIndex, lastIndex: index - 1 };
      if (isAddressLike(tokens, span)) {
        spans.push({ firstIndex, lastIndex: span.lastIndex + countLocalityTokens(tokens, index) });
      }
      firstIndex = index + 1;
    }
  }
  return describeSpans(tokens, spans, family);
}

function isAddressLike(tokens: Token[], { firstIndex, lastIndex }: Span): boolean {
  if (lastIndex <= firstIndex || lastIndex - firstIndex >= MAX_ADDRESS_TOKEN_COUNT) {
    return false;
  }
  const symbols = tokens.slice(firstIndex, lastIndex + 1).map(token => token.symbol);
  const hasNumber = symbols.includes('digits') || symbols.includes('code');
  const hasLabel = readContentSymbols(tokens, firstIndex - 1, -1)[0] === 'address';
  return [hasNumber, hasLabel, symbols.includes('street')].filter(Boolean).length >= 2;
}

/** The length of a following line such as "1100 Wien", with its line break; otherwise 0. */
function countLocalityTokens(tokens: Token[], breakIndex: number): number {
  const symbols = readLineSymbols(tokens, breakIndex + 1, 1);
  const isLocality =
    getSymbol(tokens, breakIndex) === 'newline' &&
    symbols.length <= MAX_LOCALITY_TOKEN_COUNT &&
    symbols.includes('word') &&
    symbols.includes('code') &&
    symbols.every(symbol => LOCALITY_SYMBOLS.has(symbol));
  return isLocality ? symbols.length + 1 : 0;
}

function describeSpans(tokens: Token[], spans: Span[], family: BookingFamily): Candidate[] {
  const listSymbols = (startIndex: number, endIndex: number): string[] =>
    tokens.slice(Math.max(0, startIndex), endIndex).map(token => token.symbol);
  return spans.slice(0, MAX_CANDIDATE_COUNT).map((span, spanIndex) => {
    const features = [
      ...listContextFeatures(tokens, span),
      ...listSymbols(span.firstIndex, span.lastIndex + 1).map(symbol => `inside:${symbol}`),
      ...listSymbols(span.firstIndex - SECTION_TOKEN_COUNT, span.firstIndex)
        .filter(isKeyword)
        .map(symbol => `section:${symbol}`),
      `family:${family}`,
      `ordinal:${getBucket(spanIndex, [0, 1])}`,
    ];
    return { ...span, features: [...new Set(features)] };
  });
}
