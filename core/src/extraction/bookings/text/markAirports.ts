import type { AirportDirectory } from '../../../airports/AirportDirectory';
import { foldText } from './normalizeBookingText';
import { getSymbol, isCellBreak, type Token } from './Token';

const ROUTE_SYMBOLS = new Set([
  'newline',
  'tab',
  '-',
  'arrow',
  '/',
  ':',
  ',',
  'to',
  'from',
  'time',
  'date',
  'flightCode',
  'airportCode',
  'depart',
  'arrive',
  '(',
  'at',
  'on',
  '.',
]);

/**
 * Changes the symbol of IATA codes to `airportCode`. Most three-letter words are some airport's
 * code, so one counts only in parentheses, beside no other word, or when the text names its city.
 */
export function markAirports(
  tokens: Token[],
  foldedText: string,
  airports: AirportDirectory,
): void {
  const cityMentions = new Map<string, boolean>();
  const isCityMentioned = (city: string): boolean => {
    if (!cityMentions.has(city)) {
      cityMentions.set(city, city.length > 3 && foldedText.includes(foldText(city)));
    }
    return cityMentions.get(city) === true;
  };
  const isRouteNeighbor = (index: number): boolean =>
    ROUTE_SYMBOLS.has(getSymbol(tokens, index)) ||
    (tokens[index]?.symbol === 'word' && tokens[index].text.length === 3);

  tokens.forEach((token, index) => {
    if (!/^[a-z]{3}$/.test(token.text)) {
      return;
    }
    const [previousSymbol, nextSymbol] = [
      getSymbol(tokens, index - 1),
      getSymbol(tokens, index + 1),
    ];
    const isEnclosed = previousSymbol === '(' && nextSymbol === ')';
    const isWholeCell = isCellBreak(previousSymbol) && isCellBreak(nextSymbol);
    const isPlainWord = token.symbol === 'word';
    const airport =
      (isEnclosed || isPlainWord || (isWholeCell && token.symbol === 'article')) &&
      airports.findByCode(token.text);
    if (
      airport &&
      !['zone', 'party', 'locator'].includes(token.symbol) &&
      (isEnclosed ||
        (isRouteNeighbor(index - 1) && isRouteNeighbor(index + 1)) ||
        isCityMentioned(airport.city))
    ) {
      token.symbol = 'airportCode';
    }
  });
}
