import { alignCharacters, type CharacterPair } from './alignCharacters';

/** The share of a word's letters on which both engines must agree, higher beside Latin words. */
const MIN_AGREEMENT = { nativeLine: 0.5, mixedLine: 0.85 };

/**
 * PP-OCR reads Greek and Cyrillic capitals steadily, but as the Latin ones that they resemble.
 * Tesseract's reading only has to tell which of the similar letters each one is.
 */
export function restoreCapitals(
  baseText: string,
  nativeText: string,
  homoglyphs: Record<string, string>,
): string {
  const isHomoglyph = ([base, native]: CharacterPair): boolean =>
    native !== '' && Boolean(homoglyphs[base]?.includes(native));
  const isLatinOnly = ([base]: CharacterPair): boolean => /[A-Z]/.test(base) && !homoglyphs[base];
  const pairs = alignCharacters(
    baseText,
    nativeText.toUpperCase(),
    (base, native) => base === native || isHomoglyph([base, native]),
  ).filter(([base]) => base);
  const minAgreement = MIN_AGREEMENT[pairs.some(isLatinOnly) ? 'mixedLine' : 'nativeLine'];
  const convertPair = ([base, native]: CharacterPair): string => {
    if (isHomoglyph([base, native])) {
      return native;
    }
    return /\d/.test(base) ? base : (homoglyphs[base]?.charAt(0) ?? base);
  };
  return baseText.replace(/[^\s:]+/g, (word: string, offset: number) => {
    const wordPairs = pairs.slice(offset, offset + word.length);
    const letters = wordPairs.filter(([base]) => /\p{L}/u.test(base));
    const isNative =
      2 * letters.length > word.length &&
      letters.length > 1 &&
      !letters.some(isLatinOnly) &&
      letters.filter(isHomoglyph).length >= minAgreement * letters.length;
    return isNative ? wordPairs.map(convertPair).join('') : word;
  });
}
