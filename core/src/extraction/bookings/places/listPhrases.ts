import { getSymbol, matchMeanings, type Span, type Token } from '../text/Token';

/** A run of words that could be a name. */
export interface Phrase extends Span {
  tokens: Token[];
  /** Equal for phrases that spell the same name. */
  key: string;
  /** The number of its two ends at which more of a name seems to follow. */
  cutCount: number;
  /** True when its cell has nothing else, apart from a label with a colon. */
  isWholeCell: boolean;
}

const MAX_TOKEN_COUNT = 13;
const isBoundary = matchMeanings(
  'newline tab : ? arrow date time timeSpan dayOffset money email phoneNumber confirmed confirmation booking thanks',
);
const isNoun = matchMeanings('word lodging restaurant venue station airport port street');
/** Vocabulary words that names use too, as in "The Salt Room" or "Old Street". */
export const isNameWord = matchMeanings(
  'word lodging restaurant venue station airport port street event seat bus room night table gate opening previous meal row secret ferry coach breakfast airportCode terminal journey airline stay news review finish appointment',
);
const isFunctionWord = matchMeanings(
  'article de of and by a al as an ab en in on at no with for to from until before after prose copula possessive - . / , ( )',
);
const isLeadingWord = matchMeanings('article a al de as');
const isCellEdge = matchMeanings('newline tab :');

/** Overlapping phrases that begin within `range`. */
export function listPhrases(tokens: Token[], range: Span): Phrase[] {
  const phrases: Phrase[] = [];
  for (let firstIndex = range.firstIndex; firstIndex <= range.lastIndex; firstIndex++) {
    const first = tokens[firstIndex];
    const canBegin = !isLinkWord(first) || (isLeadingWord(first) && first?.letterCase !== 'lower');
    if (!canBegin || !canSplit(tokens[firstIndex - 1], first)) {
      continue;
    }
    let depth = 0;
    for (let lastIndex = firstIndex; lastIndex < firstIndex + MAX_TOKEN_COUNT; lastIndex++) {
      const last = tokens[lastIndex];
      depth += Number(last?.symbol === '(') - Number(last?.symbol === ')');
      if (isBoundary(last) || depth < 0 || endsSentence(tokens, lastIndex)) {
        break;
      }
      const canEnd = depth === 0 && (!isLinkWord(last) || last?.symbol === ')' || last?.place);
      if (canEnd && canSplit(last, tokens[lastIndex + 1])) {
        phrases.push(createPhrase(tokens, firstIndex, lastIndex));
      }
    }
  }
  return phrases;
}

/** Words and marks that can be inside a name but do not end it. "Paris Est" has no verb. */
export function isLinkWord(token: Token | undefined): boolean {
  return (
    isFunctionWord(token) && !(token?.text === 'est' && (token.letterCase ?? 'lower') !== 'lower')
  );
}

/** A hyphen joins words; a dash has spaces around it. */
export function isHyphen(tokens: Token[], index: number): boolean {
  return getSymbol(tokens, index) === '-' && tokens[index - 1]?.end === tokens[index]?.start;
}

/** A point after a short word, as in "St. Pancras", ends an abbreviation. East Asian names have no comma. */
export function endsSentence(tokens: Token[], index: number): boolean {
  const previousText = tokens[index - 1]?.text ?? '';
  return getSymbol(tokens, index) === '.'
    ? tokens[index]?.text !== '.' || previousText.length > 3
    : getSymbol(tokens, index) === ',' && previousText > '\u3040';
}

/** Two nouns belong to one name unless only one of them is in lower case. */
function canSplit(left: Token | undefined, right: Token | undefined): boolean {
  const isLower = (token?: Token): boolean => token?.letterCase === 'lower';
  if (left?.place && left.place === right?.place) {
    return false;
  }
  return !isNoun(left) || !isNoun(right) || isLower(left) !== isLower(right);
}

function createPhrase(allTokens: Token[], firstIndex: number, lastIndex: number): Phrase {
  const tokens = allTokens.slice(firstIndex, lastIndex + 1);
  const endIndex = lastIndex + (/^[.,]$/.test(getSymbol(allTokens, lastIndex + 1)) ? 2 : 1);
  return {
    firstIndex,
    lastIndex,
    tokens,
    key: tokens.map(token => token.text).join(' '),
    cutCount: Number(isCut(allTokens, firstIndex, -1)) + Number(isCut(allTokens, lastIndex, 1)),
    isWholeCell:
      isCellEdge(allTokens[firstIndex - 1]) && /newline|tab$/.test(getSymbol(allTokens, endIndex)),
  };
}

const isInnerLink = matchMeanings('article de of and by on - . / , ( ) digits');

function isCut(tokens: Token[], edgeIndex: number, step: 1 | -1): boolean {
  let index = edgeIndex + step;
  while (
    Math.abs(index - edgeIndex) < 4 &&
    isInnerLink(tokens[index]) &&
    !endsSentence(tokens, index)
  ) {
    index += step;
  }
  const [neighbor, next] = [tokens[edgeIndex + step], tokens[index]];
  const dropsArticle =
    step < 0 && isLeadingWord(neighbor) && neighbor?.letterCase === 'capitalized';
  return (
    dropsArticle || ((isNameWord(next) || Boolean(next?.place)) && next?.letterCase !== 'lower')
  );
}
