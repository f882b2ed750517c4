import type { BookingKind } from '../Booking';
import { findTokenSpans, type Token, type TokenizedText } from '../text/Token';
import {
  getBucket,
  listContextFeatures,
  readContentSymbols,
  type Candidate,
} from './contextFeatures';
import { hasAirlineDesignator } from './kindFeatures';

export const CODE_LABEL_SYMBOLS = new Set([
  'booking',
  'confirmation',
  'number',
  'codeLabel',
  'reference',
  'locator',
]);
/** Letter sequences that words of the supported languages rarely have. */
export const UNPRONOUNCEABLE_PATTERN =
  /[^aeiouy]{4}|q[^u]|(.)\1\1|[jvwxz][^aeiouy]|[^aeiounrl][jxz]|^[^aeiousy][^aeiouyhlrn]/;
/** Stricter, because long German and Dutch words have runs of consonants. */
const LONG_CODE_PATTERN = /[^aeiouy]{6}|^[^aeiousy][^aeiouyhlrnw]|(.)\1\1/;
const MAX_WORDLIKE_CODE_LENGTH = 8;
const NEARBY_TOKEN_COUNT = 16;

/** Tokens that could be a confirmation or a flight number. A code may consist of letters only. */
export function listCodeCandidates({ tokens }: TokenizedText, kind: BookingKind): Candidate[] {
  const isFlight = kind === 'flight';
  return findTokenSpans(tokens, (token, index) => isCodeCandidate(tokens, token, index)).map(
    span => {
      const token = tokens[span.firstIndex] as Token;
      const form = token.symbol === 'word' ? 'letters' : 'alphanumeric';
      const shape = `${token.symbol}.${token.shape}`;
      const contextFeatures = listContextFeatures(tokens, span);
      const nearbySymbols = tokens
        .slice(
          Math.max(0, span.firstIndex - NEARBY_TOKEN_COUNT),
          span.firstIndex + NEARBY_TOKEN_COUNT,
        )
        .map(({ symbol }) => symbol);
      const features = [
        ...contextFeatures,
        ...contextFeatures
          .filter(feature => /^(?:bias|left|right|around|label:|column|lineLength)/.test(feature))
          .map(feature => `${form}/${feature}`),
        `shape:${shape}+${isFlight}`,
        `length:${shape}+${getBucket(token.value.length, [3, 4, 5, 6, 8, 12])}`,
        `designator:${hasAirlineDesignator(token)}+${isFlight}`,
        `nearTime:${token.symbol}+${nearbySymbols.includes('time')}`,
        `nearAirport:${token.symbol}+${nearbySymbols.includes('airportCode')}`,
        `position:${getBucket(span.firstIndex, [15, 60, 200])}`,
        `unpronounceable:${form}+${UNPRONOUNCEABLE_PATTERN.test(token.text)}`,
      ];
      return { ...span, features: [...new Set(features)] };
    },
  );
}

function isCodeCandidate(
  tokens: Token[],
  { symbol, text, header = [] }: Token,
  index: number,
): boolean {
  return (
    symbol === 'code' ||
    symbol === 'flightCode' ||
    (symbol === 'word' &&
      /^[a-z]{5,12}$/.test(text) &&
      (text.length <= MAX_WORDLIKE_CODE_LENGTH || LONG_CODE_PATTERN.test(text)) &&
      [...readContentSymbols(tokens, index - 1, -1), ...header.map(label => label.symbol)].some(
        label => CODE_LABEL_SYMBOLS.has(label),
      ))
  );
}
