import type { HtmlPreviewProps } from '@stopfolio/mobile/src/adapters/HtmlPreview';
import type { ReactNode } from 'react';

export function BrowserHtmlPreview({ html, label }: HtmlPreviewProps): ReactNode {
  return <iframe title={label} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />;
}
