import type { BarcodeFormat } from '@stopfolio/core/records/cardTraveler';
import { toBuffer } from 'bwip-js/node';
import escapeHtml from 'escape-html';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

export interface TicketFixture {
  /** The cells of each row. */
  rows: string[][];
  /** Each character of `text` is one byte. */
  barcode?: { format: BarcodeFormat; text: string };
}

const ENCODERS: Record<BarcodeFormat, string> = {
  qr: 'qrcode',
  aztec: 'azteccode',
  pdf417: 'pdf417',
  dataMatrix: 'datamatrix',
  code128: 'code128',
};
/** In points, or in half pixels of an image. */
const LAYOUT = {
  width: 595,
  height: 842,
  margin: 40,
  columnWidth: 135,
  rowHeight: 22,
  fontSize: 13,
  barcodeTop: 480,
};

function drawBarcode({ format, text }: NonNullable<TicketFixture['barcode']>): Promise<Buffer> {
  return toBuffer({
    bcid: ENCODERS[format],
    text,
    binarytext: true,
    scale: 3,
    padding: 8,
    backgroundcolor: 'ffffff',
  });
}

function listCells(rows: string[][]): { text: string; x: number; y: number }[] {
  return rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => ({
      text,
      x: LAYOUT.margin + columnIndex * LAYOUT.columnWidth,
      y: LAYOUT.margin + (rowIndex + 1) * LAYOUT.rowHeight,
    })),
  );
}

/** A page per ticket, with real text. */
export async function buildTicketPdf(tickets: TicketFixture[]): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const { rows, barcode } of tickets) {
    const page = pdf.addPage([LAYOUT.width, LAYOUT.height]);
    listCells(rows).forEach(({ text, x, y }) =>
      page.drawText(text, { x, y: LAYOUT.height - y, size: LAYOUT.fontSize }),
    );
    if (barcode) {
      const png = await pdf.embedPng(await drawBarcode(barcode));
      const size = png.scale(0.5);
      page.drawImage(png, {
        x: LAYOUT.margin,
        y: LAYOUT.height - LAYOUT.barcodeTop - size.height,
        ...size,
      });
    }
  }
  return Buffer.from(await pdf.save());
}

/** A PNG. */
export async function buildTicketImage({ rows, barcode }: TicketFixture): Promise<Buffer> {
  const { width, height, fontSize, margin, barcodeTop } = LAYOUT;
  const texts = listCells(rows).map(
    ({ text, x, y }) => `<text x="${x}" y="${y}">${escapeHtml(text)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * width}" height="${2 * height}" viewBox="0 0 ${width} ${height}" font-family="sans-serif" font-size="${fontSize}"><rect width="100%" height="100%" fill="white"/>${texts.join('')}</svg>`;
  const overlays = barcode
    ? [{ input: await drawBarcode(barcode), left: 2 * margin, top: 2 * barcodeTop }]
    : [];
  return sharp(Buffer.from(svg)).composite(overlays).png().toBuffer();
}

/** A page per ticket, each a picture with no text. */
export async function buildScannedPdf(tickets: TicketFixture[]): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { width, height } = LAYOUT;
  for (const ticket of tickets) {
    const jpeg = await sharp(await buildTicketImage(ticket))
      .jpeg({ quality: 85 })
      .toBuffer();
    pdf
      .addPage([width, height])
      .drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), { width, height });
  }
  return Buffer.from(await pdf.save());
}
