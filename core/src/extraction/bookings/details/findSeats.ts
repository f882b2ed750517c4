import type { BookingKind } from '../Booking';
import type { Mention } from '../model/assignRoles';
import { getRuleConfidence } from '../model/sumWeights';
import { readLabel } from '../text/readLabel';
import {
  getSymbol,
  isCellBreak,
  joinSymbols,
  matchMeanings,
  type Token,
  type TokenizedText,
} from '../text/Token';

const FLIGHT_SEAT_PATTERN = /^0?\d{1,2}[a-l]$/;
const SEAT_PATTERN = /^[a-z]?\d{1,3}[a-z]?$/;
/** In tokens: how far a flight's seat can follow the word for a seat or a passenger. */
const MAX_LABEL_DISTANCE = 60;
const MAX_COACH_DISTANCE = 8;

const isSeatLabel = matchMeanings('seat seatLabel');
const isCoachLabel = matchMeanings('carriage coach car row');
const isOtherLabel = matchMeanings('terminal gate platform duration street layover');
const isCountedNoun = matchMeanings('party seat seatLabel ticket travelClass carriage');

/** The seats in reading order. One in a coach or a row has that in parentheses: "41 (Coach 9)". */
export function findSeats(source: TokenizedText, kind: BookingKind): Mention[] {
  const { tokens } = source;
  const seats: Mention[] = [];
  let labelIndex = -Infinity;
  tokens.forEach((token, index) => {
    labelIndex = isSeatLabel(token) || token.symbol === 'person' ? index : labelIndex;
    const value = readSeatValue(tokens, index);
    if (!value || !(kind === 'flight' ? FLIGHT_SEAT_PATTERN : SEAT_PATTERN).test(value)) {
      return;
    }
    const isAfterCoach =
      /^\w{1,3}$/.test(tokens[index - 2]?.text ?? '') &&
      getSymbol(tokens, index - 1) === '/' &&
      !isSeatLabel(tokens[index - 2]);
    const label = readLabel(tokens, isAfterCoach ? index - 2 : index);
    const previous = seats.at(-1);
    const isListed =
      previous !== undefined &&
      index - previous.lastIndex <= 2 &&
      /^(?:, |and |- )?$/.test(joinSymbols(tokens, previous.lastIndex + 1, index - 1)) &&
      !/^(?:word|\.)$/.test(getSymbol(tokens, index + 1));
    const isLabelled =
      (token.header && isCellBreak(getSymbol(tokens, index - 1)) ? label : label.slice(0, 1)).some(
        isSeatLabel,
      ) ||
      isListed ||
      hasAsianLabel(tokens, index);
    const isNearLabel =
      kind === 'flight' &&
      index - labelIndex <= MAX_LABEL_DISTANCE &&
      token.symbol !== 'time' &&
      !isOtherLabel(label[0]);
    if ((isLabelled && (kind === 'flight' || !isCount(tokens, index, label))) || isNearLabel) {
      const coach =
        kind === 'flight'
          ? undefined
          : findCoach(source, isListed ? previous.firstIndex : index, isAfterCoach);
      seats.push({
        firstIndex: index,
        lastIndex: index,
        value: value.toUpperCase() + (coach ? ` (${coach})` : ''),
        confidence: getRuleConfidence(isLabelled),
      });
    }
  });
  return seats;
}

/** Joins a row and its letter, as in "12 A" and "12番A". */
function readSeatValue(tokens: Token[], index: number): string | undefined {
  const { text, symbol } = tokens[index] as Token;
  if (text.length > 4 || !/\d/.test(text) || symbol === 'money') {
    return undefined;
  }
  const letterIndex = index + (/^[番-]$/.test(tokens[index + 1]?.text ?? '') ? 2 : 1);
  const letter = tokens[letterIndex];
  const hasLetter =
    /^\d+$/.test(text) && /^[a-k]$/.test(letter?.text ?? '') && letter?.letterCase !== 'lower';
  return text.replace('-', '') + (hasLetter ? letter?.text : '');
}

/** East Asian tickets print the seat after its numbered carriage: "7号車 12A". */
function hasAsianLabel(tokens: Token[], index: number): boolean {
  const carriage = tokens[index - (getSymbol(tokens, index - 1) === 'tab' ? 2 : 1)];
  return carriage?.symbol === 'carriage' && /[\u3040-\ud7af]/.test(carriage.text);
}

/** "Seats: 2", "2 adults", "4.50" and the coach of "5/48" are no seat numbers. */
function isCount(tokens: Token[], index: number, [label]: Token[]): boolean {
  const { text, header } = tokens[index] as Token;
  const after = joinSymbols(tokens, index + 1, index + 2);
  const isPlural = /(?:s|tze|ti|en)$/.test(label?.text ?? '') && /^[1-6]$/.test(text) && !header;
  return (
    (isPlural && !after.includes('digits')) ||
    /^[./] digits/.test(after) ||
    tokens[index + 1]?.text === 'x' ||
    (/^\d$/.test(text) && isCountedNoun(tokens[index + 1])) ||
    hasAsianLabel(tokens, index + 2)
  );
}

function findCoach(
  { text, tokens }: TokenizedText,
  seatIndex: number,
  isAfterCoach: boolean,
): string | undefined {
  const getText = (token?: Token): string => text.slice(token?.start, token?.end);
  if (isAfterCoach) {
    return getText(tokens[seatIndex - 2]);
  }
  for (let index = seatIndex - 1; index >= seatIndex - MAX_COACH_DISTANCE; index--) {
    if (/^(?:[a-z]?\d{1,3}|[a-z])$/.test(tokens[index]?.text ?? '')) {
      const [label] = readLabel(tokens, index);
      if (isCoachLabel(label)) {
        return `${getText(label)} ${getText(tokens[index])}`;
      }
      if (hasAsianLabel(tokens, index + 2)) {
        return getText(tokens[index]) + getText(tokens[index + 1]);
      }
    }
  }
  return undefined;
}
