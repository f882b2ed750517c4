import type { AirportDirectory } from '../../../airports/AirportDirectory';
import { foldText } from '../../printed/foldText';
import { TextScanner, type TextMatch } from '../../printed/TextScanner';
import { selectVocabulary, type Vocabulary, type WordMeaning } from '../vocabulary/Vocabulary';
import { createToken } from './createToken';
import { findPhoneTokens, findValueTokens } from './findValueTokens';
import { markAirlines } from './markAirlines';
import { markAirports } from './markAirports';
import { markColumns } from './markColumns';
import { refineTimes } from './refineTimes';
import { resolveDates } from './resolveDates';
import { isCellBreak, type Token, type TokenizedText } from './Token';

const EMAIL_PATTERN = /(?<![\w.+-])[\w.+-]{1,64}@[\w.-]{1,100}\w/g;
const HOST_PATTERN = /(?<![\w-])[\w-]{2,40}\.(?:com|net|org|co\.[a-z]{2})\b/g;
const HYPHENATED_PATTERN =
  /\b[a-z]{2,4}(?:\.\d{2,}){2,4}|(?:\b\d[\d-]{3,12}\/(?=[a-z]{0,3}\d))?[a-z\d]+(?:[-_][a-z\d]+){0,7}/g;
const WORD_PATTERN =
  /\b(?:check[ -]?(?:in|out)|pick[ -]?up|drop[ -]?off|e-?(?:mail|ticket)|guest house|air lines|[a-z]&[a-z]|t\/m)\b|\bn\.?[°o](?![a-z\u00df-\u024f])|[\u3041-\ud7af々]+|(?:[a-z\d]|(?![\u3041-\ud7af])[\p{L}\p{M}\p{N}])+(?:'[sl]\b|\(e?[sn]\))?|-+>|\t*\n\t*|\t+|[:.,!?;()[\]/#&@>›→⟶➔➝➜➞➡⇒▶►✈、。-]/gu;
/** Each half of "LHRSIN" in a reservation system's line, which ends with a status such as "HK1". */
const JOINED_AIRPORT_PATTERN =
  /\b([a-z]{3})(?=([a-z]{3}) [a-z]{2}\d\b)|([a-z]{3})(?= [a-z]{2}\d\b)(?<=\b([a-z]{3})...)/g;
const FLIGHT_NUMBER_PATTERN = /^(?:[a-z]{2,3}|[a-z]\d|\d[a-z])\d{1,4}$/;
const QUANTITY_PATTERN = /^\d+(?:kg|cm|km|pcs?|x|lbs?|st|nd|rd|th|-[a-z]{3,})$/;
const MIN_CODE_LENGTH = 4;

const PUNCTUATION_SYMBOLS = Object.entries({
  newline: /\n/,
  tab: /\t/,
  '.': /^[.!。]$/,
  ',': /^[,;、]$/,
  '(': /^[([]$/,
  ')': /^[)\]]$/,
  number: /^(?:#|n\.?°|n\.o)$/,
  and: /^&$/,
  at: /^@$/,
  arrow: /[>›→⟶➔➝➜➞➡⇒▶►✈]/,
  digits: /\d/,
});

/** `text` comes from `normalizeBookingText`. */
export function tokenizeText(
  text: string,
  referenceDate: string,
  airports: AirportDirectory,
): TokenizedText {
  const foldedText = foldText(text);
  const vocabulary = selectVocabulary(foldedText);
  const scanner = new TextScanner(foldedText);
  const contactTokens = [
    ...scanner.consumeMatches(EMAIL_PATTERN).map(match => createToken(match, 'email')),
    ...scanner
      .consumeMatches(HOST_PATTERN)
      .map(match => ({ ...createToken(match, 'word'), tag: 'seller' })),
    ...findPhoneTokens(scanner),
  ];
  const printedDates = vocabulary.readDates(scanner);
  const { dates, isAmbiguous } = resolveDates(printedDates, foldedText, referenceDate);
  const tokens = [
    ...contactTokens,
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
    ...createWordTokens(scanner.consumeMatches(WORD_PATTERN), vocabulary),
  ].sort((left, right) => left.start - right.start);
  markPositions(tokens);
  markLetterCase(tokens, text);
  markAirports(tokens, airports);
  markColumns(tokens);
  markAirlines(tokens);
  refineTimes(tokens);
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

function createWordTokens(matches: TextMatch[], vocabulary: Vocabulary): Token[] {
  const meaningsByWord = new Map<string, WordMeaning[]>();
  const tokens: Token[] = [];
  for (const match of matches) {
    const meanings = meaningsByWord.get(match.text) ?? readWord(match.text, vocabulary);
    meaningsByWord.set(match.text, meanings);
    let start = match.start;
    for (const { text, concept = 'word', tag } of meanings) {
      const token = createToken({ text, start, end: start + text.length }, concept);
      token.tag = tag;
      tokens.push(token);
      start = token.end;
    }
  }
  return tokens;
}

function readWord(text: string, vocabulary: Vocabulary): WordMeaning[] {
  const concept = /^[:?/-]$/.test(text)
    ? text
    : PUNCTUATION_SYMBOLS.find(([, pattern]) => pattern.test(text))?.[0];
  if (concept) {
    return [{ text, concept, tag: undefined }];
  }
  // "Passenger(s)" and "hotel's" mean what their stems mean.
  const [stem = '', ending = ''] = text.split(/(?=['(])/);
  return vocabulary
    .readWord(stem)
    .map((part, index, parts) =>
      index === parts.length - 1 ? { ...part, text: part.text + ending } : part,
    );
}

function markPositions(tokens: Token[]): void {
  let [lineIndex, cellIndex] = [0, 0];
  for (const token of tokens) {
    token.lineIndex = lineIndex;
    token.cellIndex = cellIndex;
    lineIndex += Number(token.symbol === 'newline');
    cellIndex += Number(isCellBreak(token.symbol));
  }
}

function markLetterCase(tokens: Token[], text: string): void {
  if (text === text.toLowerCase() || !/[a-zа-я]/.test(text)) {
    return;
  }
  for (const token of tokens) {
    const printedText = text.slice(token.start, token.end);
    const hasUpperCase = printedText !== printedText.toLowerCase();
    if (printedText !== printedText.toUpperCase()) {
      token.letterCase = hasUpperCase ? 'capitalized' : 'lower';
    } else if (hasUpperCase) {
      token.letterCase = 'upper';
    }
  }
}
