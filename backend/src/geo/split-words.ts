import { normalizeSearchText } from '@stopfolio/core/search/normalizeSearchText';

/** The normalized words of `text`. */
export function splitWords(text: string): string[] {
  return text
    .split(/[\s\p{P}]+/u)
    .map(normalizeSearchText)
    .filter(Boolean);
}
