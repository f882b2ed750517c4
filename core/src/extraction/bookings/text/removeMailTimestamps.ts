import { splitAfter, type Token } from './Token';

const ADDRESSEE_PATTERN = /^(?:from|to|cc|von|an|de|da|a|para|van|aan)$/;
const ATTRIBUTION_PATTERN = /^(?:wrote|schrieb|ecrit|escribio|scritto|escreveu|schreef)$/;

/** Removes the time of sending from a mail's header, and from the line that introduces a quote. */
export function removeMailTimestamps(tokens: Token[]): Token[] {
  const lines = splitAfter(tokens, 'newline');
  const hasSymbol = (line: Token[], symbol: string): boolean =>
    line.some(token => token.symbol === symbol);
  const isHeaderField = (line: Token[] = []): boolean =>
    line[1]?.symbol === ':' &&
    (line[0]?.symbol === 'subject' ||
      (ADDRESSEE_PATTERN.test(line[0]?.text ?? '') && hasSymbol(line, 'email')));
  return lines.flatMap((line, index) => {
    const isDateField =
      ['dateLabel', 'issued'].includes(line[0]?.symbol ?? '') &&
      hasSymbol(line, 'time') &&
      (isHeaderField(lines[index - 1]) || isHeaderField(lines[index + 1]));
    return isDateField || line.some(token => ATTRIBUTION_PATTERN.test(token.text))
      ? line.filter(token => token.symbol !== 'date' && token.symbol !== 'time')
      : line;
  });
}
