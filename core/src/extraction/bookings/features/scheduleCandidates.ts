import { countDaysBetween } from '../../../foundation/time/calendarDates';
import type { BookingFamily } from '../Booking';
import { findTokenSpans, getSymbol, type Token, type TokenizedText } from '../text/Token';
import {
  addFamilyFeatures,
  getBucket,
  listContextFeatures,
  type Candidate,
} from './contextFeatures';
import { createIssueDateTest, mapTimeFeatures, parseMinuteOfDay } from './timeFeatures';

export type ScheduleSymbol = 'date' | 'time';
/** The latest role other than `other` among the earlier candidates. */
export type ScheduleState = 'none' | 'start' | 'end';

export interface ScheduleCandidate extends Candidate {
  /** Features that are combined with the state. */
  stateFeatures: string[];
}

/** Concepts that give a role to the dates and times after them, also from a table's header. */
const KEYWORD_SYMBOLS = new Set([
  'checkIn',
  'checkOut',
  'depart',
  'arrive',
  'pickUp',
  'dropOff',
  'outbound',
  'return',
  'begin',
  'finish',
  'boarding',
  'closing',
  'opening',
  'duration',
  'layover',
  'issued',
  'cancellation',
  'validity',
  'payment',
  'previous',
  'support',
]);
const MAX_KEYWORD_DISTANCE = 50;
/** Twice what the largest accepted number of legs needs. */
const MAX_CANDIDATE_COUNT = 1600;

/** Times are decoded first, and their roles in `timeRoles` (by token index) describe the dates. */
export function listScheduleCandidates(
  source: TokenizedText,
  symbol: ScheduleSymbol,
  family: BookingFamily,
  timeRoles = new Map<number, string>(),
): ScheduleCandidate[] {
  const { tokens, referenceDate } = source;
  const featuresByTime = symbol === 'time' ? mapTimeFeatures(source) : undefined;
  const isIssueDate = createIssueDateTest(source);
  const spans = findTokenSpans(tokens, token => token.symbol === symbol).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
  const seenValues = new Set<string>();
  return spans.map((span, spanIndex) => {
    const index = span.firstIndex;
    const { shape, value } = tokens[index] as Token;
    const keywordFeatures = listKeywordFeatures(tokens, index);
    const previousFeatures = listNeighborFeatures(
      'previous',
      tokens,
      spans[spanIndex - 1]?.firstIndex,
      index,
    );
    const followingFeatures = listNeighborFeatures(
      'following',
      tokens,
      index,
      spans[spanIndex + 1]?.firstIndex,
    );
    const valueFeatures = [
      `shape:${shape}`,
      `repeated:${seenValues.has(value)}`,
      symbol === 'date'
        ? `age:${getBucket(countDaysBetween(referenceDate, value), [-1, 0, 500])}`
        : `hour:${getBucket(Number(value.slice(0, 2)), [0, 4, 9, 12, 16, 21])}`,
    ];
    const textFeatures = featuresByTime?.get(index) ?? [`issueDate:${isIssueDate(value)}`];
    seenValues.add(value);
    const timeFeatures = symbol === 'date' ? listTimeRoleFeatures(timeRoles, index) : [];
    return {
      ...span,
      features: addFamilyFeatures(
        [
          ...listContextFeatures(tokens, span),
          ...keywordFeatures,
          ...previousFeatures,
          ...followingFeatures,
          ...valueFeatures,
          ...textFeatures,
          ...timeFeatures,
          `count:${Math.min(spans.length, 3)}`,
        ],
        family,
      ),
      stateFeatures: [
        'bias',
        ...keywordFeatures.slice(0, 1),
        ...textFeatures.slice(0, 1),
        ...previousFeatures,
        ...followingFeatures.slice(0, 1),
        ...timeFeatures.slice(0, 1),
      ].map(feature => `${family}/${feature}`),
    };
  });
}

export function listStateFeatures(candidate: ScheduleCandidate, state: ScheduleState): string[] {
  return candidate.stateFeatures.map(feature => `${state}>${feature}`);
}

function listTimeRoleFeatures(timeRoles: Map<number, string>, tokenIndex: number): string[] {
  const [before, after] = [-1, 1].map(step => {
    for (let distance = 1; distance <= MAX_KEYWORD_DISTANCE; distance++) {
      const role = timeRoles.get(tokenIndex + step * distance);
      if (role && role !== 'other') {
        return { role, distance, summary: `${role}@${getBucket(distance, [2, 4, 10])}` };
      }
    }
    return { role: 'none', distance: Infinity, summary: 'none' };
  });
  const nearest = (before?.distance ?? 0) < (after?.distance ?? 0) ? before : after;
  return [
    `times:${before?.role}+${after?.role}`,
    `times:${before?.summary}+${after?.summary}`,
    `timeBefore:${before?.summary}`,
    `timeAfter:${after?.summary}`,
    `nearestTime:${nearest?.role}`,
    `nearestTime:${nearest?.summary}`,
  ];
}

/** Names the nearest keywords, and how many values of the same kind already followed them. */
function listKeywordFeatures(tokens: Token[], tokenIndex: number): string[] {
  const keywords: string[] = [];
  let valueCount = 0;
  let lineCount = 0;
  for (
    let index = tokenIndex - 1;
    index >= Math.max(0, tokenIndex - MAX_KEYWORD_DISTANCE) && keywords.length < 3;
    index--
  ) {
    const symbol = getSymbol(tokens, index);
    if (symbol === getSymbol(tokens, tokenIndex)) {
      if (keywords.length > 0) {
        break;
      }
      valueCount++;
    } else if (KEYWORD_SYMBOLS.has(symbol) && !keywords.includes(symbol)) {
      keywords.push(symbol);
    } else if (symbol === 'newline' && keywords.length === 0) {
      lineCount++;
    }
  }
  const position = Math.min(valueCount, 3);
  return [
    `cue:${keywords[0]}#${position}@${getBucket(lineCount, [0, 2])}`,
    `cue:${keywords[0]}#${position}`,
    `cues:${keywords.slice(0, 2).join('+')}#${position}`,
    ...keywords.slice(1).map(keyword => `earlierCue:${keyword}#${position}`),
  ];
}

/** Relates two consecutive dates or times: their distance, their order and what separates them. */
function listNeighborFeatures(
  name: string,
  tokens: Token[],
  leftIndex = -1,
  rightIndex = -1,
): string[] {
  const [left, right] = [tokens[leftIndex], tokens[rightIndex]];
  if (!left || !right) {
    return [`${name}:none`];
  }
  const distance = rightIndex - leftIndex;
  const difference =
    left.symbol === 'date'
      ? getBucket(countDaysBetween(left.value, right.value), [-1, 0, 1, 30])
      : getBucket(
          parseMinuteOfDay(right.value) - parseMinuteOfDay(left.value),
          [-121, -1, 0, 45, 120],
        );
  const features = [
    `${name}Distance:${getBucket(distance, [2, 5, 10, 18, 30, 60])}`,
    `${name}Difference:${difference}`,
  ];
  if (distance <= 3) {
    features.push(
      `${name}Gap:${tokens
        .slice(leftIndex + 1, rightIndex)
        .map(token => token.symbol)
        .join('+')}`,
    );
  }
  return features;
}
