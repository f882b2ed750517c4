import type { Airport } from '../../../airports/AirportDirectory';
import { normalizeSearchText } from '../../../foundation/text/normalizeSearchText';
import type { ExtractionContext } from '../ExtractionContext';
import { sumWeights } from '../model/sumWeights';
import { getSymbol, matchMeanings, type Span, type Token } from '../text/Token';
import type { Endpoint } from './Endpoint';

/** Consecutive words that fit the same airports, such as "London Heathrow (LHR)". */
interface AirportMention extends Span {
  /** Most probable first. */
  airports: Airport[];
  hasCode: boolean;
  hasCity: boolean;
  nameWordCount: number;
  /** The normalized names of the city's region and country. */
  qualifiers: string[];
}

const WEIGHTS = {
  code: 1.2,
  enclosed: 1.3,
  city: 1,
  nameWord: 0.3,
  major: 1.3,
  tripStop: 0.7,
  airportWord: 0.7,
};
const MIN_SCORE = 1;
/** Words that many airports share say nothing about one. */
const MAX_AIRPORTS_PER_WORD = 25;
const MAX_QUALIFIER_TOKEN_COUNT = 4;
const MAX_GAP_TOKEN_COUNT = 8;
const endsMention = matchMeanings('newline tab arrow to from date time flightCode depart arrive');
const isNameWord = matchMeanings('word street port');

/** The airports that a text names by code, city or name, checked against the tables. */
export function findAirports(tokens: Token[], context: ExtractionContext): Endpoint[] {
  const mentions = listMentions(tokens, context).filter(
    ({ firstIndex, lastIndex, hasCode }) =>
      hasCode ||
      (!/^air(?!p|b)/.test(tokens[lastIndex + 1]?.text ?? '') &&
        tokens[firstIndex - 1]?.tag !== 'honorific'),
  );
  const identifiedAirports = new Set(
    mentions
      .filter(
        ({ airports, hasCode, hasCity, nameWordCount }) =>
          airports.length === 1 && (hasCode || (hasCity && nameWordCount > 0)),
      )
      .map(({ airports }) => airports[0]),
  );
  // Of two cities with one name, the one on the continent of the other places is meant.
  const continents = new Set(
    mentions
      .filter(({ airports }) => airports.length === 1)
      .flatMap(({ airports }) => airports.map(getContinent)),
  );
  const getRank = (airport: Airport): number =>
    context.airports.isMajor(airport) ? 1 + Number(continents.has(getContinent(airport))) : 0;
  return mentions.flatMap((mention, index) => {
    const { firstIndex, lastIndex, hasCode, hasCity, nameWordCount } = mention;
    // "London" is the airport that the text identifies beside it, or else anywhere.
    const neighbors = [1, -1, 2, -2].flatMap(offset => {
      const airports = mentions[index + offset]?.airports ?? [];
      return airports.length === 1 ? airports : [];
    });
    const [airport, alternative] =
      [
        neighbors.filter(neighbor => mention.airports.includes(neighbor)).slice(0, 1),
        mention.airports.filter(candidate => identifiedAirports.has(candidate)),
        [...mention.airports].sort((left, right) =>
          left.city === right.city ? getRank(right) - getRank(left) : 0,
        ),
      ].find(airports => airports.length > 0) ?? [];
    if (!airport) {
      return [];
    }
    const isAmbiguous = alternative?.city === airport.city && context.airports.isMajor(alternative);
    const score = sumWeights(WEIGHTS, {
      code: hasCode,
      enclosed: hasCode && getSymbol(tokens, lastIndex + 1) === ')',
      city: hasCity,
      nameWord: Math.min(nameWordCount, 3) - (hasCode || hasCity ? 0 : 2),
      major: context.airports.isMajor(airport),
      tripStop: Boolean(tokens[firstIndex]?.place?.isStop),
      airportWord: getSymbol(tokens, lastIndex + 1) === 'airport',
    });
    return score < MIN_SCORE
      ? []
      : [
          {
            firstIndex,
            lastIndex,
            name: airport.city,
            key: airport.code,
            score,
            airport,
            isAmbiguous,
          },
        ];
  });
}

function getContinent({ timeZone }: Airport): string | undefined {
  return timeZone.split('/')[0];
}

function listMentions(tokens: Token[], context: ExtractionContext): AirportMention[] {
  const mentions: AirportMention[] = [];
  let open: AirportMention | undefined;
  for (let index = 0; index < tokens.length; index++) {
    if (endsMention(tokens[index]) || index - (open?.lastIndex ?? 0) > MAX_GAP_TOKEN_COUNT) {
      open = undefined;
    }
    const qualifierLength = open ? countQualifierTokens(tokens, index, open.qualifiers) : 0;
    const next = qualifierLength === 0 && readMention(tokens, index, context);
    if (next && !(open && joinMentions(open, next))) {
      const isStrayWord = open && !next.hasCode && !next.hasCity;
      // In "Chicago (ORD)", the code overrules a name that fits another airport.
      if (
        open &&
        next.hasCode &&
        !open.hasCode &&
        getSymbol(tokens, index - 1) === '(' &&
        index - open.lastIndex === 2
      ) {
        mentions.pop();
      }
      open = isStrayWord ? open : next;
      mentions.push(next);
    }
    index = next ? next.lastIndex : index + Math.max(0, qualifierLength - 1);
  }
  return mentions;
}

/** Narrows `open` by `next`; false if they cannot mean one airport. */
function joinMentions(open: AirportMention, next: AirportMention): boolean {
  const sharedAirports = open.airports.filter(airport => next.airports.includes(airport));
  if (sharedAirports.length === 0 || (open.hasCode && next.hasCode)) {
    return false;
  }
  open.airports = sharedAirports;
  open.lastIndex = next.lastIndex;
  open.nameWordCount += next.nameWordCount + Number(open.hasCity && next.hasCity);
  open.hasCode ||= next.hasCode;
  open.hasCity ||= next.hasCity;
  open.qualifiers.push(...next.qualifiers);
  return true;
}

/** The length of "Washington" in "Seattle, Washington", which names no second place. */
function countQualifierTokens(tokens: Token[], index: number, qualifiers: string[]): number {
  let length = /^[,(]$/.test(getSymbol(tokens, index - 1)) ? MAX_QUALIFIER_TOKEN_COUNT : 0;
  const getKey = (): string =>
    tokens
      .slice(index, index + length)
      .map(token => (token.symbol !== 'airportCode' && normalizeSearchText(token.text)) || '?')
      .join('');
  while (length > 0 && !qualifiers.includes(getKey())) {
    length--;
  }
  return length;
}

function readMention(
  tokens: Token[],
  index: number,
  { airports, cities }: ExtractionContext,
): AirportMention | undefined {
  const token = tokens[index] as Token;
  const place =
    token.symbol === 'airportCode' && token.place?.tokenCount === 1 ? undefined : token.place;
  const hasCode = token.symbol === 'airportCode' && !place;
  const isName = isNameWord(token) && token.letterCase !== 'lower' && token.text.length > 2;
  if (!place && !hasCode && !isName) {
    return undefined;
  }
  const lastIndex = index + (place?.tokenCount ?? 1) - 1;
  const codes = hasCode ? [token.text] : (place?.cities.flatMap(city => city.airportCodes) ?? []);
  const [namedAirports = [], ...otherLists] = tokens
    .slice(index, hasCode ? index : lastIndex + 1)
    .filter(({ text }) => text.length > 1)
    .map(({ text }) => airports.listByWord(text));
  const candidates = new Set([
    ...codes.flatMap(code => airports.findByCode(code) ?? []),
    ...namedAirports.filter(airport => otherLists.every(list => list.includes(airport))),
  ]);
  const isTooCommon = !place && candidates.size > MAX_AIRPORTS_PER_WORD && token.text !== 'city';
  if (candidates.size === 0 || isTooCommon) {
    return undefined;
  }
  const hasCity =
    Boolean(place) ||
    (!hasCode && namedAirports.some(({ city }) => city.toLowerCase() === token.text));
  return {
    firstIndex: index,
    lastIndex,
    airports: [...candidates],
    hasCode,
    hasCity,
    nameWordCount: Number(!hasCode && !hasCity),
    qualifiers: (place?.cities ?? []).flatMap(city => cities.listQualifiers(city)),
  };
}
