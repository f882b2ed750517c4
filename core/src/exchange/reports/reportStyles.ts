/** System fonts only: the print engine takes each script from a font that has it. */
export const REPORT_STYLES = `
@page { margin: 14mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #59635e } }
@media screen { body { padding: 20px } }
@media screen and (max-width: 520px) { body { zoom: 0.62 } }
* { box-sizing: border-box; margin: 0 }
html { background: #fff; color: #18211d; font: 10pt/1.4 -apple-system, "Segoe UI", Roboto, "Noto Sans", sans-serif; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { overflow-wrap: anywhere }
header { border-bottom: 2pt solid #0c9466; padding-bottom: 8pt }
h1 { font-size: 24pt; line-height: 1.15; letter-spacing: -0.02em }
h2 { font-size: 12.5pt; color: #0a6f4d }
h3 { font-size: 11pt }
hgroup { padding: 14pt 0 4pt; break-after: avoid; break-inside: avoid }
footer { margin-top: 18pt; font-size: 8.5pt }
footer, .secondary, dt, th { color: #59635e }
.starts-page { break-before: page }
.route svg { display: block; width: 100%; height: auto; margin-bottom: 6pt; border: 0.5pt solid #d5dcd8; border-radius: 10pt }
article { display: flex; gap: 10pt; padding: 6pt 0; border-top: 0.5pt solid #d5dcd8; break-inside: avoid }
article.long { break-inside: auto }
.lead { flex: none; width: 68pt; font-weight: 700; font-variant-numeric: tabular-nums }
.content { flex: 1; min-width: 0 }
.summary { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 3pt 10pt }
.summary > :first-child { flex: 1 1 180pt }
.code { max-width: 100%; padding: 2pt 8pt 3pt; border: 1pt solid #0c9466; border-radius: 6pt }
.code p { font-size: 7.5pt }
.code strong { font: 700 12pt ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace }
dl { display: flex; flex-wrap: wrap; gap: 0 14pt; margin-top: 2pt }
dt, dd { display: inline }
.notes { margin-top: 4pt; padding-left: 7pt; border-left: 1.5pt solid #d5dcd8; font-size: 9pt; white-space: pre-wrap }
table { width: 100%; border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.5pt solid #d5dcd8; text-align: left; vertical-align: top }
th { font-size: 8.5pt; white-space: nowrap }
td:first-child { min-width: 24pt }
.numeric { padding: 4pt 0 4pt 8pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
.total td { border-bottom: 0; font-size: 11pt; font-weight: 700 }
figure { display: inline-block; width: 50%; padding: 6pt 8pt 6pt 0; vertical-align: top; break-inside: avoid }
figcaption { margin-bottom: 4pt; font-weight: 700 }
img { display: block; max-width: 100%; max-height: 220mm; border: 0.5pt solid #d5dcd8 }
`;
