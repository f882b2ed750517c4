import type { BookingKind } from '../Booking';
import {
  CODE_LABEL_SYMBOLS,
  listCodeCandidates,
  UNPRONOUNCEABLE_PATTERN,
} from '../features/codeCandidates';
import { readContentSymbols, readLineSymbols } from '../features/contextFeatures';
import { hasAirlineDesignator } from '../features/kindFeatures';
import { scoreCandidates, type Mention } from '../model/assignRoles';
import { getModel } from '../model/getModel';
import { readLabel } from '../text/readLabel';
import {
  getSymbol,
  joinSymbols,
  matchMeanings,
  type Token,
  type TokenizedText,
} from '../text/Token';
import { isKeyword } from '../vocabulary/findConcept';

export interface Codes {
  confirmation?: Mention;
  /** Every code that is labelled like `confirmation`, for legs that were booked separately. */
  legConfirmations: Mention[];
  /** Every probable confirmation code. */
  codes: Mention[];
  flightNumbers: Mention[];
}

const MIN_CONFIRMATION_CONFIDENCE = 0.4;
const MIN_PREFERRED_CONFIDENCE = 0.45;
const LABELLED_CODE_CONFIDENCE = 0.5;
const MIN_LABELLED_CODE_LENGTH = 5;
const CODE_LABEL_PATTERN =
  /(?:locator|(?:booking|confirmation|order|itinerary) (?:number|no|codeLabel|reference)|newline newline number) (?:[.:] |tab |newline |copula )*$/;
const MIN_FLIGHT_NUMBER_CONFIDENCE = 0.3;
/** An order or ticket number identifies the booking only when it has no code of its own. */
const ORDER_NUMBER_WEIGHT = 0.55;
/** Of codes whose confidences differ by less than this, the first is the booking's own. */
const CONFIDENCE_TOLERANCE = 0.1;
const BOOKING_LABEL_PATTERN = /booking|confirm|reference|locator|itinerary|order|journey/;
const continuesName = matchMeanings('word train airline lodging bus ferry restaurant');

export function selectCodes(source: TokenizedText, kind: BookingKind): Codes {
  const { tokens } = source;
  const candidates = listCodeCandidates(source, kind).filter(
    ({ firstIndex }) => !isProseOrPhoneNumber(tokens, firstIndex),
  );
  const scoreCodes = (role: string): Mention[] =>
    scoreCandidates(
      getModel('code'),
      candidates,
      role,
      span => tokens[span.firstIndex]?.value.toUpperCase() ?? '',
    );
  const orderNumbers = scoreCodes('orderNumber');
  const codes = scoreCodes('confirmation').map((code, index) => ({
    ...code,
    confidence: Math.max(
      code.confidence + ORDER_NUMBER_WEIGHT * (orderNumbers[index]?.confidence ?? 0),
      isLabelledCode(tokens, code) ? LABELLED_CODE_CONFIDENCE : 0,
    ),
  }));
  const confirmations = selectConfirmations(tokens, codes, kind);
  const [confirmation] = confirmations;
  return {
    confirmation,
    codes: codes.filter(code => code.confidence >= MIN_CONFIRMATION_CONFIDENCE),
    legConfirmations: confirmations.filter(
      code =>
        confirmation &&
        BOOKING_LABEL_PATTERN.test(getLabel(tokens, code)) &&
        getLabel(tokens, code) === getLabel(tokens, confirmation),
    ),
    flightNumbers:
      kind === 'flight'
        ? selectFlightNumbers(
            tokens,
            scoreCodes('flightNumber').filter(
              code =>
                code.value !== confirmation?.value &&
                getSymbol(tokens, code.firstIndex) === 'flightCode' &&
                tokens[code.firstIndex]?.letterCase !== 'capitalized',
            ),
          )
        : [],
  };
}

/** Narrows the probable codes by each preference that some of them meet. The result is in reading order. */
function selectConfirmations(tokens: Token[], codes: Mention[], kind: BookingKind): Mention[] {
  const preferences: ((code: Mention) => boolean)[] = [
    code =>
      /\d/.test(code.value) ||
      UNPRONOUNCEABLE_PATTERN.test(code.value.toLowerCase()) ||
      hasDirectLabel(tokens, code),
    code => kind === 'flight' && isRecordLocator(code),
    code => kind === 'flight' && isRecordLocator(code) && isAirlineCode(tokens, code),
    code => !getLabel(tokens, code).includes('agency'),
    code => BOOKING_LABEL_PATTERN.test(getLabel(tokens, code)),
    code =>
      !code.value.includes(' ') &&
      isLabelledCode(tokens, code) &&
      !/order|itinerary/.test(getLabel(tokens, code)),
    code => !code.value.includes(' ') && code.confidence > ORDER_NUMBER_WEIGHT,
  ];
  const preferredCodes = preferences.reduce(
    (remainingCodes, isPreferred) =>
      remainingCodes.some(code => isPreferred(code) && code.confidence >= MIN_PREFERRED_CONFIDENCE)
        ? remainingCodes.filter(isPreferred)
        : remainingCodes,
    codes.filter(code => code.confidence >= MIN_CONFIRMATION_CONFIDENCE),
  );
  const bestConfidence = Math.max(...preferredCodes.map(code => code.confidence));
  return preferredCodes.filter(code => code.confidence > bestConfidence - CONFIDENCE_TOLERANCE);
}

/** A value with a digit directly after words such as "Booking number", or after a leading "#". */
function isLabelledCode(tokens: Token[], { value, firstIndex }: Mention): boolean {
  return (
    /\d/.test(value) &&
    value.length >= MIN_LABELLED_CODE_LENGTH &&
    CODE_LABEL_PATTERN.test(joinSymbols(tokens, firstIndex - 6, firstIndex - 1))
  );
}

function hasDirectLabel(tokens: Token[], { firstIndex }: Mention): boolean {
  return CODE_LABEL_SYMBOLS.has(readContentSymbols(tokens, firstIndex - 1, -1)[0] ?? '');
}

function isAirlineCode(tokens: Token[], code: Mention): boolean {
  const note = readLineSymbols(tokens, code.lastIndex + 1, 1);
  return (
    getLabel(tokens, code).includes('airline') || (note[0] === '(' && note.includes('airline'))
  );
}

function getLabel(tokens: Token[], { firstIndex }: Mention): string {
  return readContentSymbols(tokens, firstIndex - 1, -1)
    .filter(isKeyword)
    .join();
}

/** Adds the low-confidence codes whose designator is that of the other flights. */
function selectFlightNumbers(tokens: Token[], codes: Mention[]): Mention[] {
  const isProbable = (code: Mention): boolean =>
    code.confidence >= MIN_FLIGHT_NUMBER_CONFIDENCE ||
    readLabel(tokens, code.firstIndex)[0]?.symbol === 'flight';
  const getDesignator = (code: Mention): string => code.value.slice(0, 2);
  const designators = codes.filter(isProbable).map(getDesignator);
  return codes.filter(
    code =>
      isProbable(code) ||
      (hasAirlineDesignator(tokens[code.firstIndex] as Token) &&
        !/account|operator/.test(getLabel(tokens, code)) &&
        /^[A-Z]{2}/.test(code.value) &&
        (designators.length === 0 || designators.includes(getDesignator(code)))),
  );
}

function isRecordLocator({ value }: Mention): boolean {
  return /^(?!\d+$)[A-Z\d]{5,7}$/.test(value);
}

/**
 * A word is no code if it is not in capitals, stands in a sentence or begins a name. Nor are three
 * digit groups with a trunk prefix.
 */
function isProseOrPhoneNumber(tokens: Token[], index: number): boolean {
  const { symbol, text, letterCase = 'upper' } = tokens[index] as Token;
  const isProse =
    letterCase !== 'upper' ||
    ['and', 'prose', 'article'].includes(getSymbol(tokens, index - 1)) ||
    (!UNPRONOUNCEABLE_PATTERN.test(text) && continuesName(tokens[index + 1]));
  return (symbol === 'word' && isProse) || /^0\d+ \d+ \d+$/.test(text);
}
