/** Folds full-width forms and removes the invisible characters that pasted text carries. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}
