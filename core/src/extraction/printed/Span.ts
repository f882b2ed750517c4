/** Offsets into a text; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function getMatchSpan(match: RegExpMatchArray): Span {
  const start = match.index ?? 0;
  return { start, end: start + match[0].length };
}
