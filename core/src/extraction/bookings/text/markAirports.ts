import type { AirportDirectory } from '../../../airports/AirportDirectory';
import { foldText } from '../../printed/foldText';
import { getSymbol, isCellBreak, matchMeanings, type Token } from './Token';

const isRouteToken = matchMeanings(
  'newline tab - arrow / : , to from time date flightCode airportCode depart arrive ( ) at on . terminal',
);
const isNeverAirport = matchMeanings(
  'zone party locator person payment flightCode digits time date money honorific company train',
);
const NEARBY_TOKEN_COUNT = 4;

/**
 * Changes the symbol of IATA codes to `airportCode`. Most three-letter words are some airport's
 * code, so one counts only in capitals: in parentheses, beside no other word, or with its city.
 */
export function markAirports(tokens: Token[], airports: AirportDirectory): void {
  const words = new Set(tokens.map(token => token.text));
  const isRouteNeighbor = (index: number): boolean =>
    isRouteToken(tokens[index]) ||
    (tokens[index]?.symbol === 'word' && tokens[index].text.length === 3);

  tokens.forEach((token, index) => {
    const airport =
      token.text.length === 3 &&
      (token.letterCase ?? 'upper') === 'upper' &&
      !isNeverAirport(token) &&
      airports.findByCode(token.text);
    if (!airport) {
      return;
    }
    const [before, after] = [getSymbol(tokens, index - 1), getSymbol(tokens, index + 1)];
    const cityWords = foldText(airport.city).split(/[ -]/);
    const isCityNamed = airport.city.length > 3 && cityWords.every(word => words.has(word));
    const isInRoute = isRouteNeighbor(index - 1) && isRouteNeighbor(index + 1);
    // The "San" of "San Diego" is part of the name.
    const beginsName = after === 'word' && tokens[index + 1]?.text === cityWords[1];
    const isBesideCity = tokens
      .slice(Math.max(0, index - NEARBY_TOKEN_COUNT), index + NEARBY_TOKEN_COUNT)
      .some(other => other !== token && other.text === cityWords.at(-1));
    const standsOut =
      token.letterCase === 'upper' &&
      airports.isMajor(airport) &&
      (isRouteToken(tokens[index - 1]) ? tokens[index + 1] : tokens[index - 1])?.letterCase ===
        'capitalized' &&
      isRouteToken(tokens[index - 1]) !== isRouteToken(tokens[index + 1]) &&
      [before, after].includes('word');
    const isCode =
      token.symbol === 'word'
        ? isInRoute || isCityNamed
        : isBesideCity ||
          (isInRoute && (isCityNamed || /-|arrow|airportCode/.test(before + after))) ||
          (token.symbol === 'article' && isCellBreak(before) && isCellBreak(after));
    if ((before === '(' && after === ')') || ((isCode || standsOut) && !beginsName)) {
      token.symbol = 'airportCode';
    }
  });
}
