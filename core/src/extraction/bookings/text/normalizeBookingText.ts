import { alignColumns } from './alignColumns';

const LINE_BREAK_PATTERN = /\r\n|[\r\n\v\f\u0085\u2028\u2029]/;
const INVISIBLE_PATTERN = /[\p{Cf}\p{Default_Ignorable_Code_Point}]|(?![\s\u0085])\p{Cc}/gu;
const LINK_PATTERN = / ?[<[(]?(?:https?:\/\/|mailto:|www\.)\S*| ?<tel:[^\s>]*>/gi;
const SPACE_ENTITY_PATTERN = /&(?:nbsp|zwnj|#\d{1,6});/gi;
const IMAGE_PATTERN = /\[(?:image|cid):[^\]]{0,200}\]/gi;
const TAG_PATTERN =
  /<\/?(?:a|b|br|div|em|h\d|i|li|p|span|strong|table|tbody|td|th|tr|ul)(?: [^<>]{0,500})?\/?>/gi;
/** Copying a table can join its cells, as in "Departure09:40Arrival10:25". */
const JOINED_CELL_PATTERN =
  /[a-z]{3}(?=\d\d?:\d\d)|\d:\d\d(?=[a-z]{4})|(?:number|nummer)(?=\d)|check-(?:in|out)(?=[a-z]{3}|\d)/gi;
const RULE_PATTERN = /[-=_~─━═]{3,}(?!>)|(?:- ){3,}-?|\.{4,}/g;

/**
 * Removes what mail programs add to a text: quote marks, links, emphasis, rules and blank lines.
 * A tab in the result separates the cells of a line, of which some may be empty.
 */
export function normalizeBookingText(text: string): string {
  const lines = splitLines(text)
    .map(line => line.replace(/^(?: *>)+ ?/, ''))
    .filter(line => line.trim());
  return alignColumns(lines).map(normalizeLine).filter(Boolean).join('\n').trim();
}

/** The lines of `text`, with one spelling for each kind of space, dash and apostrophe. */
export function splitLines(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPACE_ENTITY_PATTERN, ' ')
    .replace(/&amp;/gi, '&')
    .replace(/[‘’]/g, "'")
    .replace(/[‐-―−〜]/g, '-')
    .split(LINE_BREAK_PATTERN);
}

function normalizeLine(line: string): string {
  const cells = line
    .replace(IMAGE_PATTERN, '')
    .replace(TAG_PATTERN, ' ')
    .replace(LINK_PATTERN, '')
    .replace(JOINED_CELL_PATTERN, '$& ')
    .replace(/[*"“”„«»★☆®【]/g, '')
    .replaceAll('】', ': ')
    .replace(RULE_PATTERN, '  ')
    .replaceAll('~', '-')
    .replace(/[•·]/g, '  ')
    .split(/[\t|]/)
    .map(cell => cell.trim().replace(/\s{2,}/g, '\t'));
  return cells.join(cells.filter(Boolean).length > 1 ? '\t' : '');
}
