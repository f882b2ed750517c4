import { readLabel } from './readLabel';
import { getSymbol, matchMeanings, type Token } from './Token';

const RANGE_SYMBOLS = new Set(['-', 'to', 'until', 'and']);
const isSeatLabel = matchMeanings('seat seatLabel');

/** Corrects the time tokens whose meaning depends on other times. */
export function refineTimes(tokens: Token[]): void {
  shareMeridiems(tokens);
  markRestatedTimes(tokens);
  markDurations(tokens);
  markLabelledValues(tokens);
}

/** "Seat 14H" and "Duration 02:45" are no times of day. */
function markLabelledValues(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    const [label] = token.symbol === 'time' ? readLabel(tokens, index) : [];
    if (token.shape === 'hour' && isSeatLabel(label)) {
      token.symbol = 'digits';
    } else if (label?.symbol === 'duration' && label.lineIndex === token.lineIndex) {
      token.symbol = 'timeSpan';
    }
  });
}

/** In "7:00 - 9:00pm", both times are in the evening. */
function shareMeridiems(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    const end = tokens[index + 2];
    const isRangeStart =
      token.symbol === 'time' &&
      end?.symbol === 'time' &&
      RANGE_SYMBOLS.has(getSymbol(tokens, index + 1));
    if (isRangeStart && /^[1-9][\d:.]*$/.test(token.text) && end.text.includes('p')) {
      const afternoonTime = `${Number(token.value.slice(0, 2)) + 12}${token.value.slice(2)}`;
      token.value = afternoonTime < end.value ? afternoonTime : token.value;
    }
  });
}

/** In "17:00 (5:00 PM)", the second time is a note on the first. */
function markRestatedTimes(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    const isEnclosed = ['(', '/'].includes(getSymbol(tokens, index - 1));
    if (token.symbol === 'time' && isEnclosed && tokens[index - 2]?.value === token.value) {
      token.symbol = 'zone';
    }
  });
}

/** In a text that mostly writes "14:00", "2h45" is a duration. */
function markDurations(tokens: Token[]): void {
  const letterTimes = tokens.filter(token => token.shape === 'letter');
  if (tokens.filter(token => token.shape === 'colon').length >= 2 * letterTimes.length) {
    letterTimes
      .filter(({ text }) => /^\d\D/.test(text))
      .forEach(token => (token.symbol = 'timeSpan'));
  }
}
