import { joinCaptionParts } from '../../foundation/text/joinCaptionParts';
import type { Report, ReportEntry, ReportSection } from './Report';

const INDENT = '  ';

/** Text for a message or an email. It needs no fixed-width font. */
export function renderReportText({ title, subtitle, sections, footer }: Report): string {
  return [`${title}\n${subtitle}`, ...sections.map(renderSection), footer].join('\n\n');
}

function renderSection({ heading, caption, entries = [], table }: ReportSection): string {
  const rows = table?.rows.map(cells => `• ${joinCaptionParts(...cells)}`) ?? [];
  return [heading.toUpperCase(), caption, ...rows, ...entries.map(renderEntry)]
    .filter(Boolean)
    .join('\n');
}

function renderEntry({ lead, title, caption, code, details, notes }: ReportEntry): string {
  const detailLines = (code ? [code, ...details] : details).map(
    ({ label, value }) => `${label}: ${value}`,
  );
  return [`• ${joinCaptionParts(lead, title)}`, caption, ...detailLines, notes]
    .filter(Boolean)
    .join('\n')
    .replaceAll('\n', `\n${INDENT}`);
}
