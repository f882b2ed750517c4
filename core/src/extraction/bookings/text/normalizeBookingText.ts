const LINE_BREAK_PATTERN = /\r\n|[\r\n\v\f\u0085\u2028\u2029]/;
const INVISIBLE_PATTERN = /[\p{Cf}\p{Default_Ignorable_Code_Point}]|(?![\s\u0085])\p{Cc}/gu;
const LINK_PATTERN = /[<[(]?(?:https?:\/\/|mailto:|www\.)\S*/gi;
const SPACE_ENTITY_PATTERN = /&(?:nbsp|zwnj|#\d{1,6});/gi;
const IMAGE_PATTERN = /\[(?:image|cid):[^\]]{0,200}\]/gi;
const TAG_PATTERN =
  /<\/?(?:a|b|br|div|em|h\d|i|li|p|span|strong|table|tbody|td|th|tr|ul)(?: [^<>]{0,500})?\/?>/gi;
/** Copying a table can join its cells, as in "Departure09:40Arrival10:25". */
const JOINED_CELL_PATTERN =
  /[a-z]{3}(?=\d\d?:\d\d)|\d:\d\d(?=[a-z]{4})|(?:number|nummer)(?=\d)|check-(?:in|out)(?=[a-z]{3}|\d)/gi;
const RULE_PATTERN = /[-=_~─━═]{3,}(?!>)|(?:- ){3,}-?|\.{4,}/g;
const ACCENTED_LETTER_PATTERN = /[\u00c0-\u024f\u1e00-\u1eff]/g;

/**
 * Removes what mail programs add to a text: quote marks, links, emphasis, rules and blank lines.
 * A tab in the result separates the cells of a line.
 */
export function normalizeBookingText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPACE_ENTITY_PATTERN, ' ')
    .replace(/&amp;/gi, '&')
    .replace(/[‘’]/g, "'")
    .replace(/[‐-―−]/g, '-')
    .split(LINE_BREAK_PATTERN)
    .map(normalizeLine)
    .filter(Boolean)
    .join('\n');
}

function normalizeLine(line: string): string {
  return line
    .replace(IMAGE_PATTERN, '')
    .replace(TAG_PATTERN, ' ')
    .replace(LINK_PATTERN, '')
    .replace(JOINED_CELL_PATTERN, '$& ')
    .replace(/[*"“”„«»]/g, '')
    .replace(RULE_PATTERN, '\t')
    .replace(/[|•·]/g, '\t')
    .replace(/\s{2,}/g, '\t')
    .replace(/^[\s>]+/, '')
    .trimEnd();
}

/** Removes case and Latin accents. Offsets into the result are offsets into `text`. */
export function foldText(text: string): string {
  return text
    .replace(ACCENTED_LETTER_PATTERN, letter => letter.normalize('NFD').charAt(0))
    .toLowerCase();
}
