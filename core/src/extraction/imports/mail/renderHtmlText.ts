import { DomUtils } from 'htmlparser2';
import { LIMITS } from '../../../foundation/limits';
import { listConcepts } from '../values/concepts';
import { isElement, type HtmlElement, type HtmlNode } from './htmlTree';

/** Struck-out text is a former time or price. */
const OMITTED_TAGS = new Set('script style title template svg select s del strike'.split(' '));
const OMITTED_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden|line-through/i;
const BLOCK_TAGS = new Set(
  'address article aside blockquote br caption center dd div dl dt footer h1 h2 h3 h4 h5 h6 header hr li main ol p pre section table td th ul'.split(
    ' ',
  ),
);
const BOOKING_LINK_CONCEPTS = ['booking', 'itinerary', 'order', 'ticket', 'journey'];
/** A cell with more lines is a column of the page's layout and not a value. */
const MAX_VALUE_LINE_COUNT = 4;

/** The visible text: a line per block or table row, with a tab between the cells of a row. */
export function renderHtmlText(nodes: HtmlNode[]): string {
  return renderLines(nodes).join('\n');
}

function renderLines(nodes: HtmlNode[]): string[] {
  const parts: string[] = [];
  /** The cell count of the current table's heading row. */
  let columnCount = 0;

  function renderNodes(children: HtmlNode[], isPreformatted: boolean): void {
    for (const node of children) {
      if (node.nodeType === 3) {
        parts.push(
          isPreformatted ? node.data.replace(/ {2,}/g, '\t') : node.data.replace(/\s+/g, ' '),
        );
      } else if (isVisible(node) && node.name === 'tr') {
        const cells = renderCells(node);
        parts.push('\n', joinCells(cells, cells.length === columnCount), '\n');
        columnCount = isHeadingRow(cells) ? cells.length : columnCount;
      } else if (isVisible(node)) {
        const separator =
          BLOCK_TAGS.has(node.name) || /display\s*:\s*block/i.test(node.attribs.style ?? '')
            ? '\n'
            : '';
        // Adjacent spans are set apart by their styles.
        parts.push(
          separator ||
            (node.name === 'span' && node.attribs.class && node.prev && isElement(node.prev)
              ? ' '
              : ''),
        );
        renderNodes(node.children, isPreformatted || node.name === 'pre');
        parts.push(formatLink(node), separator);
      }
    }
  }

  renderNodes(nodes, false);
  return parts
    .join('')
    .replace(/[\u00ad\u200b\u200c\u200e\u200f\ufeff]|\u034f/g, '')
    .split('\n')
    .map(line => line.replace(/ {2,}/g, ' ').trim())
    .filter(Boolean);
}

function isVisible(node: HtmlNode): node is HtmlElement {
  return (
    isElement(node) &&
    !OMITTED_TAGS.has(node.name) &&
    node.attribs.hidden === undefined &&
    !OMITTED_STYLE_PATTERN.test(node.attribs.style ?? '')
  );
}

function renderCells(row: HtmlElement): string[][] {
  const cells: string[][] = [];
  for (const child of row.children) {
    cells.push(renderLines([child]));
  }
  return cells.filter(lines => lines.length > 0);
}

function isHeadingRow(cells: string[][]): boolean {
  return (
    cells.length > 1 && cells.every(lines => lines.length === 1 && !/[\d\t]/.test(lines.join('')))
  );
}

/** Values beside a label or under headings share a line. Other blocks follow each other. */
function joinCells(cells: string[][], hasHeadings: boolean): string {
  const hasValues = cells.every(
    lines => lines.length <= MAX_VALUE_LINE_COUNT && !lines.join('').includes('\t'),
  );
  const hasLabel = cells.length === 2 && cells[0]?.length === 1;
  return cells.every(lines => lines.length === 1) || (hasValues && (hasHeadings || hasLabel))
    ? cells.map(lines => lines.join(hasHeadings ? ' ' : '\n')).join('\t')
    : cells.flat().join('\n');
}

/** Only a link to the booking itself is kept: the others are long and track their reader. */
function formatLink(element: HtmlElement): string {
  const { href = '' } = element.attribs;
  if (
    element.name !== 'a' ||
    !/^https?:\/\/\S+$/.test(href) ||
    href.length > LIMITS.shortTextLength
  ) {
    return '';
  }
  const concepts = listConcepts(DomUtils.textContent(element));
  return BOOKING_LINK_CONCEPTS.some(concept => concepts.has(concept)) ? ` <${href}>` : '';
}
