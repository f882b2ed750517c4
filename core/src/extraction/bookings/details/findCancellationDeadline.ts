import type { FieldValue } from '../Booking';
import { getRuleConfidence } from '../model/sumWeights';
import { findTokenSpans, matchMeanings, type Token } from '../text/Token';

const CLAUSE_TOKEN_COUNT = 22;
const TIME_TOKEN_COUNT = 8;
const isUntil = matchMeanings('until before by closing');
const isSince = matchMeanings('from after ab');
const isOtherDateLabel = matchMeanings('checkIn checkOut date');

/** The end of free cancellation, as a local date with an optional time. */
export function findCancellationDeadline(
  tokens: Token[],
  startDate = '9999',
): FieldValue | undefined {
  for (const { firstIndex: index } of findTokenSpans(
    tokens,
    token => token.symbol === 'date' && token.value <= startDate,
  )) {
    const date = tokens[index] as Token;
    const nearestFirst = tokens.slice(Math.max(0, index - CLAUSE_TOKEN_COUNT), index).reverse();
    const before = nearestFirst.slice(0, nearestFirst.findIndex(isOtherDateLabel) >>> 0);
    const after = tokens
      .slice(index + 1, index + CLAUSE_TOKEN_COUNT)
      .filter(token => token.lineIndex === date.lineIndex);
    const clause = [...before, ...after];
    const direction = [...before.slice(0, TIME_TOKEN_COUNT), ...after.slice(0, 3)].find(
      token => isUntil(token) || isSince(token),
    );
    const isFree = clause.some(
      ({ tag, symbol, text }) => tag === 'free' || (symbol === 'money' && !/[1-9]/.test(text)),
    );
    if (
      clause.some(token => token.symbol === 'cancellation') &&
      (direction ? isUntil(direction) : isFree && /^\W/.test(date.text.slice(-1)))
    ) {
      const time = [...after.slice(0, 3), ...before.slice(0, TIME_TOKEN_COUNT)].find(
        token => token.symbol === 'time',
      );
      return {
        value: time ? `${date.value}T${time.value}` : date.value,
        confidence: getRuleConfidence(isFree),
      };
    }
  }
  return undefined;
}
