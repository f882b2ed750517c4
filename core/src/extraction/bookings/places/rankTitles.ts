import type { BookingKind } from '../Booking';
import { sortByScore, sumWeights } from '../model/sumWeights';
import { readLabel } from '../text/readLabel';
import { findLineSpan, joinSymbols, matchMeanings, type Token } from '../text/Token';
import type { Address } from './findAddresses';
import { isHyphen, isLinkWord, isNameWord, listPhrases, type Phrase } from './listPhrases';

export interface Title {
  /** In reading order. */
  occurrences: [Phrase, ...Phrase[]];
  score: number;
}

/** Each counts once for a name, if any of its occurrences has it. */
const CONTEXT_WEIGHTS = {
  labelled: 4.5,
  introduced: 3.5,
  afterPreposition: 1,
  speaking: 2,
  aboveAddress: 3,
  /** It is usually the venue. */
  eventAboveAddress: 0.5,
  aboveDate: 1.4,
  besideHeading: 1.2,
  signature: 0.8,
  wholeCell: 1.2,
  firstLines: 0.6,
  uncut: 2.5,
  otherLabel: -3,
};
const NAME_WEIGHTS = {
  bias: -2.5,
  businessWord: 2,
  perRepeat: 0.7,
  perWord: 0.1,
  perKeyword: -1.3,
  perSentenceWord: -1.3,
  perLowerCaseWord: -0.45,
  perSeparator: -0.5,
  leadingNumber: -2.5,
  seller: -6,
  amenity: -2,
  traveler: -6,
  placeOnly: -4,
  venueOfEvent: -2.5,
};
/** A rental's listing, such as "Sunny attic near the harbour", is written like a sentence. */
const LISTING_FACTOR = 0.3;
/** Names come early; the rest of a long text is terms and conditions. */
const MAX_TOKEN_COUNT = 1500;

const INTRODUCTION_PATTERN =
  /(?:(?:booking|booked|stay|table|room|ticket|confirmation|confirmed|order|party|meal|night)(?: (?:copula|confirmed|number|no|\.|code|flightCode|digits|for|heading|prose)){0,4} (?:at|in|en|no|a|al|with|for|to|of|de)|(?:thanks|prose|copula) (?:\w+ ){0,3}welcome|welcome (?:prose )?(?:to|at|in|a|al|en|no)) (?:article |restaurant |newline )?$/;
const PREPOSITION_PATTERN = /(?:^| )(?:at|in|en|no|al) (?:article )?$/;
const SPEAKING_PATTERN =
  /^(?:(?:copula |prose ){0,2}(?:welcome|confirmed|booked)|: (?:possessive|table|booking|greeting)) /;
const HEADING_BEFORE_PATTERN =
  /(?:booking|confirmation|confirmed|itinerary|ticket|stay|booked \w+)(?: heading)? (?:\. )?(?:-|:|newline|tab) $/;
const HEADING_AFTER_PATTERN = /^(?:- |: |newline |tab )?(?:possessive )?(?:booking|confirmation) /;

const BUSINESS_TESTS: Partial<Record<BookingKind, (token?: Token) => boolean>> = {
  hotel: matchMeanings('lodging property stay'),
  restaurant: matchMeanings('restaurant'),
  event: matchMeanings('event'),
};
const isProperNoun = matchMeanings('word airportCode street station port venue seat');
const isSentenceWord = matchMeanings(
  'prose copula possessive greeting heading for to from until before after',
);
const isTradeWord = matchMeanings('lodging restaurant');
const isRoomWord = matchMeanings('room breakfast night');
const isSeparator = matchMeanings(', at in / (');
const isOtherLabel = matchMeanings(
  'person greeting honorific room payment operator meal breakfast',
);

/** The names that could be the booking's title, best first. */
export function rankTitles(
  tokens: Token[],
  kind: BookingKind,
  addresses: Address[],
  travelerWords: Set<string>,
): Title[] {
  const addressesByIndex = new Map<number, Address>();
  for (const address of addresses) {
    for (let index = address.firstIndex; index <= address.lastIndex; index++) {
      addressesByIndex.set(index, address);
    }
  }
  const occurrencesByKey = new Map<string, Title['occurrences']>();
  const range = { firstIndex: 0, lastIndex: Math.min(tokens.length, MAX_TOKEN_COUNT) };
  for (const phrase of listPhrases(tokens, range)) {
    if (!addressesByIndex.has(phrase.lastIndex) && isPossibleName(phrase)) {
      const occurrences = occurrencesByKey.get(phrase.key);
      occurrences?.push(phrase);
      occurrencesByKey.set(phrase.key, occurrences ?? [phrase]);
    }
  }
  return sortByScore(
    [...occurrencesByKey.values()].map(occurrences => {
      const contexts = occurrences.map(phrase =>
        readContext(tokens, phrase, kind, addressesByIndex),
      );
      const context = contexts.reduce((union, next) => {
        (Object.keys(next) as (keyof typeof next)[]).forEach(name => (union[name] ||= next[name]));
        return union;
      });
      const score =
        sumWeights(CONTEXT_WEIGHTS, context) + scoreName(occurrences, kind, travelerWords);
      return { occurrences, score };
    }),
  );
}

function isBusinessWord(token: Token, kind: BookingKind): boolean {
  return token.tag !== 'amenity' && Boolean(BUSINESS_TESTS[kind]?.(token));
}

function isPossibleName({ tokens, isWholeCell }: Phrase): boolean {
  const isCapitalized = (token: Token): boolean => token.letterCase !== 'lower';
  return (
    tokens.some(
      token =>
        isProperNoun(token) && token.text.length > 1 && (isWholeCell || isCapitalized(token)),
    ) ||
    (tokens.length > 1 &&
      tokens.every(token => token.letterCase === 'capitalized') &&
      (tokens[0]?.symbol === 'article' || tokens.every(isTradeWord)))
  );
}

function readContext(
  tokens: Token[],
  phrase: Phrase,
  kind: BookingKind,
  addressesByIndex: Map<number, Address>,
): Record<keyof typeof CONTEXT_WEIGHTS, boolean> {
  const { firstIndex, lastIndex, isWholeCell } = phrase;
  const before = joinSymbols(tokens, firstIndex - 8, firstIndex - 1);
  const after = joinSymbols(tokens, lastIndex + 1, lastIndex + 5);
  const beginsCell = /(?:newline|tab|:) $/.test(before);
  const label = beginsCell
    ? readLabel(tokens, firstIndex).filter(
        ({ symbol }) => !/^(?:name|possessive|at|booked)$/.test(symbol),
      )
    : [];
  const isVenueLabel = (token: Token): boolean =>
    isBusinessWord(token, kind) || (kind === 'restaurant' && token.symbol === 'venue');
  const nextIndex =
    lastIndex +
    1 +
    (/^(?:, |- |newline |tab |address |: )+/.exec(after)?.[0].split(' ').length ?? 1) -
    1;
  const address = addressesByIndex.get(nextIndex);
  const isAboveAddress = address?.firstIndex === nextIndex && address.score > 0;
  const nextLine = findLineSpan(tokens, lastIndex + 2);
  return {
    labelled: label.length > 0 && label.every(isVenueLabel),
    introduced: INTRODUCTION_PATTERN.test(before),
    afterPreposition: PREPOSITION_PATTERN.test(before),
    speaking: SPEAKING_PATTERN.test(after),
    aboveAddress: isAboveAddress && kind !== 'event',
    eventAboveAddress: isAboveAddress && kind === 'event',
    aboveDate:
      isWholeCell &&
      /^(?:dateLabel |checkIn |table |for |digits |party |: |tab |, |on )*(?:date|party|checkIn|table|(?:word )?(?:ticket|night|room)) /.test(
        joinSymbols(tokens, nextLine.firstIndex, nextLine.lastIndex),
      ),
    besideHeading:
      HEADING_BEFORE_PATTERN.test(before) || (beginsCell && HEADING_AFTER_PATTERN.test(after)),
    signature: isWholeCell && /greeting (?:, )?newline /.test(before),
    wholeCell: isWholeCell,
    firstLines: beginsCell && (phrase.tokens[0]?.lineIndex ?? 0) - (tokens[0]?.lineIndex ?? 0) < 3,
    uncut: phrase.cutCount === 0,
    otherLabel:
      (kind === 'event' && /^(?:venue|address)$/.test(label[0]?.symbol ?? '')) ||
      (label.length <= 2 && isOtherLabel(label[0]) && !before.endsWith('newline ')) ||
      /(?:greeting|person by|thanks ,) (?:\. )?$/.test(before),
  };
}

function scoreName(
  occurrences: Title['occurrences'],
  kind: BookingKind,
  travelerWords: Set<string>,
): number {
  const [{ tokens }] = occurrences;
  const countTokens = (predicate: (token: Token, index: number) => unknown): number =>
    tokens.filter(predicate).length;
  const words = tokens.filter(token => !isLinkWord(token));
  const hasBusinessWord = tokens.some(
    token => isBusinessWord(token, kind) && token.symbol !== 'stay',
  );
  const isListing = occurrences.some(phrase => phrase.isWholeCell) && !tokens.some(isSentenceWord);
  return sumWeights(NAME_WEIGHTS, {
    bias: true,
    businessWord: hasBusinessWord,
    perRepeat: Math.min(2, occurrences.filter(({ cutCount }) => cutCount === 0).length - 1),
    perWord: Math.min(5, words.length),
    perKeyword: words.filter(
      token => !token.place && !isNameWord(token) && !/^\d+$/.test(token.text),
    ).length,
    perSentenceWord: countTokens(token => isSentenceWord(token) && !token.place),
    perLowerCaseWord:
      words.filter(token => token.letterCase === 'lower').length * (isListing ? LISTING_FACTOR : 1),
    perSeparator: countTokens(
      (token, index) => isSeparator(token) || (token.symbol === '-' && !isHyphen(tokens, index)),
    ),
    leadingNumber: /^\d+x?$/.test(tokens[0]?.text ?? ''),
    seller: tokens.some(token => token.tag === 'seller'),
    amenity:
      !hasBusinessWord &&
      Math.min(
        2,
        countTokens(token => token.tag === 'amenity' || (kind === 'hotel' && isRoomWord(token))),
      ),
    traveler: words.every(token => travelerWords.has(token.text) || token.symbol === 'greeting'),
    placeOnly: words.every(token => token.place),
    venueOfEvent:
      kind === 'event' && !hasBusinessWord && tokens.some(token => token.symbol === 'venue'),
  });
}
