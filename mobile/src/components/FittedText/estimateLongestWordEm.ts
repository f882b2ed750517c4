/** A line may break at a space, after a dash, and within Thai, Chinese, Japanese or Korean text. */
const WORD_PATTERN = /[^\s\u0e00-\u0e7f\u2e80-\ud7af–—-]+[–—-]?/g;
/** Upper bounds of the advance widths of the bold heading font. */
const CHARACTER_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[ijlI.,:;'’!]/, 0.3],
  [/[frt]/, 0.43],
  [/[mwMW@]/, 0.95],
  [/[a-z\d]/, 0.61],
];
const DEFAULT_WIDTH_EM = 0.72;

/** The width of the widest unbreakable run of `text`, in multiples of the font size. */
export function estimateLongestWordEm(text: string): number {
  const getWidthEm = (character: string): number =>
    CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
  return Math.max(
    0,
    ...(text.match(WORD_PATTERN) ?? []).map(word =>
      [...word].reduce((sum, character) => sum + getWidthEm(character), 0),
    ),
  );
}
