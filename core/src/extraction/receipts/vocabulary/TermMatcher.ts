import { distance as getEditDistance } from 'fastest-levenshtein';
import { splitWords } from './splitWords';

/** Comma-separated terms for each key. A term that ends in `!` must be printed exactly. */
export type TermTable<Key extends string> = Partial<Record<Key, string>>;

interface Term<Key> {
  key: Key;
  text: string;
  /** Also matches inside a longer word, for compounds and for spaces lost in recognition. */
  isEmbeddable: boolean;
  maxEditCount: number;
}

const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const UNSPACED_GAP_PATTERN = new RegExp(`(${UNSPACED_SCRIPT_PATTERN.source}) `, 'g');
const MIN_EMBEDDED_LENGTH = 5;
const MIN_LENGTH_FOR_EDITS = [5, 11];
const MAX_PHRASE_WORD_COUNT = 4;

/** Text that is folded once, to be searched by several matchers. */
interface Passage {
  joinedText: string;
  phrases: Set<string>;
}

export function createPassage(text: string): Passage {
  const words = splitWords(text);
  // Only scripts without spaces are joined, so that `net total` does not contain `netto`.
  return {
    joinedText: words.join(' ').replace(UNSPACED_GAP_PATTERN, '$1'),
    phrases: listPhrases(words),
  };
}

export function listTerms<Key extends string>(
  tables: TermTable<Key>[],
  { allowsEdits } = { allowsEdits: false },
): Term<Key>[] {
  return tables
    .flatMap(table => Object.entries(table) as [Key, string][])
    .flatMap(([key, list]) => list.split(',').map(entry => createTerm(key, entry, allowsEdits)));
}

/** Finds vocabulary in recognized text, whose spacing is unreliable and letters can be misread. */
export class TermMatcher<Key extends string> {
  constructor(private readonly terms: Term<Key>[]) {}

  /** One key for each term in `text` that is not part of a longer one. */
  listMatches(text: string): Key[] {
    return this.matchPassage(createPassage(text));
  }

  matchPassage({ joinedText, phrases }: Passage): Key[] {
    const exactTerms = this.terms.filter(
      term => phrases.has(term.text) || (term.isEmbeddable && joinedText.includes(term.text)),
    );
    const unknownPhrases = [...phrases].filter(
      phrase => phrase.length > 3 && !exactTerms.some(term => term.text === phrase),
    );
    const misreadTerms = this.terms.filter(
      term =>
        term.maxEditCount > 0 &&
        !exactTerms.includes(term) &&
        unknownPhrases.some(phrase => isMisreading(phrase, term)),
    );
    return [...exactTerms, ...misreadTerms]
      .filter(
        ({ text }) =>
          !exactTerms.some(longer => longer.text !== text && longer.text.includes(text)),
      )
      .map(term => term.key);
  }
}

function createTerm<Key>(key: Key, entry: string, allowsEdits: boolean): Term<Key> {
  const text = splitWords(entry).join('');
  const allowsInexactMatch = !entry.trim().endsWith('!');
  const editCount = MIN_LENGTH_FOR_EDITS.filter(length => text.length >= length).length;
  return {
    key,
    text,
    isEmbeddable:
      allowsInexactMatch &&
      (text.length >= MIN_EMBEDDED_LENGTH || UNSPACED_SCRIPT_PATTERN.test(text)),
    maxEditCount: allowsInexactMatch && allowsEdits ? editCount : 0,
  };
}

function listPhrases(words: string[]): Set<string> {
  const phrases = new Set<string>();
  words.forEach((_, start) => {
    for (let wordCount = 1; wordCount <= MAX_PHRASE_WORD_COUNT; wordCount++) {
      const parts = words.slice(start, start + wordCount);
      const phrase = parts.join('');
      // `V.A.T.` is one term, but two short words form one only by chance.
      if (parts.length !== 2 || phrase.length !== 3) {
        phrases.add(phrase);
      }
    }
  });
  return phrases;
}

function isMisreading(phrase: string, { text, maxEditCount }: Term<string>): boolean {
  return (
    Math.abs(phrase.length - text.length) <= maxEditCount &&
    getEditDistance(phrase, text) <= maxEditCount
  );
}
