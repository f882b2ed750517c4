import { foldText } from '../../printed/foldText';

const MIN_STEM_LENGTH = 4;

/** The meanings of folded words. */
export class WordTable {
  private readonly meaningsByWord = new Map<string, string>();
  /** By their first letters; longest first. */
  private readonly stems = new Map<string, [stem: string, meaning: string][]>();

  /** `words` are separated by white space. A final `*` marks a stem. */
  constructor(entries: [meaning: string, words: string][]) {
    for (const [meaning, words] of entries) {
      for (const word of foldText(words).split(/\s+/)) {
        if (word.endsWith('*')) {
          this.addStem(word.slice(0, -1), meaning);
        } else {
          this.meaningsByWord.set(word, meaning);
        }
      }
    }
  }

  hasWord(word: string): boolean {
    return this.meaningsByWord.has(word);
  }

  /** The word's own entry, else its longest stem's. */
  findMeaning(word: string): string | undefined {
    return (
      this.meaningsByWord.get(word) ??
      this.stems.get(word.slice(0, MIN_STEM_LENGTH))?.find(([stem]) => word.startsWith(stem))?.[1]
    );
  }

  private addStem(stem: string, meaning: string): void {
    const key = stem.slice(0, MIN_STEM_LENGTH);
    const stems = this.stems.get(key) ?? [];
    stems.unshift([stem, meaning]);
    this.stems.set(
      key,
      stems.sort(([left], [right]) => right.length - left.length),
    );
  }
}
