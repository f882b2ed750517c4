import { distance as getEditDistance } from 'fastest-levenshtein';
import { normalizeSearchText } from '../../../foundation/text/normalizeSearchText';
import type { ExpenseCategory } from '../../../records/budgetDeclarations';
import { getMatchSpan, type Span } from '../../printed/Span';
import { CHAIN_NAMES } from '../vocabulary/chainNames';

export interface ChainMatch extends Span {
  name: string;
  category: ExpenseCategory;
  isExact: boolean;
  /** False for a name that is also an ordinary word. */
  isDistinct: boolean;
}

const MAX_WORD_COUNT = 4;
const MIN_LENGTH_FOR_EDIT = 6;
const CHAINS = Object.entries(CHAIN_NAMES).flatMap(([category, names]) =>
  names.split(',').map(entry => ({
    name: entry.replace('!', '').trim(),
    key: normalizeSearchText(entry),
    category: category as ExpenseCategory,
    isDistinct: !entry.endsWith('!'),
  })),
);
const CHAINS_BY_KEY = new Map(CHAINS.map(chain => [chain.key, chain]));
const UNSPACED_CHAINS = CHAINS.filter(({ name }) => /[\u3040-\ud7af]/.test(name));

/** The first chain that `text` names. At its start, a long name may have one misread letter. */
export function findChain(text: string): ChainMatch | undefined {
  const words = [...text.matchAll(/[\p{L}\p{N}]+/gu)].map(match => ({
    ...getMatchSpan(match),
    key: normalizeSearchText(match[0]),
  }));
  const phrases = words.flatMap(({ start }, index) => {
    let key = '';
    return words
      .slice(index, index + MAX_WORD_COUNT)
      .map(word => ({ start, end: word.end, key: (key += word.key), isFirst: index === 0 }));
  });
  for (const { key, isFirst, ...span } of phrases) {
    const chain = CHAINS_BY_KEY.get(key);
    if (chain && (isFirst || chain.isDistinct)) {
      return { ...chain, ...span, isExact: true };
    }
  }
  for (const chain of UNSPACED_CHAINS) {
    const start = text.indexOf(chain.name);
    if (start >= 0) {
      return { ...chain, start, end: start + chain.name.length, isExact: true };
    }
  }
  for (const { key, isFirst, ...span } of phrases) {
    const chain = isFirst && CHAINS.find(candidate => isMisreading(key, candidate.key));
    if (chain) {
      return { ...chain, ...span, isExact: false };
    }
  }
  return undefined;
}

function isMisreading(key: string, chainKey: string): boolean {
  return (
    Math.min(key.length, chainKey.length) >= MIN_LENGTH_FOR_EDIT &&
    Math.abs(key.length - chainKey.length) <= 1 &&
    getEditDistance(key, chainKey) === 1
  );
}
