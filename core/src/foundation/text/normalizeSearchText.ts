/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ø: 'o',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}ァ-ヶ]`,
  'g',
);
const KATAKANA_OFFSET = 0x60;
// Marks of Indic scripts, Thai and kana voicing distinguish words, unlike accents.
// eslint-disable-next-line no-misleading-character-class
const IGNORED_CHARACTER_PATTERN = /[^\p{L}\p{N}\u0900-\u0eff\u3099\u309a]+/gu;
// Unicode property classes are slow, and text of ASCII and accents alone does not need them.
const NON_ASCII_BASE_PATTERN = /[^\u0300-\u036f\s!-~]/;

/** Folds case, accents, width and katakana, and removes spaces and punctuation. */
export function normalizeSearchText(text: string): string {
  const foldedText = text.normalize('NFKD').toLowerCase();
  if (!NON_ASCII_BASE_PATTERN.test(foldedText)) {
    return foldedText.replace(/[^a-z0-9]+/g, '');
  }
  return foldedText
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(
      REPLACED_LETTER_PATTERN,
      letter =>
        LETTER_REPLACEMENTS[letter] ?? String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET),
    );
}
