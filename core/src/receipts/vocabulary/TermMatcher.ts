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
const MIN_EMBEDDED_LENGTH = 5;
const MIN_LENGTH_FOR_EDITS = [5, 11];
const MAX_PHRASE_WORD_COUNT = 4;

/** Finds vocabulary in recognized text, whose spacing is unreliable and letters can be misread. */
export class TermMatcher<Key extends string> {
  private readonly terms: Term<Key>[];

  constructor(tables: TermTable<Key>[], { allowsEdits }: { allowsEdits: boolean }) {
    const terms = tables
      .flatMap(table => Object.entries(table) as [Key, string][])
      .flatMap(([key, list]) => list.split(',').map(entry => createTerm(key, entry, allowsEdits)));
    this.terms = [...new Map(terms.map(term => [`${term.key} ${term.text}`, term])).values()];
  }

  /** One key for each distinct term in `text`. */
  listMatches(text: string): Key[] {
    const words = splitWords(text);
    const joinedText = words.join('');
    const phrases = listPhrases(words);
    const exactTerms = this.terms.filter(term =>
      term.isEmbeddable ? joinedText.includes(term.text) : phrases.has(term.text),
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
    return [...exactTerms, ...misreadTerms].map(term => term.key);
  }
}

function createTerm<Key>(key: Key, entry: string, allowsEdits: boolean): Term<Key> {
  const text = splitWords(entry).join('');
  const isLoose = !entry.trim().endsWith('!');
  const editCount = MIN_LENGTH_FOR_EDITS.filter(length => text.length >= length).length;
  return {
    key,
    text,
    isEmbeddable:
      isLoose && (text.length >= MIN_EMBEDDED_LENGTH || UNSPACED_SCRIPT_PATTERN.test(text)),
    maxEditCount: isLoose && allowsEdits ? editCount : 0,
  };
}

function listPhrases(words: string[]): Set<string> {
  const phrases = new Set<string>();
  words.forEach((_, start) => {
    for (let wordCount = 1; wordCount <= MAX_PHRASE_WORD_COUNT; wordCount++) {
      phrases.add(words.slice(start, start + wordCount).join(''));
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
