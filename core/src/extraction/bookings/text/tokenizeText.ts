import type { AirportDirectory } from '../../../airports/AirportDirectory';
import { findConcept, splitCompound } from '../vocabulary/findConcept';
import { findPrintedDates } from './findPrintedDates';
import { createToken, findPhoneTokens, findValueTokens } from './findValueTokens';
import { markAirports } from './markAirports';
import { markColumns } from './markColumns';
import { foldText } from './normalizeBookingText';
import { refineTimes } from './refineTimes';
import { resolveDates } from './resolveDates';
import { TextScanner, type TextMatch } from './TextScanner';
import type { Token, TokenizedText } from './Token';

const EMAIL_PATTERN = /(?<![\w.+-])[\w.+-]{1,64}@[\w.-]{1,100}\w/g;
const HYPHENATED_PATTERN =
  /\b[a-z]{2,4}(?:\.\d{2,}){2,4}|(?:\b\d[\d-]{3,12}\/(?=[a-z]{0,3}\d))?[a-z\d]+(?:[-_][a-z\d]+){0,7}/g;
const WORD_PATTERN =
  /\b(?:check[ -]?(?:in|out)|pick[ -]?up|drop[ -]?off|e-?(?:mail|ticket)|guest house|b&b|t\/m)\b|\bn\.?[°o](?![a-z])|[\p{L}\p{M}\p{N}]+|-+>|[\n\t:.,!?;()/#&@>›→⟶➔➝➜➞➡⇒▶►✈-]/gu;
/** Each half of "LHRSIN" in a reservation system's line, which ends with a status such as "HK1". */
const JOINED_AIRPORT_PATTERN =
  /\b([a-z]{3})(?=([a-z]{3}) [a-z]{2}\d\b)|([a-z]{3})(?= [a-z]{2}\d\b)(?<=\b([a-z]{3})...)/g;
const FLIGHT_NUMBER_PATTERN = /^(?:[a-z]{2,3}|[a-z]\d|\d[a-z])\d{1,4}$/;
const QUANTITY_PATTERN = /^\d+(?:kg|cm|km|pcs?|x|lbs?|st|nd|rd|th|-[a-z]{3,})$/;
const MIN_CODE_LENGTH = 4;

const PUNCTUATION_SYMBOLS = new Map(
  Object.entries({
    '\n': 'newline',
    '\t': 'tab',
    '!': '.',
    ';': ',',
    '#': 'number',
    '&': 'and',
    '@': 'at',
    'n°': 'number',
    'n.°': 'number',
    'n.o': 'number',
  }),
);

/** `text` comes from `normalizeBookingText`. Letter case has no effect on the tokens. */
export function tokenizeText(
  text: string,
  referenceDate: string,
  airports: AirportDirectory,
): TokenizedText {
  const foldedText = foldText(text);
  const scanner = new TextScanner(foldedText);
  const emailTokens = scanner
    .consumeMatches(EMAIL_PATTERN)
    .map(match => createToken(match, 'email'));
  const phoneTokens = findPhoneTokens(scanner);
  const printedDates = findPrintedDates(scanner);
  const { dates, isAmbiguous } = resolveDates(printedDates, foldedText, referenceDate);
  const tokens = [
    ...emailTokens,
    ...phoneTokens,
    ...printedDates.map((date, index) =>
      createToken(date, dates[index] ? 'date' : 'digits', date.shape, dates[index]),
    ),
    ...findValueTokens(scanner, foldedText),
    ...scanner
      .consumeMatches(JOINED_AIRPORT_PATTERN, ({ groups }) =>
        groups.every(code => !code || airports.findByCode(code)),
      )
      .map(match => createToken(match, 'airportCode')),
    ...scanner.consumeMatches(HYPHENATED_PATTERN, isCode).map(createCodeToken),
    ...scanner.consumeMatches(WORD_PATTERN).flatMap(createWordTokens),
  ].sort((left, right) => left.start - right.start);
  markAirports(tokens, foldedText, airports);
  refineTimes(tokens);
  markColumns(tokens);
  return { text, tokens, referenceDate, hasAmbiguousDates: isAmbiguous };
}

function isCode({ text }: TextMatch): boolean {
  return (
    /\d/.test(text) &&
    (text.length >= MIN_CODE_LENGTH || /^(?!hk)[a-z]{2}\d$/.test(text)) &&
    !QUANTITY_PATTERN.test(text)
  );
}

function createCodeToken(match: TextMatch): Token {
  if (FLIGHT_NUMBER_PATTERN.test(match.text)) {
    return createToken(match, 'flightCode', 'joined');
  }
  return createToken(match, 'code', /[a-z]/.test(match.text) ? 'mixed' : 'digits');
}

function createWordTokens(match: TextMatch): Token[] {
  let start = match.start;
  return splitCompound(match.text).map(text => {
    const token = createToken(
      { ...match, text, start, end: start + text.length },
      getWordSymbol(text),
    );
    start = token.end;
    return token;
  });
}

function getWordSymbol(text: string): string {
  const symbol = PUNCTUATION_SYMBOLS.get(text) ?? findConcept(text);
  if (symbol) {
    return symbol;
  }
  if (/^[:.,?()/-]$/.test(text)) {
    return text;
  }
  if (/[>›→⟶➔➝➜➞➡⇒▶►✈]/.test(text)) {
    return 'arrow';
  }
  return /\d/.test(text) ? 'digits' : 'word';
}
