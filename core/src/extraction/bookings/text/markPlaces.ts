import { normalizeSearchText } from '../../../foundation/text/normalizeSearchText';
import type { ExtractionContext } from '../ExtractionContext';
import { matchMeanings, type KnownPlace, type Token } from './Token';

const MAX_NAME_TOKEN_COUNT = 5;
const MIN_LATIN_NAME_LENGTH = 3;
const endsName = matchMeanings(
  'newline tab : , ( ) / arrow date time digits code flightCode money',
);

/** Sets `place` on the longest runs of words that name a city of the table or a stop of the trip. */
export function markPlaces(tokens: Token[], { cities, stopNames }: ExtractionContext): void {
  const stopKeys = new Set(stopNames.map(normalizeSearchText));
  const placesByText = new Map<string, Omit<KnownPlace, 'tokenCount'> | undefined>();
  const findPlace = (text: string): Omit<KnownPlace, 'tokenCount'> | undefined => {
    if (!placesByText.has(text)) {
      const key = normalizeSearchText(text);
      const matches = cities.listByKey(key).map(({ city }) => city);
      const isStop = [key, normalizeSearchText(matches[0]?.name ?? key)].some(name =>
        stopKeys.has(name),
      );
      const isLongEnough = key.length >= MIN_LATIN_NAME_LENGTH || /[^a-z]/.test(key);
      const isKnown = isLongEnough && (isStop || matches.length > 0);
      placesByText.set(text, isKnown ? { key, cities: matches, isStop } : undefined);
    }
    return placesByText.get(text);
  };

  tokens.forEach((first, firstIndex) => {
    if (first.place || first.letterCase === 'lower' || /^[-.]$/.test(first.symbol)) {
      return;
    }
    let text = '';
    for (let tokenCount = 1; tokenCount <= MAX_NAME_TOKEN_COUNT; tokenCount++) {
      const token = tokens[firstIndex + tokenCount - 1];
      if (!token || endsName(token)) {
        return;
      }
      text += token.text;
      const canEndName = tokenCount > 1 ? !/[-.]/.test(token.symbol) : token.symbol === 'word';
      const match = canEndName && findPlace(text);
      if (match) {
        const place = { ...match, tokenCount };
        tokens.slice(firstIndex, firstIndex + tokenCount).forEach(part => (part.place = place));
      }
    }
  });
}
