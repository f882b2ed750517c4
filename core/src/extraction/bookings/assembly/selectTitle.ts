import type { BookingKind } from '../Booking';
import { readLineSymbols } from '../features/contextFeatures';
import { getNameKey } from '../features/nameCandidates';
import { findBestMention, type Mention } from '../model/assignRoles';
import { getSpanText, getSymbol, type Token, type TokenizedText } from '../text/Token';

const MIN_TITLE_CONFIDENCE = 0.2;
/** For a name that says what it is, such as "Fern Bank Guest House". */
const MIN_DESCRIPTIVE_TITLE_CONFIDENCE = 0.05;
const INTRODUCED_NAME_CONFIDENCE = 0.5;
/** Over the symbols that follow "at": a name, then the end of its phrase. */
const INTRODUCED_NAME_PATTERN =
  /^(?:article )?(?:word|lodging|restaurant)(?: (?!prose|possessive|time)[\w-]+){0,7}?(?=$| (?:copula|confirmed|for|on|from|date|tab|[.,]))/;
const INTRODUCING_SYMBOLS = new Set(['booking', 'booked', 'stay', 'table']);
const PROPER_NOUN_SYMBOLS = new Set([
  'word',
  'airportCode',
  'street',
  'station',
  'port',
  'venue',
  'seat',
]);
const BUSINESS_SYMBOLS: Partial<Record<BookingKind, string>> = {
  hotel: 'lodging',
  restaurant: 'restaurant',
};

/** Neither the reader's own name nor a run of label words, such as "Hotel's local time", is a title. */
export function selectTitle(
  source: TokenizedText,
  names: Mention[],
  kind: BookingKind,
): Mention | undefined {
  const hasToken = (name: Mention, predicate: (token: Token) => boolean): boolean =>
    source.tokens.slice(name.firstIndex, name.lastIndex + 1).some(predicate);
  const greetedNames = new Set(
    source.tokens
      .filter(
        ({ symbol }, index) =>
          symbol === 'word' && getSymbol(source.tokens, index - 1) === 'greeting',
      )
      .map(token => token.text),
  );
  const titles = combineRepeatedNames(source, names).filter(
    name =>
      !greetedNames.has(source.tokens[name.firstIndex]?.text ?? '') &&
      hasToken(name, ({ symbol, text }) => PROPER_NOUN_SYMBOLS.has(symbol) && text.length > 1),
  );
  return (
    findBestMention(titles, MIN_TITLE_CONFIDENCE) ??
    findIntroducedName(source) ??
    findBestMention(
      titles.filter(title => hasToken(title, token => token.symbol === BUSINESS_SYMBOLS[kind])),
      MIN_DESCRIPTIVE_TITLE_CONFIDENCE,
    )
  );
}

/** Reads "Your booking at X is confirmed", also when X has words that no candidate can end with. */
function findIntroducedName(source: TokenizedText): Mention | undefined {
  const { tokens } = source;
  const index = tokens.findIndex(
    ({ symbol }, tokenIndex) =>
      symbol === 'at' && INTRODUCING_SYMBOLS.has(getSymbol(tokens, tokenIndex - 1)),
  );
  const match =
    index > 0 && INTRODUCED_NAME_PATTERN.exec(readLineSymbols(tokens, index + 1, 1).join(' '));
  if (!match) {
    return undefined;
  }
  const span = { firstIndex: index + 1, lastIndex: index + match[0].split(' ').length };
  return { ...span, value: getSpanText(source, span), confidence: INTRODUCED_NAME_CONFIDENCE };
}

/** A name is right if any of its occurrences is. */
function combineRepeatedNames({ tokens }: TokenizedText, names: Mention[]): Mention[] {
  const namesByKey = new Map<string, Mention>();
  for (const name of [...names].sort((left, right) => right.confidence - left.confidence)) {
    const key = getNameKey(tokens, name);
    const best = namesByKey.get(key);
    namesByKey.set(
      key,
      best ? { ...best, confidence: 1 - (1 - best.confidence) * (1 - name.confidence) } : name,
    );
  }
  return [...namesByKey.values()];
}
