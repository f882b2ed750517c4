import { normalizeSearchText } from '../foundation/text/normalizeSearchText';
import type { Phrase } from './loadPhrases';
import { PHRASE_KEYWORDS } from './phraseKeywords';

/** Keeps the phrases that contain every word of `query`. The id makes "allergy" find "allergic". */
export function filterPhrases(phrases: Phrase[], query: string): Phrase[] {
  const words = query.split(/\s+/).map(normalizeSearchText);
  return phrases.filter(({ id, meaning, text, pronunciation }) => {
    const searchText = [
      id,
      meaning,
      text,
      pronunciation,
      ...(PHRASE_KEYWORDS[id]?.split(' ') ?? []),
    ]
      .map(normalizeSearchText)
      .join(' ');
    return words.every(word => searchText.includes(word));
  });
}
