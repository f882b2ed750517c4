import { foldText } from '../../printed/foldText';
import { formatPersonName } from '../../printed/formatPersonName';
import type { Mention } from '../model/assignRoles';
import { readLabel } from '../text/readLabel';
import {
  getSpanText,
  getSpanTokens,
  joinSymbols,
  matchMeanings,
  type Span,
  type Token,
  type TokenizedText,
} from '../text/Token';

const MAX_NAME_TOKEN_COUNT = 7;
const MAX_NAME_COUNT = 20;
/** Over the symbols before a name. */
const CELL_START_PATTERN =
  /(?:newline|tab|:|person|name|booked (?:for|by)) (?:- |digits [.)] )?(?:greeting (?:\. )?)*$/;
const NUMBERED_LABEL_PATTERN =
  /(?:person|party) digits (?:\( \w+ \) )?(?::|-|tab|newline|: tab|: newline) $|booked for (?:: |tab )*$/;
const NAME_END_PATTERN =
  /^(?:newline|tab|\(|,|-|\.|and|greeting|seat|party|code|digits|ticket|email|dayOffset|flight) /;

const isNamePart = matchMeanings('word airportCode street');
const isParticle = matchMeanings('de of article from al a / - ,');
const isTravelerLabel = matchMeanings('person name traveler');
const isLabelWord = matchMeanings(
  'person name traveler word ticket on booking possessive and party in closing',
);

/** The people on the booking, in reading order. */
export function findTravelerNames(source: TokenizedText): Mention[] {
  const { tokens } = source;
  const namesByKey = new Map<string, Mention>();
  let previous: Span | undefined;
  for (let index = 0; index < tokens.length && namesByKey.size < MAX_NAME_COUNT; index++) {
    const span = !isNamePart(tokens[index - 1]) && readName(tokens, index);
    if (span && isTraveler(tokens, span, previous)) {
      const value = formatPersonName(getSpanText(source, span));
      const key = foldText(value).split(/[ ,]+/).sort().join();
      namesByKey.set(key, namesByKey.get(key) ?? { ...span, value, confidence: 1 });
      [previous, index] = [span, span.lastIndex];
    }
  }
  return [...namesByKey.values()];
}

function readName(tokens: Token[], firstIndex: number): Span | undefined {
  const isPart = (token?: Token): boolean =>
    isNamePart(token) && token?.letterCase !== 'lower' && token?.tag !== 'seller';
  if (!isPart(tokens[firstIndex])) {
    return undefined;
  }
  let lastIndex = firstIndex;
  for (let index = firstIndex + 1; index < firstIndex + MAX_NAME_TOKEN_COUNT; index++) {
    // Only "Surname, Given" has a comma inside.
    const isListComma = tokens[index]?.symbol === ',' && index > firstIndex + 1;
    const isDash = tokens[index]?.symbol === '-' && tokens[index - 1]?.end !== tokens[index]?.start;
    // A table may have a column for each of the two names.
    const isColumnBreak =
      index === firstIndex + 1 &&
      /^tab word (?:tab|newline)/.test(joinSymbols(tokens, index, index + 2));
    if (isPart(tokens[index])) {
      lastIndex = index;
    } else if (!(isParticle(tokens[index]) || isColumnBreak) || isListComma || isDash) {
      break;
    }
  }
  return NAME_END_PATTERN.test(joinSymbols(tokens, lastIndex + 1, lastIndex + 1))
    ? { firstIndex, lastIndex }
    : undefined;
}

function isTraveler(tokens: Token[], span: Span, previous: Span | undefined): boolean {
  const nameTokens = getSpanTokens(tokens, span);
  const before = joinSymbols(tokens, span.firstIndex - 8, span.firstIndex - 1);
  const prefix = CELL_START_PATTERN.exec(before)?.[0];
  const isFullName = nameTokens.length > 1 || /^\W{2,}$/.test(nameTokens[0]?.text ?? '');
  if (nameTokens.every(token => token.place ?? token.symbol !== 'word')) {
    return false;
  }
  if (!prefix) {
    return (
      isFullName &&
      span.firstIndex - (previous?.lastIndex ?? -Infinity) <= 3 &&
      /(?:,|and) (?:greeting )?$/.test(before)
    );
  }
  const cellIndex =
    span.firstIndex -
    prefix.split(' ').filter(symbol => /^(?:greeting|digits|[.)-])$/.test(symbol)).length;
  const label = readLabel(tokens, cellIndex);
  if (label.some(isTravelerLabel) && label.length <= 3 && label.every(isLabelWord)) {
    return isFullName || before.endsWith(': ');
  }
  const hasHonorific = [
    tokens[cellIndex],
    tokens[span.firstIndex - 1],
    tokens[span.lastIndex + 1],
  ].some(token => token?.tag === 'honorific');
  const isGreeting =
    tokens[cellIndex]?.symbol === 'greeting' && tokens[cellIndex].tag !== 'honorific';
  const continuesList =
    previous !== undefined &&
    (/digits [.)] $/.test(before) ||
      (/^(?:\( [^\n]{0,30}\) |(?:tab|-|,) (?:(?!newline)\S+ )*)?newline (?:- )?$/.test(
        joinSymbols(
          tokens,
          previous.lastIndex + 1,
          Math.min(span.firstIndex - 1, previous.lastIndex + 20),
        ),
      ) &&
        /newline (?:- )?$/.test(
          joinSymbols(tokens, previous.firstIndex - 2, previous.firstIndex - 1),
        ) &&
        nameTokens.every(token => !token.place && !token.tag) &&
        nameTokens[0]?.letterCase === tokens[previous.firstIndex]?.letterCase));
  return (
    isFullName &&
    !isGreeting &&
    (hasHonorific || continuesList || NUMBERED_LABEL_PATTERN.test(before))
  );
}
