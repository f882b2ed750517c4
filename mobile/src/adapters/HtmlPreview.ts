export interface HtmlPreviewProps {
  html: string;
  /** Read by screen readers. */
  label: string;
}
