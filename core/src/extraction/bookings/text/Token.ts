export interface Token {
  /** What the model sees: a value's kind, a word's concept, a punctuation mark or `word`. */
  symbol: string;
  /** Folded text. */
  text: string;
  /** Offsets into the normalized text; `end` is exclusive. */
  start: number;
  end: number;
  /** How a value is written, such as `numeric` for a date. */
  shape: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time, otherwise `text`. */
  value: string;
  /** In a table's row, the keywords of its column's header. */
  columnSymbols?: string[];
}

/** A run of tokens; `lastIndex` is inclusive. */
export interface Span {
  firstIndex: number;
  lastIndex: number;
}

export interface TokenizedText {
  /** Normalized, in its original case. */
  text: string;
  tokens: Token[];
  referenceDate: string;
  /** True when day and month of the numeric dates could be swapped. */
  hasAmbiguousDates: boolean;
}

/** Outside the text, the symbol is `newline`. */
export function getSymbol(tokens: Token[], index: number): string {
  return tokens[index]?.symbol ?? 'newline';
}

export function isCellBreak(symbol: string): boolean {
  return symbol === 'newline' || symbol === 'tab';
}

export function getSpanText({ text, tokens }: TokenizedText, span: Span): string {
  return text.slice(tokens[span.firstIndex]?.start, tokens[span.lastIndex]?.end);
}

/** A one-token span for each token that satisfies `predicate`. */
export function findTokenSpans(
  tokens: Token[],
  predicate: (token: Token, index: number) => boolean,
): Span[] {
  const spans: Span[] = [];
  tokens.forEach((token, index) => {
    if (predicate(token, index)) {
      spans.push({ firstIndex: index, lastIndex: index });
    }
  });
  return spans;
}

/** Splits a text into lines, or a line into cells. Each part ends with its separator. */
export function splitAfter(tokens: Token[], separator: 'newline' | 'tab'): Token[][] {
  const parts: Token[][] = [[]];
  for (const token of tokens) {
    parts.at(-1)?.push(token);
    if (token.symbol === separator) {
      parts.push([]);
    }
  }
  return parts;
}
