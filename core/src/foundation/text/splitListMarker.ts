const BULLET = String.raw`[-–—*+>](?![\d*])|[•◦・･·‣⁃▪▫●○■◆►▸→\uf0a7\uf0b7]\ufe0f?|o(?=\t)|\(?\d{1,3}[.)](?=\s)`;
const TICKED_BOX = String.raw`\[\s?[x✓✔]\s?\]|\(x\)|[☑☒✓✔✅]\ufe0f?`;
const EMPTY_BOX = String.raw`\[\s*\]|\(\s?\)|[☐□◻⬜❏]\ufe0f?`;
const MARKER_PATTERN = new RegExp(`^(?:(?:${BULLET}|${TICKED_BOX}|${EMPTY_BOX})\\s*){1,4}`, 'iu');
const TICK_PATTERN = new RegExp(TICKED_BOX, 'iu');

export interface ListLine {
  text: string;
  hasMarker: boolean;
  isTicked: boolean;
}

/** The lines of pasted text that are not blank, without invisible characters. */
export function splitPastedLines(text: string): string[] {
  return text
    .normalize()
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .split(/[\r\n\v\u0085\u2028\u2029]/)
    .filter(line => line.trim());
}

/** Separates a line's text from its bullet, number or checkbox. */
export function splitListMarker(line: string): ListLine {
  const [marker = ''] = MARKER_PATTERN.exec(line.trim()) ?? [];
  return {
    text: line.trim().slice(marker.length),
    hasMarker: marker !== '',
    isTicked: TICK_PATTERN.test(marker),
  };
}
