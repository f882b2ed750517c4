import { isCellBreak, matchMeanings, type Token } from './Token';

const MAX_LABEL_LENGTH = 6;
const MAX_SEPARATOR_COUNT = 5;
const isSeparator = matchMeanings('newline tab : . - (');
const endsLabel = matchMeanings('newline tab , : date time digits code flightCode money arrow');
const isFiller = matchMeanings('newline tab number no . : / ( ) of de copula article heading');

/**
 * The words that label the value at `index`, nearest first: those before it in its cell, else its
 * column's header, else the end of the previous cell. Words such as "number" are left out.
 */
export function readLabel(tokens: Token[], index: number): Token[] {
  let lastIndex = index - 1;
  while (index - lastIndex <= MAX_SEPARATOR_COUNT && isSeparator(tokens[lastIndex])) {
    const header = isCellBreak(tokens[lastIndex]?.symbol ?? '') && tokens[index]?.header;
    if (header) {
      return header.filter(token => !isFiller(token)).reverse();
    }
    lastIndex--;
  }
  const label: Token[] = [];
  for (let offset = 0; offset < MAX_LABEL_LENGTH; offset++) {
    const token = tokens[lastIndex - offset];
    if (!token || endsLabel(token)) {
      break;
    }
    label.push(token);
  }
  return label.filter(token => !isFiller(token));
}
