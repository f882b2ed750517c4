export interface TextMatch {
  text: string;
  start: number;
  end: number;
  groups: (string | undefined)[];
}

/** Replaces consumed characters. Normalization removes it from the input. */
const CONSUMED_CHARACTER = '\u0001';

/** Applies patterns in order of priority, so that each character belongs to one match. */
export class TextScanner {
  constructor(private remainingText: string) {}

  /** `pattern` must be global and have no named groups. */
  consumeMatches(
    pattern: RegExp,
    isValid: (match: TextMatch) => boolean = () => true,
  ): TextMatch[] {
    const matches: TextMatch[] = [];
    this.remainingText = this.remainingText.replace(pattern, (text: string, ...rest) => {
      const start: number = rest[rest.length - 2];
      const match = { text, start, end: start + text.length, groups: rest.slice(0, -2) };
      if (!isValid(match)) {
        return text;
      }
      matches.push(match);
      return CONSUMED_CHARACTER.repeat(text.length);
    });
    return matches;
  }
}
