import {
  getSpanText,
  getSymbol,
  joinSymbols,
  matchMeanings,
  type Span,
  type Token,
  type TokenizedText,
} from '../text/Token';
import { readLabel } from '../text/readLabel';
import { sumWeights } from '../model/sumWeights';
import type { Endpoint } from './Endpoint';
import { isHyphen, isLinkWord, listPhrases, type Phrase } from './listPhrases';

const WEIGHTS = {
  knownCity: 1.5,
  tripStop: 1,
  stationWord: 1,
  wholeCell: 0.3,
  perWord: 0.05,
  cut: -0.9,
  splitWord: -1,
  perKeyword: -2.2,
  perLowerCaseWord: -0.45,
  perNumber: -1.3,
  perExtraComma: -1,
  /** A service such as "Northeast Regional 147". */
  numberFollows: -1,
  beginsLabel: -1.5,
  otherLabel: -3,
};
const MIN_SCORE = -2.5;
const LABEL_END_PATTERN = /^(?:(?!word|tab|newline|time|date|digits)\w+ ){0,2}: /;

const isStationWord = matchMeanings('station airport port');
const isProperNoun = matchMeanings('word airportCode street');
const isPlaceWord = matchMeanings(
  'word airportCode street station airport port venue lodging gate previous digits news finish',
);
const isModeWord = matchMeanings('bus coach ferry train terminal');
const isFacilityWord = matchMeanings('station port terminal venue');
const isRouteWord = matchMeanings('to from for until prose copula possessive with');
const isOtherLabel = matchMeanings(
  'person name honorific greeting operator travelClass train ferry car payment traveler',
);

/** Names of stations, stops, ports and branches within `range`, as printed. */
export function findStations(source: TokenizedText, range: Span): Endpoint[] {
  return listPhrases(source.tokens, range)
    .filter(({ tokens }) =>
      tokens.some(
        token =>
          token.place ??
          (isProperNoun(token) && token.letterCase !== 'lower' && /^..|\W/.test(token.text)),
      ),
    )
    .map(phrase => ({
      firstIndex: phrase.firstIndex,
      lastIndex: phrase.lastIndex,
      name: getSpanText(source, phrase),
      key: phrase.key,
      score: scorePhrase(source.tokens, phrase),
    }))
    .filter(({ score }) => score >= MIN_SCORE);
}

function scorePhrase(allTokens: Token[], phrase: Phrase): number {
  const { tokens, firstIndex, lastIndex } = phrase;
  const countTokens = (predicate: (token: Token, index: number) => unknown): number =>
    tokens.filter(predicate).length;
  // "Bus" is part of "Bus Station" and of "Estación de Autobuses".
  const isFacility = (token: Token, index: number): boolean =>
    isModeWord(token) &&
    [-2, -1, 1].some(
      offset =>
        isFacilityWord(tokens[index + offset]) ||
        (token.symbol === 'terminal' && isModeWord(tokens[index + offset])),
    );
  const isForeign = (token: Token, index: number): boolean =>
    !token.place &&
    (token.tag === 'seller' ||
      token.tag === 'amenity' ||
      (isRouteWord(token) && isLinkWord(token) && !isHyphen(tokens, index - 1)) ||
      !(
        isPlaceWord(token) ||
        isLinkWord(token) ||
        /^(?:plaza|est)$/.test(token.text) ||
        isFacility(token, index)
      ));
  const evidence: Record<keyof typeof WEIGHTS, number | boolean> = {
    knownCity: tokens.some(token => token.place),
    tripStop: tokens.some(token => token.place?.isStop),
    stationWord: tokens.some(isStationWord) || tokens.some(isFacility),
    wholeCell: phrase.isWholeCell,
    perWord: tokens.length,
    cut: phrase.cutCount,
    splitWord: isHyphen(allTokens, firstIndex - 1) || isHyphen(allTokens, lastIndex + 1),
    perKeyword: countTokens(isForeign),
    perLowerCaseWord:
      countTokens(
        ({ symbol, letterCase, text }) =>
          symbol === 'word' && letterCase === 'lower' && text.length > 3,
      ) * (phrase.isWholeCell && tokens[0]?.place ? 0 : 1),
    perNumber: countTokens(token => /^\d+$/.test(token.text)),
    perExtraComma: Math.max(0, countTokens(token => token.symbol === ',') - 1),
    numberFollows: /digits|code/.test(getSymbol(allTokens, lastIndex + 1)) && !tokens.at(-1)?.place,
    beginsLabel:
      !tokens.some(token => token.place) &&
      LABEL_END_PATTERN.test(joinSymbols(allTokens, lastIndex + 1, lastIndex + 3)),
    otherLabel: isOtherLabel(readOwnLabel(allTokens, firstIndex)),
  };
  return sumWeights(WEIGHTS, evidence);
}

/** A word that ends the previous cell labels a name only if it is that whole cell or has a colon. */
function readOwnLabel(tokens: Token[], index: number): Token | undefined {
  const [label, qualifier] = readLabel(tokens, index);
  const hasColon = [1, 2].some(offset => getSymbol(tokens, index - offset) === ':');
  const isHeading =
    !hasColon && label?.lineIndex !== tokens[index]?.lineIndex && !tokens[index]?.header;
  return isHeading || (qualifier && !hasColon) ? undefined : label;
}
