import type { LineText } from '../decodeCtc';
import { alignCharacters, type CharacterPair } from './alignCharacters';
import type { ScriptModel } from './scriptModels';

const MIN_SCRIPT_CONFIDENCE = 0.45;
/** Tesseract's reading replaces a complete one of the same ideographs only from here up. */
const MIN_OVERRIDING_CONFIDENCE = 0.8;
const MIN_RELIABLE_BASE_CONFIDENCE = 0.8;
const MIN_HOMOGLYPH_SHARE = 0.5;
/** What PP-OCR reads better than Tesseract: numbers and Latin words. */
const BASE_TOKEN_PATTERN = /\d[\d.,:/-]*\d|[A-Z][A-Za-z]{2,}/g;
const NUMBER_PATTERN = /\d[\d.,:/-]*\d/g;
const RIGHT_TO_LEFT_PATTERN = /[\u05d0-\u064a]/;

/** Combines PP-OCR's reading of a line, `base`, with Tesseract's in the script of `model`. */
export function combineReadings(base: LineText, native: LineText, model: ScriptModel): LineText {
  const countLetters = ({ text }: LineText): number =>
    [...text].filter(character => model.letterPattern.test(character)).length;
  if (countLetters(native) === 0) {
    return base;
  }
  if (model.homoglyphs && isUpperCase(base.text) && base.text.length > 0.7 * native.text.length) {
    return { ...base, text: restoreCapitals(base.text, native.text, model.homoglyphs) };
  }
  const minConfidence =
    countLetters(native) > countLetters(base) ? MIN_SCRIPT_CONFIDENCE : MIN_OVERRIDING_CONFIDENCE;
  if (native.confidence < minConfidence) {
    return base;
  }
  const text =
    base.confidence >= MIN_RELIABLE_BASE_CONFIDENCE
      ? restoreBaseTokens(base.text, native.text, model)
      : native.text;
  // Tesseract's confidence is lower than PP-OCR's for equally good text.
  return { text, confidence: (1 + native.confidence) / 2 };
}

function isUpperCase(text: string): boolean {
  return (text.match(/[A-Z]/g)?.length ?? 0) > 2 * (text.match(/[a-z]/g)?.length ?? 0);
}

/** Puts each of PP-OCR's numbers and Latin words in the place of what Tesseract made of it. */
function restoreBaseTokens(baseText: string, nativeText: string, model: ScriptModel): string {
  // The two engines report the parts of a right-to-left line in opposite orders.
  if (RIGHT_TO_LEFT_PATTERN.test(nativeText)) {
    const numbers = baseText.match(NUMBER_PATTERN) ?? [];
    return numbers.length === nativeText.match(NUMBER_PATTERN)?.length
      ? nativeText.replace(NUMBER_PATTERN, () => numbers.pop() ?? '')
      : nativeText;
  }
  const pattern = model.isLatin ? NUMBER_PATTERN : BASE_TOKEN_PATTERN;
  const tokenMask = baseText.replace(pattern, token => '\0'.repeat(token.length));
  let offset = 0;
  return alignCharacters(baseText, nativeText, (first, second) => first === second)
    .map(([baseCharacter, nativeCharacter]) => {
      const isInToken =
        tokenMask[offset] === '\0' && (baseCharacter !== '' || tokenMask[offset - 1] === '\0');
      offset += baseCharacter.length;
      // A letter between two numbers is one that PP-OCR dropped.
      const isDroppedLetter = !baseCharacter && /[\p{L} ]/u.test(nativeCharacter);
      return isInToken && !isDroppedLetter ? baseCharacter : nativeCharacter;
    })
    .join('');
}

/**
 * PP-OCR reads Greek and Cyrillic capitals steadily, but as the Latin ones that they resemble.
 * Tesseract's reading only has to tell which of the similar letters each one is.
 */
function restoreCapitals(
  baseText: string,
  nativeText: string,
  homoglyphs: Record<string, string>,
): string {
  const isHomoglyph = ([base, native]: CharacterPair): boolean =>
    native !== '' && Boolean(homoglyphs[base]?.includes(native));
  const words: CharacterPair[][] = [[]];
  for (const pair of alignCharacters(
    baseText,
    nativeText.toUpperCase(),
    (base, native) => base === native || isHomoglyph([base, native]),
  )) {
    words.at(-1)?.push(pair);
    if (pair[0] === ' ' || pair.join('') === ' ') {
      words.push([]);
    }
  }
  return words
    .map(pairs => {
      const letters = pairs.filter(([base]) => /\p{L}/u.test(base));
      const isNative =
        letters.length > 1 &&
        letters.every(([base]) => base in homoglyphs || !/[A-Z]/.test(base)) &&
        letters.filter(isHomoglyph).length >= MIN_HOMOGLYPH_SHARE * letters.length;
      const convertPair = ([base, native]: CharacterPair): string => {
        if (!isNative) {
          return base || (native === ' ' ? native : '');
        }
        if (isHomoglyph([base, native]) || (!base && /[\p{L} ]/u.test(native))) {
          return native;
        }
        return /\d/.test(base) ? base : (homoglyphs[base]?.charAt(0) ?? base);
      };
      return pairs.map(convertPair).join('');
    })
    .join('');
}
