import type { BookingFamily } from '../Booking';
import { getSymbol, type Span, type Token } from '../text/Token';
import { isKeyword } from '../vocabulary/findConcept';

/** A span whose role the model decides. */
export interface Candidate extends Span {
  features: string[];
}

const FILLER_SYMBOLS = new Set([
  'newline',
  'tab',
  ':',
  '.',
  ',',
  '-',
  '(',
  ')',
  '/',
  'article',
  'possessive',
  'of',
  'de',
  'copula',
]);
const PROSE_SYMBOLS = new Set(['prose', 'copula', 'and', 'before', 'after', 'until']);
const MAX_WINDOW_LENGTH = 14;

/** The index of the first of the ascending `bounds` that `value` does not exceed. */
export function getBucket(value: number, bounds: number[]): number {
  const index = bounds.findIndex(bound => value <= bound);
  return index < 0 ? bounds.length : index;
}

/** Symbols from `startIndex` to the edge of its line, nearest first. */
export function readLineSymbols(tokens: Token[], startIndex: number, step: 1 | -1): string[] {
  const symbols: string[] = [];
  for (
    let index = startIndex;
    getSymbol(tokens, index) !== 'newline' && symbols.length < MAX_WINDOW_LENGTH;
    index += step
  ) {
    symbols.push(getSymbol(tokens, index));
  }
  return symbols;
}

/** The three nearest symbols that are not punctuation or filler words, across lines. */
export function readContentSymbols(tokens: Token[], startIndex: number, step: 1 | -1): string[] {
  const symbols: string[] = [];
  for (let offset = 0; offset < MAX_WINDOW_LENGTH && symbols.length < 3; offset++) {
    const symbol = getSymbol(tokens, startIndex + offset * step);
    if (!FILLER_SYMBOLS.has(symbol)) {
      symbols.push(symbol);
    }
  }
  return symbols;
}

/** Describes what surrounds `span`: its neighbors, its line, and the lines above and below. */
export function listContextFeatures(tokens: Token[], { firstIndex, lastIndex }: Span): string[] {
  const [left1, left2] = [getSymbol(tokens, firstIndex - 1), getSymbol(tokens, firstIndex - 2)];
  const [right1, right2] = [getSymbol(tokens, lastIndex + 1), getSymbol(tokens, lastIndex + 2)];
  const [label1, label2, label3] = readContentSymbols(tokens, firstIndex - 1, -1);
  const [next1, next2] = readContentSymbols(tokens, lastIndex + 1, 1);
  const symbolsBefore = readLineSymbols(tokens, firstIndex - 1, -1);
  const symbolsAfter = readLineSymbols(tokens, lastIndex + 1, 1);
  const [keyword1, keyword2] = symbolsBefore.filter(isKeyword);
  const features = [
    'bias',
    `left:${left1}`,
    `left:${left2}+${left1}`,
    `right:${right1}`,
    `right:${right1}+${right2}`,
    `around:${left1}+${right1}`,
    `label:${label1}`,
    `label:${label2}+${label1}`,
    `label2:${label2}`,
    `label3:${label3}`,
    `next:${next1}`,
    `next2:${next2}`,
    `keyword:${keyword1}`,
    `keyword:${keyword2}+${keyword1}`,
    `lineLength:${getBucket(symbolsBefore.length + symbolsAfter.length, [0, 3, 7, 13, 20])}`,
    `prose:${getBucket([...symbolsBefore, ...symbolsAfter].filter(symbol => PROSE_SYMBOLS.has(symbol)).length, [0, 1, 3])}`,
    ...symbolsBefore.map(symbol => `before:${symbol}`),
    ...symbolsAfter.slice(0, 8).map(symbol => `after:${symbol}`),
  ];
  // Twice, because a column's header must outweigh the labels that happen to precede the cell.
  for (const { symbol } of tokens[firstIndex]?.header?.filter(label => isKeyword(label.symbol)) ??
    []) {
    features.push(`column:${symbol}`, `column:${symbol}+${getSymbol(tokens, firstIndex)}`);
  }
  if (symbolsBefore.length < MAX_WINDOW_LENGTH) {
    const symbolsAbove = readLineSymbols(tokens, firstIndex - symbolsBefore.length - 2, -1);
    const prefix = keyword1 || symbolsAbove.length > 6 ? 'above' : 'heading';
    features.push(...symbolsAbove.map(symbol => `${prefix}:${symbol}`));
  }
  return features;
}

/** Adds a copy of each feature for `family`, so that "arrival" can start a stay and end a flight. */
export function addFamilyFeatures(features: string[], family: BookingFamily): string[] {
  const uniqueFeatures = [...new Set(features)];
  return uniqueFeatures.concat(uniqueFeatures.map(feature => `${family}/${feature}`));
}
