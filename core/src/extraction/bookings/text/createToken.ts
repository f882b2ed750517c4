import type { TextMatch } from '../../printed/TextScanner';
import type { Token } from './Token';

export function createToken(
  { text, start, end }: Omit<TextMatch, 'groups'>,
  symbol: string,
  shape = '',
  value = text,
): Token {
  return {
    symbol,
    tag: undefined,
    text,
    start,
    end,
    shape,
    value,
    letterCase: undefined,
    lineIndex: 0,
    cellIndex: 0,
    header: undefined,
    place: undefined,
  };
}
