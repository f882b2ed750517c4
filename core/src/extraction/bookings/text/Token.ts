import type { City } from '../../../cities/CityDirectory';

export interface Token {
  /** What the model sees: a value's kind, a word's concept, a punctuation mark or `word`. */
  symbol: string;
  /** A key of `TAG_WORDS`. */
  tag: string | undefined;
  /** Folded text. */
  text: string;
  /** Offsets into the normalized text; `end` is exclusive. */
  start: number;
  end: number;
  /** How a value is written, such as `numeric` for a date. */
  shape: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time, otherwise `text`. */
  value: string;
  /** Undefined in a script without case, and in a text that is all in one case. */
  letterCase: 'lower' | 'capitalized' | 'upper' | undefined;
  lineIndex: number;
  /** Counted through the whole text. */
  cellIndex: number;
  /** In a table's row, the header of its column. */
  header: Token[] | undefined;
  /** Shared by the tokens of a known place's name. */
  place: KnownPlace | undefined;
}

/** A run of tokens; `lastIndex` is inclusive. */
export interface Span {
  firstIndex: number;
  lastIndex: number;
}

export interface KnownPlace {
  /** The normalized name. */
  key: string;
  tokenCount: number;
  /** Best known first. Empty for a stop that the city table lacks. */
  cities: City[];
  isStop: boolean;
}

export interface TokenizedText {
  /** Normalized, in its original case. */
  text: string;
  tokens: Token[];
  referenceDate: string;
  /** True when day and month of the numeric dates could be swapped. */
  hasAmbiguousDates: boolean;
}

/** In tokens, to each side. It keeps the work per token constant in a text without line breaks. */
const MAX_SCAN_LENGTH = 40;

/** Outside the text, the symbol is `newline`. */
export function getSymbol(tokens: Token[], index: number): string {
  return tokens[index]?.symbol ?? 'newline';
}

export function isCellBreak(symbol: string): boolean {
  return symbol === 'newline' || symbol === 'tab';
}

/** A test for the symbols and tags in `meanings`, which are separated by white space. */
export function matchMeanings(meanings: string): (token: Token | undefined) => boolean {
  const set = new Set<string | undefined>(meanings.split(/\s+/));
  return token => set.has(token?.symbol ?? 'newline') || set.has(token?.tag);
}

export function getSpanText({ text, tokens }: TokenizedText, span: Span): string {
  return text.slice(tokens[span.firstIndex]?.start, tokens[span.lastIndex]?.end);
}

export function getSpanTokens(tokens: Token[], { firstIndex, lastIndex }: Span): Token[] {
  return tokens.slice(Math.max(0, firstIndex), Math.max(0, lastIndex + 1));
}

/** The run around `index` that ends at tokens which satisfy `isBreak`. */
export function findEnclosingSpan(
  tokens: Token[],
  index: number,
  isBreak: (symbol: string) => boolean,
): Span {
  const findEdge = (step: number): number => {
    let edge = index;
    while (Math.abs(edge - index) < MAX_SCAN_LENGTH && !isBreak(getSymbol(tokens, edge + step))) {
      edge += step;
    }
    return edge;
  };
  return { firstIndex: findEdge(-1), lastIndex: findEdge(1) };
}

export function findLineSpan(tokens: Token[], index: number): Span {
  return findEnclosingSpan(tokens, index, symbol => symbol === 'newline');
}

export function getLineTokens(tokens: Token[], index: number): Token[] {
  return getSpanTokens(tokens, findLineSpan(tokens, index));
}

export function getCellTokens(tokens: Token[], index: number): Token[] {
  return getSpanTokens(tokens, findEnclosingSpan(tokens, index, isCellBreak));
}

/** The symbols of the tokens from `firstIndex` to `lastIndex`, each followed by a space. */
export function joinSymbols(tokens: Token[], firstIndex: number, lastIndex: number): string {
  let symbols = '';
  for (let index = firstIndex; index <= lastIndex; index++) {
    symbols += `${getSymbol(tokens, index)} `;
  }
  return symbols;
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
  const parts: Token[][] = [];
  let firstIndex = 0;
  tokens.forEach((token, index) => {
    if (token.symbol === separator) {
      parts.push(tokens.slice(firstIndex, index + 1));
      firstIndex = index + 1;
    }
  });
  return [...parts, tokens.slice(firstIndex)];
}

export function isOverlapping(left: Span, right: Span): boolean {
  return left.firstIndex <= right.lastIndex && right.firstIndex <= left.lastIndex;
}
