import type { Random } from '../training/Random';

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const DIGITS = '0123456789';
const MASK_CHARACTERS: Record<string, string> = { A: LETTERS, 9: DIGITS, X: LETTERS + DIGITS };

/** In `mask`, `A` is a letter, `9` a digit and `X` either. */
export function drawCode(random: Random, mask: string): string {
  return [...mask]
    .map(character => random.drawItem(MASK_CHARACTERS[character] ?? character))
    .join('');
}

/** A pronounceable word that stands for any word outside the vocabulary. */
export function drawWord(random: Random): string {
  const syllables = Array.from(
    { length: random.drawInteger(2, 4) },
    () => random.drawItem('bcdfglmnprst') + random.drawItem('aeiou'),
  );
  return syllables.join('') + random.drawItem(['', 'n', 'r', 's']);
}
