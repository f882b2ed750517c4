import { normalizeSearchText } from './normalizeSearchText';

/** The items that match `query`: exact matches, then prefixes, then the rest, earlier texts first. */
export function rankByQuery<Item>(
  items: Item[],
  query: string,
  listTexts: (item: Item) => string[],
): Item[] {
  const term = normalizeSearchText(query);
  if (!term) {
    return items;
  }
  const rankText = (text: string, textIndex: number): number => {
    const normalizedText = normalizeSearchText(text);
    const matchKind = [
      normalizedText === term,
      normalizedText.startsWith(term),
      normalizedText.includes(term),
    ].indexOf(true);
    return matchKind < 0 ? Infinity : matchKind * 100 + textIndex;
  };
  return items
    .map(item => ({ item, rank: Math.min(...listTexts(item).map(rankText)) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}
