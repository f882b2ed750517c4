// A document in plain text, which `renderReportHtml` and `renderReportText` lay out.

export interface ReportDetail {
  label: string;
  value: string;
}

export interface ReportEntry {
  /** A time, in the margin. */
  lead: string;
  title: string;
  caption: string;
  /** Set apart from the details: a confirmation number. */
  code?: ReportDetail;
  details: ReportDetail[];
  notes: string;
}

export interface ReportTable {
  columns: { heading: string; isNumeric?: boolean }[];
  rows: string[][];
  totalRow?: string[];
}

export interface ReportFigure {
  caption: string;
  /** A `data:` URI, or null when only the caption can be shown. */
  imageUri: string | null;
}

export interface ReportSection {
  heading: string;
  caption?: string;
  startsPage?: boolean;
  /** Markup from `renderRouteSvg`: the one part of a report that is not escaped again. */
  routeSvg?: string | null;
  entries?: ReportEntry[];
  table?: ReportTable;
  figures?: ReportFigure[];
}

export interface Report {
  title: string;
  subtitle: string;
  sections: ReportSection[];
  footer: string;
}
