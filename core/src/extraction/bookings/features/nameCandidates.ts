import type { BookingFamily } from '../Booking';
import { getSymbol, isCellBreak, type Span, type Token, type TokenizedText } from '../text/Token';
import {
  addFamilyFeatures,
  getBucket,
  listContextFeatures,
  readLineSymbols,
  type Candidate,
} from './contextFeatures';

/** Symbols that can begin or end the name of a business or a place. */
const NOUN_SYMBOLS = new Set([
  'word',
  'lodging',
  'restaurant',
  'venue',
  'station',
  'airport',
  'port',
  'street',
  'event',
  'seat',
  'bus',
]);
/** Symbols that can be inside a name, and can also border one. */
const LINK_SYMBOLS = new Set([
  'article',
  'de',
  'of',
  'and',
  'by',
  'a',
  'al',
  'as',
  'an',
  'en',
  'in',
  'on',
  'at',
  'no',
  'with',
  'digits',
  'code',
  'terminal',
  '-',
  '.',
  '/',
]);
/** Vocabulary words that names use too, as in "The Salt Room" or "Open Data Night". */
const AMBIGUOUS_SYMBOLS = new Set([
  'room',
  'night',
  'table',
  'gate',
  'opening',
  'closing',
  'previous',
  'journey',
  'airline',
  'meal',
  'row',
  'company',
  'secret',
  'ferry',
  'coach',
  'breakfast',
  'airportCode',
]);
const NON_NAME_SYMBOLS = new Set([
  ':',
  ',',
  '.',
  '?',
  'date',
  'time',
  'money',
  'email',
  'phoneNumber',
  'arrow',
  'possessive',
  'greeting',
  'thanks',
  'booking',
  'confirmation',
  'confirmed',
]);
const LEADING_SYMBOLS = new Set(['article', 'a', 'al', 'de', 'as']);
const PREPOSITION_SYMBOLS = new Set(['at', 'in', 'en', 'no', 'a', 'al', 'de', 'with', 'for', 'to']);
const MAX_NAME_TOKEN_COUNT = 9;
/** Names come early; the rest of a long text is terms and conditions. */
const MAX_TOKEN_COUNT = 1500;
const MAX_CANDIDATE_COUNT = 1200;

/** Runs of words that could name a hotel, a restaurant, an event or an end of a journey. */
export function listNameCandidates({ tokens }: TokenizedText, family: BookingFamily): Candidate[] {
  const spans = findNameSpans(tokens);
  const keys = spans.map(span => getNameKey(tokens, span));
  const counts = new Map<string, number>();
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));

  return spans.map((span, spanIndex) => {
    const symbols = tokens.slice(span.firstIndex, span.lastIndex + 1).map(token => token.symbol);
    const lineEndIndex = span.lastIndex + readLineSymbols(tokens, span.lastIndex + 1, 1).length + 1;
    const repeatBucket = getBucket(counts.get(keys[spanIndex] ?? '') ?? 0, [1, 2]);
    const features = [
      ...listContextFeatures(tokens, span),
      ...symbols.map(symbol => `inside:${symbol}`),
      ...readLineSymbols(tokens, lineEndIndex + 1, 1)
        .slice(0, 7)
        .map(symbol => `below:${symbol}`),
      ...listIntroductionFeatures(tokens, span.firstIndex),
      `first:${symbols[0]}`,
      `last:${symbols.at(-1)}`,
      `pattern:${symbols
        .filter((symbol, index) => symbol !== symbols[index - 1])
        .slice(0, 4)
        .join('+')}`,
      `length:${symbols.length}`,
      `splitsWord:${isHyphen(tokens, span.firstIndex - 1)}+${isHyphen(tokens, span.lastIndex + 1)}`,
      `repeats:${repeatBucket}+${Math.min(symbols.length, 3)}`,
      `position:${getBucket(span.firstIndex, [0, 10, 30, 80, 200])}`,
    ];
    return { ...span, features: addFamilyFeatures(features, family) };
  });
}

/** A hyphen joins words; a dash has spaces around it. */
function isHyphen(tokens: Token[], index: number): boolean {
  return getSymbol(tokens, index) === '-' && tokens[index - 1]?.end === tokens[index]?.start;
}

/** Treats "booking at the", "reserva en" and "Buchung im" alike. */
function listIntroductionFeatures(tokens: Token[], firstIndex: number): string[] {
  const index = firstIndex - (getSymbol(tokens, firstIndex - 1) === 'article' ? 2 : 1);
  return PREPOSITION_SYMBOLS.has(getSymbol(tokens, index))
    ? ['introduced', `introducedBy:${getSymbol(tokens, index - 1)}`]
    : [];
}

/** Equal for spans that spell the same name. */
export function getNameKey(tokens: Token[], { firstIndex, lastIndex }: Span): string {
  return tokens
    .slice(firstIndex, lastIndex + 1)
    .map(token => token.text)
    .join(' ');
}

function findNameSpans(tokens: Token[]): Span[] {
  const isNoun = (index: number): boolean => NOUN_SYMBOLS.has(getSymbol(tokens, index));
  const isNameWord = (index: number): boolean =>
    isNoun(index) || AMBIGUOUS_SYMBOLS.has(getSymbol(tokens, index));
  const spans: Span[] = [];
  for (let firstIndex = 0; firstIndex < Math.min(tokens.length, MAX_TOKEN_COUNT); firstIndex++) {
    const canStart =
      (isNameWord(firstIndex) || LEADING_SYMBOLS.has(getSymbol(tokens, firstIndex))) &&
      !isNoun(firstIndex - 1) &&
      getSymbol(tokens, firstIndex - 1) !== 'prose';
    for (
      let lastIndex = firstIndex;
      canStart && lastIndex < firstIndex + MAX_NAME_TOKEN_COUNT;
      lastIndex++
    ) {
      if (!isNameWord(lastIndex) && !LINK_SYMBOLS.has(getSymbol(tokens, lastIndex))) {
        break;
      }
      if (isNameWord(lastIndex) && !isNoun(lastIndex + 1)) {
        spans.push({ firstIndex, lastIndex });
      }
    }
    const cellEndIndex = findNameCellEnd(tokens, firstIndex);
    const latestSpan = spans.at(-1);
    if (
      cellEndIndex &&
      (latestSpan?.firstIndex !== firstIndex || latestSpan.lastIndex !== cellEndIndex)
    ) {
      spans.push({ firstIndex, lastIndex: cellEndIndex });
    }
  }
  return spans.slice(0, MAX_CANDIDATE_COUNT);
}

/** The end of a short cell that is mostly unknown words, such as "Sunny flat with two rooms". */
function findNameCellEnd(tokens: Token[], firstIndex: number): number | undefined {
  if (
    !isCellBreak(getSymbol(tokens, firstIndex - 1)) &&
    getSymbol(tokens, firstIndex - 1) !== ':'
  ) {
    return undefined;
  }
  const line = readLineSymbols(tokens, firstIndex, 1);
  const symbols = line.includes('tab') ? line.slice(0, line.indexOf('tab')) : line;
  const wordCount = symbols.filter(symbol => NOUN_SYMBOLS.has(symbol)).length;
  return symbols.length <= MAX_NAME_TOKEN_COUNT &&
    wordCount >= Math.max(2, symbols.length / 2) &&
    !symbols.some(symbol => NON_NAME_SYMBOLS.has(symbol))
    ? firstIndex + symbols.length - 1
    : undefined;
}
