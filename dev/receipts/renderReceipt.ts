import escapeHtml from 'escape-html';
import sharp from 'sharp';

const FONT_SIZE = 30;
const LINE_HEIGHT = 44;
const MARGIN = 50;
const COLUMN_COUNT = 32;
const PAPER_WIDTH = 680;
const DISHES = [
  'Sopa do dia',
  'Pastel de nata',
  'Sardinha assada',
  'Agua com gas',
  'Salada mista',
  'Cafe duplo',
  'Vinho verde',
];

export interface SampleReceipt {
  lines: string[];
  expectedTotal: string;
}

export function formatReceiptRow(label: string, amount: string): string {
  return label + amount.padStart(COLUMN_COUNT - label.length);
}

/** A bill from an invented restaurant in Lisbon, dated 4 June 2027. */
export function createSampleReceipt(priceCents: number[]): SampleReceipt {
  const formatRow = (label: string, cents: number): string =>
    formatReceiptRow(label, (cents / 100).toFixed(2).replace('.', ','));
  const totalCents = priceCents.reduce((sum, cents) => sum + cents, 0);
  const cashCents = Math.ceil(totalCents / 5000) * 5000;
  const lines = [
    '      TASCA DO MIRADOURO',
    '      Rua das Flores 12',
    '       1200-195 Lisboa',
    '',
    formatReceiptRow('04/06/2027', '13:42'),
    '',
    ...priceCents.map((cents, index) => formatRow(DISHES[index % DISHES.length] ?? '', cents)),
    '',
    formatRow('TOTAL', totalCents),
    formatRow('Dinheiro', cashCents),
    formatRow('Troco', cashCents - totalCents),
    formatRow('IVA 13%', Math.round((totalCents * 13) / 113)),
    '',
    '    Obrigado pela visita',
  ];
  return { lines, expectedTotal: (totalCents / 100).toFixed(2) };
}

/** A flat JPEG scan of monospaced `lines`. */
export function renderReceipt(lines: string[]): Promise<Buffer> {
  const rows = lines.map(
    (line, index) =>
      `<text x="${MARGIN}" y="${MARGIN + (index + 1) * LINE_HEIGHT}">${escapeHtml(line)}</text>`,
  );
  const height = lines.length * LINE_HEIGHT + 3 * MARGIN;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" xml:space="preserve" width="${PAPER_WIDTH}" height="${height}"
    font-family="DejaVu Sans Mono, Menlo, monospace" font-size="${FONT_SIZE}" fill="#333">${rows.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#f6f4ee' }).jpeg().toBuffer();
}

/** The receipt as a slightly blurred JPEG photo, lying tilted on a wooden table. */
export async function renderReceiptPhoto(lines: string[]): Promise<Buffer> {
  const paper = await sharp(await renderReceipt(lines))
    .ensureAlpha()
    .affine([0.97, -0.2, 0.15, 0.93], { background: '#0000' })
    .png()
    .toBuffer();
  const table = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <filter id="grain"><feTurbulence baseFrequency="0.004 0.12" /><feColorMatrix type="saturate" values="0" /></filter>
    <rect width="100%" height="100%" fill="#6b452a" /><rect width="100%" height="100%" filter="url(#grain)" opacity="0.5" />
  </svg>`;
  const photo = await sharp(Buffer.from(table))
    .composite([{ input: paper }])
    .jpeg()
    .toBuffer();
  return sharp(photo).blur(0.8).jpeg().toBuffer();
}
