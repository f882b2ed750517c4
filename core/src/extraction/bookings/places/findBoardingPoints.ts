import type { BookingFields, BookingKind, FieldValue } from '../Booking';
import type { Route } from './assignRoutes';
import { readLabel } from '../text/readLabel';
import { getSpanTokens, getSymbol, type Span, type Token } from '../text/Token';

const VALUE_PATTERN = /^(?:[a-z]{0,2}-?\d{1,3}[a-z]?(?:-[a-z])?|[a-z]|north|south|east|west)$/;

/** The terminal, and the gate or platform, at which `leg` departs. */
export function findBoardingPoints(
  tokens: Token[],
  kind: BookingKind,
  leg: Span,
  route: Route | undefined,
  range: Span,
): BookingFields {
  const departureIndexes = [leg.firstIndex, route?.origin.firstIndex ?? leg.firstIndex];
  const arrivalIndexes = [
    leg.lastIndex > leg.firstIndex && leg.lastIndex,
    route?.destination.firstIndex,
  ].filter(index => typeof index === 'number');
  const getDistance = (index: number, anchors: number[]): number =>
    Math.min(...anchors.map(anchor => (anchor < index ? index - anchor : Infinity)));
  const findValue = (symbol: string): FieldValue | undefined => {
    const firstIndex = range.firstIndex === 0 ? 0 : Math.min(...departureIndexes);
    const indexes = getSpanTokens(tokens, { ...range, firstIndex })
      .map((_, offset) => firstIndex + offset)
      .filter(index => isValueOf(tokens, index, symbol));
    const index = indexes.find((candidate, position) => {
      const labels = readLabel(tokens, candidate).map(token => token.symbol);
      // Arrivals have no gate, and of two values side by side the first is the departure's.
      const isDeparture =
        symbol === 'gate' ||
        labels.includes('depart') ||
        tokens[indexes[position + 1] ?? -1]?.lineIndex === tokens[candidate]?.lineIndex ||
        (leg.firstIndex === leg.lastIndex && getDistance(candidate, arrivalIndexes) > 8) ||
        getDistance(candidate, departureIndexes) <= getDistance(candidate, arrivalIndexes);
      return isDeparture && !labels.includes('arrive');
    });
    const text = tokens[index ?? -1]?.text.replace(symbol === 'terminal' ? /^t(?=\d)/ : '', '');
    return text ? { value: text.toUpperCase(), confidence: 1 } : undefined;
  };
  return kind === 'flight'
    ? { terminal: findValue('terminal'), gate: findValue('gate') }
    : { gate: findValue('platform') ?? findValue('gate') };
}

function isValueOf(tokens: Token[], index: number, symbol: string): boolean {
  const { text, letterCase } = tokens[index] as Token;
  if (!VALUE_PATTERN.test(text) || (letterCase === 'lower' && !/\d/.test(text))) {
    return false;
  }
  // East Asian languages put the word after the number.
  const isLabelAfter =
    getSymbol(tokens, index + 1) === symbol && /^\W/.test(tokens[index + 1]?.text ?? '');
  const [label] = readLabel(tokens, index);
  const isLabelBefore =
    label?.symbol === symbol &&
    (label.lineIndex === tokens[index]?.lineIndex || !/\w/.test(tokens[index + 1]?.text ?? ''));
  return isLabelAfter || isLabelBefore || (symbol === 'terminal' && /^t\d[a-z]?$/.test(text));
}
