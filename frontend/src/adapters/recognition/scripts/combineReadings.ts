import type { LineText } from '../decodeCtc';
import { alignCharacters } from './alignCharacters';
import { restoreCapitals } from './restoreCapitals';
import type { ScriptModel } from './scriptModels';

const MIN_SCRIPT_CONFIDENCE = 0.45;
/** Tesseract's reading replaces a complete one of the same ideographs only from here up. */
const MIN_OVERRIDING_CONFIDENCE = 0.8;
const MIN_RELIABLE_BASE_CONFIDENCE = 0.8;
/** Below this share of Tesseract's length, PP-OCR has dropped letters and not replaced them. */
const MIN_HOMOGLYPH_LENGTH_SHARE = 0.7;
const NUMBER_PATTERN = /\d[\d.,:/-]*\d/g;
/** No script is misread as a word this long, whatever the confidence of the rest of the line. */
const LONG_WORD_PATTERN = /[A-Z][a-z]{4,}/g;
const WORD_PATTERN = /[A-Z][A-Za-z]{2,}/g;
const RIGHT_TO_LEFT_PATTERN = /[\u05d0-\u064a]/;

/**
 * Combines PP-OCR's reading of a line, `base`, with Tesseract's in the script of `model`. PP-OCR
 * is the better reader of numbers and Latin words, so those that it is sure of never change.
 */
export function combineReadings(base: LineText, native: LineText, model: ScriptModel): LineText {
  const countLetters = ({ text }: LineText): number =>
    [...text].filter(character => model.letterPattern.test(character)).length;
  const losesNumber = /\d.?\d.?\d/.test(base.text) && !/\d/.test(native.text);
  if (
    countLetters(native) === 0 ||
    (losesNumber && native.confidence < MIN_OVERRIDING_CONFIDENCE)
  ) {
    return base;
  }
  const isComplete = base.text.length > MIN_HOMOGLYPH_LENGTH_SHARE * native.text.length;
  if (model.homoglyphs && isComplete && isUpperCase(base.text)) {
    return { ...base, text: restoreCapitals(base.text, native.text, model.homoglyphs) };
  }
  const minConfidence =
    countLetters(native) > countLetters(base) && !(model.homoglyphs && isComplete)
      ? MIN_SCRIPT_CONFIDENCE
      : MIN_OVERRIDING_CONFIDENCE;
  if (native.confidence < minConfidence) {
    return base;
  }
  const isReliable = base.confidence >= MIN_RELIABLE_BASE_CONFIDENCE;
  const baseNumbers = isReliable ? listNumbers(base.text) : [];
  const wordPatterns = model.isLatin ? [] : [isReliable ? WORD_PATTERN : LONG_WORD_PATTERN];
  const text = RIGHT_TO_LEFT_PATTERN.test(native.text)
    ? restoreReversedNumbers(baseNumbers, native.text)
    : restoreTokens(base.text, native.text, [
        ...wordPatterns,
        ...(isReliable ? [NUMBER_PATTERN] : []),
      ]);
  // Tesseract's confidence is lower than PP-OCR's for equally good text.
  return baseNumbers.every(number => listNumbers(text).includes(number))
    ? { text, confidence: (1 + native.confidence) / 2 }
    : base;
}

function listNumbers(text: string): string[] {
  return text.match(NUMBER_PATTERN) ?? [];
}

function isUpperCase(text: string): boolean {
  return (text.match(/[A-Z]/g)?.length ?? 0) > (text.match(/[a-z]/g)?.length ?? 0);
}

/** The two engines report the parts of a right-to-left line in opposite orders. */
function restoreReversedNumbers(baseNumbers: string[], nativeText: string): string {
  let index = baseNumbers.length;
  return index === listNumbers(nativeText).length
    ? nativeText.replace(NUMBER_PATTERN, () => baseNumbers[--index] ?? '')
    : nativeText;
}

/** Puts each match of `patterns` in `baseText` in the place of what Tesseract made of it. */
function restoreTokens(baseText: string, nativeText: string, patterns: RegExp[]): string {
  const tokenMask = patterns.reduce(
    (mask, pattern) =>
      mask.replace(pattern, token =>
        nativeText.includes(token) ? token : '\0'.repeat(token.length),
      ),
    baseText,
  );
  let offset = 0;
  return alignCharacters(baseText, nativeText, (first, second) => first === second)
    .map(([baseCharacter, nativeCharacter]) => {
      const isInToken =
        tokenMask[offset] === '\0' && (baseCharacter !== '' || tokenMask[offset - 1] === '\0');
      offset += baseCharacter.length;
      return isInToken ? baseCharacter : nativeCharacter;
    })
    .join('');
}
