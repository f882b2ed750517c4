import type { Size } from '@stopfolio/core/foundation/geometry';
import type { RgbaImage } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import { PDFDocument, PDFString } from 'pdf-lib';
import sharp from 'sharp';

/** Appears in the EXIF, XMP and IPTC data of `createTaggedPhoto`. */
export const METADATA_TEXT = 'Alfama hideout';

export function encodeJpeg({ data, width, height }: RgbaImage): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export function createBlankImage(
  width: number,
  height: number,
  background = 'white',
): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Stored sideways, with a GPS position. Upright, it is 200 × 300 and red in its top left only. */
export async function createTaggedPhoto(): Promise<Buffer> {
  const marker = await createBlankImage(100, 100, 'red').png().toBuffer();
  const jpeg = await createBlankImage(300, 200, 'blue')
    .composite([{ input: marker, gravity: 'southwest' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { ImageDescription: METADATA_TEXT },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '38/1 42/1 41/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '9/1 7/1 48/1',
      },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${METADATA_TEXT}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();
  const city = `\x1c\x02\x5a\0${String.fromCharCode(METADATA_TEXT.length)}${METADATA_TEXT}`;
  const resource = `Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0${String.fromCharCode(city.length)}${city}\0`;
  const iptcSegment = Buffer.from(
    `\xff\xed\0${String.fromCharCode(resource.length + 2)}${resource}`,
    'latin1',
  );
  return Buffer.concat([jpeg.subarray(0, 2), iptcSegment, jpeg.subarray(2)]);
}

export interface PhotoDescription extends Size {
  metadataKinds: string[];
  isTopLeftRed: boolean;
}

export async function describePhoto(bytes: Uint8Array): Promise<PhotoDescription> {
  const image = sharp(Buffer.from(bytes));
  const metadata = await image.metadata();
  const [red = 0, , blue = 0] = await image.raw().toBuffer();
  return {
    width: metadata.width,
    height: metadata.height,
    metadataKinds: (['exif', 'xmp', 'iptc'] as const).filter(kind => metadata[kind]),
    isTopLeftRed: red > 200 && blue < 50,
  };
}

export interface PdfPageFixture {
  text: string;
  /** A PNG, drawn `widthPt` wide under the text. */
  image?: { bytes: Uint8Array; widthPt: number };
}

export async function createPdf(pages: PdfPageFixture[]): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  for (const { text, image } of pages) {
    const page = pdf.addPage();
    page.drawText(text, { x: 50, y: 770, size: 22 });
    if (image) {
      const png = await pdf.embedPng(image.bytes);
      const size = png.scale(image.widthPt / png.width);
      page.drawImage(png, { x: (page.getWidth() - size.width) / 2, y: 730 - size.height, ...size });
    }
  }
  return Buffer.from(await pdf.save());
}

/** Shows 東京 in Shift JIS, in a font that is named but not embedded. */
export async function createJapanesePdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage();
  const descendantFont = {
    Subtype: 'CIDFontType2',
    BaseFont: 'MS-Gothic',
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1') },
    FontDescriptor: { FontName: 'MS-Gothic', Flags: 4 },
  };
  const font = context.obj({
    Subtype: 'Type0',
    Encoding: '90ms-RKSJ-H',
    DescendantFonts: [descendantFont],
  });
  const fontKey = node.newFontDictionary('Font', context.register(font));
  node.addContentStream(
    context.register(context.stream(`BT ${fontKey} 30 Tf 50 770 Td <938C8B9E> Tj ET`)),
  );
  return Buffer.from(await pdf.save());
}

/** Its encryption dictionary matches no password. */
export async function createLockedPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const hash = PDFString.of('x'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: hash,
    U: hash,
  });
  return Buffer.from(await pdf.save());
}
