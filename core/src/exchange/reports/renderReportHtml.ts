import escapeHtml from 'escape-html';
import { CAPTION_SEPARATOR } from '../../foundation/text/joinCaptionParts';
import type { Report, ReportEntry, ReportFigure, ReportSection, ReportTable } from './Report';
import { REPORT_STYLES } from './reportStyles';

/** An entry with longer notes may continue on the next page. */
const MAX_UNBROKEN_NOTES_LENGTH = 600;

/** A self-contained page for printing. Its policy forbids scripts and requests. */
export function renderReportHtml(
  { title, subtitle, sections, footer }: Report,
  language: string,
): string {
  return `<!doctype html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title><style>${REPORT_STYLES}</style></head><body>
<header>${renderText('h1', title)}${renderText('p', subtitle, 'secondary')}</header>
<main>${sections.map(renderSection).join('\n')}</main>${renderText('footer', footer)}</body></html>`;
}

/** `bdi` gives right-to-left text its direction without reordering its neighbors. */
function isolateText(text: string): string {
  return text
    .split(CAPTION_SEPARATOR)
    .map(part => `<bdi>${escapeHtml(part)}</bdi>`)
    .join(CAPTION_SEPARATOR);
}

function renderText(tagName: string, text: string | undefined, className = ''): string {
  return text ? `<${tagName} class="${className}">${isolateText(text)}</${tagName}>` : '';
}

function renderSection({
  heading,
  caption,
  startsPage,
  routeSvg,
  entries = [],
  table,
  figures = [],
}: ReportSection): string {
  return [
    `<section class="${startsPage ? 'starts-page' : ''}">`,
    `<hgroup>${renderText('h2', heading)}${renderText('p', caption, 'secondary')}</hgroup>`,
    routeSvg ? `<div class="route" aria-hidden="true">${routeSvg}</div>` : '',
    table ? renderTable(table) : '',
    ...entries.map(renderEntry),
    ...figures.map(renderFigure),
    '</section>',
  ].join('');
}

function renderEntry({ lead, title, caption, code, details, notes }: ReportEntry): string {
  const detailItems = details.map(
    ({ label, value }) => `<div>${renderText('dt', label)} ${renderText('dd', value)}</div>`,
  );
  return [
    `<article class="${notes.length > MAX_UNBROKEN_NOTES_LENGTH ? 'long' : ''}"><p class="lead">${isolateText(lead)}</p><div class="content"><div class="summary">`,
    `<div>${renderText('h3', title)}${renderText('p', caption, 'secondary')}</div>`,
    code
      ? `<div class="code">${renderText('p', code.label, 'secondary')}${renderText('strong', code.value)}</div>`
      : '',
    '</div>',
    detailItems.length > 0 ? `<dl>${detailItems.join('')}</dl>` : '',
    renderText('p', notes, 'notes'),
    '</div></article>',
  ].join('');
}

function renderTable({ columns, rows, totalRow }: ReportTable): string {
  const renderRow = (cells: string[], tagName = 'td', className = ''): string => {
    const items = cells.map(
      (text, index) =>
        `<${tagName} class="${columns[index]?.isNumeric ? 'numeric' : ''}">${isolateText(text)}</${tagName}>`,
    );
    return `<tr class="${className}">${items.join('')}</tr>`;
  };
  const headings = renderRow(
    columns.map(column => column.heading),
    'th',
  );
  const body =
    rows.map(row => renderRow(row)).join('') + (totalRow ? renderRow(totalRow, 'td', 'total') : '');
  return `<table><thead>${headings}</thead><tbody>${body}</tbody></table>`;
}

function renderFigure({ caption, imageUri }: ReportFigure): string {
  const image = imageUri ? `<img alt="" src="${escapeHtml(imageUri)}">` : '';
  return `<figure>${renderText('figcaption', caption)}${image}</figure>`;
}
