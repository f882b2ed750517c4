import type { BookingStatus } from '../Booking';
import {
  findEnclosingSpan,
  getSpanTokens,
  joinSymbols,
  matchMeanings,
  type Token,
} from '../text/Token';

/** A notice says so at its start; later mentions are terms and conditions. */
const MAX_NOTICE_TOKEN_COUNT = 400;
const MAX_HEADING_LINE_COUNT = 6;
const MAX_STAMP_TOKEN_COUNT = 3;
const CANCELLATION_HEADING_PATTERN =
  /(?:^|newline |: |- )(?:(?:booking |flight |lodging )?cancellation (?:confirmation|confirmed|(?:of |de |article )?possessive (?:booking|flight|stay))|confirmation (?:of |de |article |possessive )+cancellation|(?:booking|flight) cancellation (?:newline|-|:|for|code))|confirmed (?:article |possessive )+cancellation/;
const isSubject = matchMeanings(
  'booking stay flight train bus ferry ticket order table journey event rental room flightCode itinerary',
);
const isHypothetical = matchMeanings('conditional ? before after timeSpan surcharge');

/** Tells a notice of a cancellation or a change from a confirmation that only states its policy. */
export function findStatus(allTokens: Token[]): BookingStatus {
  const tokens = allTokens.slice(0, MAX_NOTICE_TOKEN_COUNT);
  const isStated = (tag: string): boolean =>
    tokens.some((token, index) => token.tag === tag && isStatement(tokens, index));
  const hasReplacement = tokens.some(
    (token, index) =>
      token.tag === 'revised' &&
      /^(?:flight|itinerary|depart|train) /.test(joinSymbols(tokens, index + 1, index + 1)),
  );
  if (hasReplacement) {
    return 'changed';
  }
  if (isStated('cancelled') || hasCancellationHeading(tokens)) {
    return 'cancelled';
  }
  return isStated('changed') ? 'changed' : 'confirmed';
}

function isStatement(tokens: Token[], index: number): boolean {
  const token = tokens[index] as Token;
  const span = findEnclosingSpan(tokens, index, symbol => /^(?:newline|tab|\.)$/.test(symbol));
  // A line that begins in lower case continues the sentence above it.
  const isWrapped = tokens[span.firstIndex]?.letterCase === 'lower';
  const clause = getSpanTokens(tokens, {
    ...span,
    firstIndex: span.firstIndex - (isWrapped ? 10 : 0),
  });
  if (clause.some(isHypothetical)) {
    return false;
  }
  const isCommand =
    token.tag === 'changed' &&
    /^changes?$/.test(token.text) &&
    !clause.some(({ symbol }) => symbol === 'copula');
  const isStamp = token.tag === 'cancelled' && clause.length <= MAX_STAMP_TOKEN_COUNT;
  return isStamp || (!isCommand && clause.some(isSubject));
}

function hasCancellationHeading(tokens: Token[]): boolean {
  const firstLineIndex = tokens[0]?.lineIndex ?? 0;
  // The verb of a button, as in "Cancel your booking", is shorter than the noun of a heading.
  const symbols = tokens
    .filter(token => token.lineIndex - firstLineIndex < MAX_HEADING_LINE_COUNT)
    .map(({ symbol, text }) =>
      symbol === 'cancellation' && /^(?:cancel|.*(?:ar|er|en|ez|la))$/.test(text)
        ? 'verb '
        : `${symbol} `,
    );
  const hasNumber =
    /cancellation (?:number|codeLabel|reference|no) (?:[.:] |tab |newline |copula )*(?:code|flightCode)/.test(
      joinSymbols(tokens, 0, tokens.length),
    );
  return hasNumber || CANCELLATION_HEADING_PATTERN.test(symbols.join(''));
}
