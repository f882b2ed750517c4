import { normalizeSearchText } from './normalizeSearchText';

/** The normalized words of a name, split at spaces and punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .split(/[\s\p{P}]+/u)
    .map(normalizeSearchText)
    .filter(Boolean);
}
