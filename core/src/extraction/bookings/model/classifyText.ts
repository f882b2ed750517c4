import type { BookingKind } from '../Booking';
import { readContentSymbols } from '../features/contextFeatures';
import { hasAirlineDesignator, listKindFeatures } from '../features/kindFeatures';
import { findLabelledRole } from '../features/timeFeatures';
import { matchMeanings, type Token } from '../text/Token';
import { getModel } from './getModel';
import { predictProbabilities } from './LinearModel';

const STAY_SYMBOLS = new Set(['lodging', 'property', 'room', 'night', 'stay', 'checkOut']);
const isDiningWord = matchMeanings('restaurant table meal party');
const isRentalWord = matchMeanings('car rental pickUp');

/** The most probable kind among those that the text does not rule out. */
export function classifyText(tokens: Token[]): BookingKind | 'none' {
  const model = getModel('kind');
  const hasLabelledDate = (label: string): boolean =>
    tokens.some(
      (token, index) =>
        token.symbol === 'date' && readContentSymbols(tokens, index - 1, -1)[0] === label,
    );
  const hasLabelledTime = (role: string): boolean =>
    tokens.some(
      (token, index) => token.symbol === 'time' && findLabelledRole(tokens, index) === role,
    );
  const excludedLabels = [
    !hasFlightEvidence(tokens) && 'flight',
    !hasStayEvidence(tokens) && 'hotel',
    (!tokens.some(isDiningWord) || (hasLabelledTime('start') && hasLabelledTime('end'))) &&
      'restaurant',
    !tokens.some(isRentalWord) && 'car',
    hasLabelledDate('checkIn') && hasLabelledDate('checkOut') && 'none',
  ];
  const probabilities = predictProbabilities(model, listKindFeatures(tokens)).map(
    (probability, index) => (excludedLabels.includes(model.labels[index] ?? '') ? 0 : probability),
  );
  return model.labels[probabilities.indexOf(Math.max(...probabilities))] as BookingKind | 'none';
}

/** One airport code can be a first name, and a train's number can look like a flight's. */
function hasFlightEvidence(tokens: Token[]): boolean {
  const countTokens = (...symbols: string[]): number =>
    tokens.filter(token => symbols.includes(token.symbol)).length;
  return (
    countTokens('flight', 'airline') > 0 ||
    countTokens('airport', 'airportCode') > 1 ||
    (tokens.some(hasAirlineDesignator) && countTokens('train', 'bus', 'ferry') === 0)
  );
}

/** Without a word for lodging, only an arrival before a departure makes a stay. */
function hasStayEvidence(tokens: Token[]): boolean {
  const firstMovement = tokens.find(({ symbol }) =>
    ['arrive', 'checkIn', 'depart'].includes(symbol),
  );
  return (
    tokens.some(({ symbol }) => STAY_SYMBOLS.has(symbol)) ||
    (firstMovement?.symbol ?? 'depart') !== 'depart'
  );
}
