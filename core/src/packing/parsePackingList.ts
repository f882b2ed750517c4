import { normalizeSearchText } from '../foundation/text/normalizeSearchText';
import { splitListMarker, splitPastedLines } from '../foundation/text/splitListMarker';
import type { PackingEntry } from './packingList';

export interface ListContext {
  /** For the items under no heading. */
  category: string;
  /** A line or a column title that equals one of these is a heading. */
  knownCategories: string[];
}

const SEPARATOR_PATTERN = /(?:[;、，；]|,(?!\d)|(?<!\d),)(?![^()]{0,80}\))/;
const QUANTITY_PATTERN =
  /^[x×]? ?\d{1,4}(?:[-–.,]\d{1,3})? ?(?:[x×]|pairs?|pcs?\.?|pieces?|sets?|packs?|bottles?|boxes|each|paar|stück|paires?|pares?|k?g|m?l|[個枚足本着])?$/i;
const TICKED_PATTERN =
  /^(?:true|yes|y|x|done|packed|wahr|ja|vrai|oui|verdadero|s[iíì]|vero|[☑☒✓✔✅]\ufe0f?)$/iu;
const UNTICKED_PATTERN = /^(?:false|no|n|falsch|nein|faux|non|falso|[-–☐□❌✗])$/i;
const COLUMN_PATTERNS = {
  name: /^(?:items?|itemname|name|things?|what|article|artikel|gegenstand)$/,
  quantity: /^(?:qty|quantity|amount|count|number|howmany|anzahl|menge|quantite|cantidad)$/,
  packed: /^(?:packed|done|tick(?:ed)?|check(?:ed)?|status|gepackt)$/,
  category: /^(?:category|type|group|section|kategorie|categorie|categoria)$/,
};
const TOTAL_PATTERN = /^(?:(?:grand |sub)?total|summe|gesamt):?$/i;
const QUOTED_CELL_PATTERN = /(?<=^|[\t,;])"(?:[^"]|""){1,1000}"(?=[\t,;]|$)/gm;
const MAX_TITLE_ROW_COUNT = 2;
const TABLE_DELIMITERS = ['\t', '|', ';', ','];

type ColumnIndexes = Record<keyof typeof COLUMN_PATTERNS, number>;

/** Reads typed names, a checklist with headings, or cells that were copied from a spreadsheet. */
export function parsePackingList(text: string, context: ListContext): PackingEntry[] {
  const knownKeys = new Set(context.knownCategories.map(normalizeSearchText).filter(Boolean));
  const isKnownCategory = (name: string): boolean => knownKeys.has(normalizeSearchText(name));
  const lines = listContentLines(text, isKnownCategory);
  let { category } = context;
  let columnCategories: string[] = [];
  let table: { delimiter: string; indexes: ColumnIndexes } | undefined;
  return lines.flatMap((line, lineIndex): PackingEntry[] => {
    const header = findTableHeader(line);
    if (header) {
      table = header;
      return [];
    }
    if (table && line.includes(table.delimiter)) {
      const entry = readTableRow(splitCells(line, table.delimiter), table.indexes, category);
      category = entry.category;
      return entry.name ? [entry] : [];
    }
    const { text: content, hasMarker, isTicked } = splitListMarker(line);
    const canBeHeading = lineIndex < lines.length - 1;
    if (content.includes('\t')) {
      const cells = splitCells(line, '\t');
      if (
        canBeHeading &&
        cells.every(cell => !cell || cell.endsWith(':') || isKnownCategory(cell))
      ) {
        columnCategories = cells.map(cell => cell.replace(/:$/, ''));
        return [];
      }
      return readUnlabelledRow(cells, index => columnCategories[index] || category);
    }
    const name = cleanText(content);
    if (
      canBeHeading &&
      (/^#+ |[:：]\**$|^\*\*.+\*\*$/.test(name) || (!hasMarker && isKnownCategory(name)))
    ) {
      category = name.replace(/^[#* ]+|[:：* ]+$/g, '');
      return [];
    }
    const [, label = '', rest = ''] = /^([^:：,]{1,40})[:：](.+)$/.exec(name) ?? [];
    const hasLabel = isKnownCategory(label) || splitNames(rest).length > 1;
    return splitNames(hasLabel ? rest : name).map(itemName => ({
      name: itemName,
      category: hasLabel ? label.trim() : category,
      packed: isTicked,
    }));
  });
}

/** Leaves out rules, code fences and a table's title rows. A quoted cell stays on one line. */
function listContentLines(text: string, isKnownCategory: (name: string) => boolean): string[] {
  const lines = splitPastedLines(text.replace(QUOTED_CELL_PATTERN, cleanText)).filter(
    line => /[^\s|:=_-]/.test(line) && !/^\s*```\w*\s*$/.test(line),
  );
  const headerIndex = lines.findIndex(findTableHeader);
  const delimiter = findTableHeader(lines[headerIndex] ?? '')?.delimiter;
  if (!delimiter || headerIndex > MAX_TITLE_ROW_COUNT) {
    return lines;
  }
  const isTitle = (line: string): boolean =>
    /^# .+: \S/.test(line) ||
    (line.includes(delimiter) &&
      !splitListMarker(line).hasMarker &&
      !splitCells(line, delimiter).some(
        cell => isQuantity(cell) || cell.endsWith(':') || isKnownCategory(cell),
      ));
  return lines.filter((line, index) => index >= headerIndex || !isTitle(line));
}

function cleanText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function splitCells(line: string, delimiter: string): string[] {
  const pattern = new RegExp(
    `(?:^|[${delimiter}])(?: *"((?:[^"]|"")*)" *(?![^${delimiter}])|([^${delimiter}]*))`,
    'g',
  );
  return [...` ${line}`.matchAll(pattern)].map(([, quoted, plain = '']) =>
    cleanText(quoted?.replace(/""/g, '"') ?? plain),
  );
}

function isQuantity(text: string): boolean {
  return QUANTITY_PATTERN.test(text.normalize('NFKC'));
}

function appendQuantity(name: string, quantity: string): string {
  const count = Number(quantity.normalize('NFKC'));
  if (!name || !quantity || count === 1) {
    return name;
  }
  return Number.isInteger(count) ? `${name} × ${count}` : `${name}, ${quantity}`;
}

/** A part that is only a quantity belongs to the name before it. */
function splitNames(text: string): string[] {
  const names: string[] = [];
  for (const part of text.split(SEPARATOR_PATTERN).map(cleanText).filter(Boolean)) {
    const previousName = isQuantity(part) && names.pop();
    names.push(previousName ? appendQuantity(previousName, part) : part);
  }
  return names;
}

function findTableHeader(line: string): { delimiter: string; indexes: ColumnIndexes } | undefined {
  const delimiter = TABLE_DELIMITERS.find(character => line.includes(character));
  const keys = delimiter ? splitCells(line, delimiter).map(normalizeSearchText) : [];
  const indexes = Object.fromEntries(
    Object.entries(COLUMN_PATTERNS).map(([role, pattern]) => [
      role,
      keys.findIndex(key => pattern.test(key)),
    ]),
  ) as ColumnIndexes;
  const hasOtherColumn =
    delimiter === '\t' || Object.values(indexes).filter(index => index >= 0).length > 1;
  return delimiter && indexes.name >= 0 && hasOtherColumn ? { delimiter, indexes } : undefined;
}

function readTableRow(cells: string[], indexes: ColumnIndexes, category: string): PackingEntry {
  const getCell = (role: keyof ColumnIndexes): string => cells[indexes[role]] ?? '';
  return {
    name: appendQuantity(getCell('name').replace(TOTAL_PATTERN, ''), getCell('quantity')),
    category: getCell('category') || category,
    packed: TICKED_PATTERN.test(getCell('packed')) || getCell('packed') === '1',
  };
}

/** A quantity or a tick belongs to the name before it, unless the row has one before its first name. */
function readUnlabelledRow(
  cells: string[],
  getCategory: (index: number) => string,
): PackingEntry[] {
  const roles = cells.map(cell => {
    if (TICKED_PATTERN.test(cell) || UNTICKED_PATTERN.test(cell)) {
      return 'packed';
    }
    return isQuantity(cell) ? 'quantity' : splitListMarker(`${cell} .`).text !== '.' && 'name';
  });
  const nameIndexes = roles.flatMap((role, index) => (role === 'name' ? [index] : []));
  return nameIndexes.map((nameIndex, position) => {
    const findCell = (role: 'packed' | 'quantity'): string => {
      const [startIndex, endIndex] = roles.slice(0, nameIndexes[0]).includes(role)
        ? [nameIndexes[position - 1] ?? 0, nameIndex]
        : [nameIndex, nameIndexes[position + 1]];
      return (
        cells
          .slice(startIndex, endIndex)
          .find((_, offset) => roles[startIndex + offset] === role) ?? ''
      );
    };
    const { text, isTicked } = splitListMarker(cells[nameIndex] ?? '');
    return {
      name: appendQuantity(text, findCell('quantity')),
      category: getCategory(nameIndex),
      packed: isTicked || TICKED_PATTERN.test(findCell('packed')),
    };
  });
}
