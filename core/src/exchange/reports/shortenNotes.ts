/** Enough for directions or a door code. A pasted email would fill pages. */
const MAX_CHARACTER_COUNT = 1500;
const MAX_LINE_COUNT = 20;

/** Returns the beginning of `notes` without blank lines, and whether anything was cut off. */
export function shortenNotes(notes: string): { text: string; isShortened: boolean } {
  const lines = notes
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean);
  const text = [...lines.slice(0, MAX_LINE_COUNT).join('\n')]
    .slice(0, MAX_CHARACTER_COUNT)
    .join('');
  return { text, isShortened: text.length < lines.join('\n').length };
}
