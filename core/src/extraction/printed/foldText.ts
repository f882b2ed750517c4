const ACCENTED_LETTER_PATTERN = /[\u00c0-\u024f\u0386-\u03ce\u1e00-\u1eff]/g;

/** Removes case and Latin and Greek accents. Offsets into the result are offsets into `text`. */
export function foldText(text: string): string {
  return text
    .replace(ACCENTED_LETTER_PATTERN, letter => letter.normalize('NFD').charAt(0))
    .toLowerCase();
}
