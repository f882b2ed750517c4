import { createFakeImageProcessor } from '../../../dev/fakes/fakeMedia';
import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createBlankImage, createPdf, createTaggedPhoto } from '@stopfolio/dev/media/mediaFixtures';
import fc from 'fast-check';
import { importAttachment } from './importAttachment';
import { MediaError } from './MediaError';
import { calculateStoredSize } from './storedSizes';
import { wrapBytes } from './wrapBytes';

const createTicket = () => createPdf([{ text: 'Ticket' }]);
const createImage = format => createBlankImage(40, 30).toFormat(format).toBuffer();

function prepareImport(bytes, options) {
  const mediaFiles = new InMemoryFileStore();
  const imageProcessor = createFakeImageProcessor();
  const file = { ...wrapBytes('file', Uint8Array.from(bytes)), releaseFile: jest.fn() };
  const decodeImage = jest.spyOn(imageProcessor, 'decodeImage');
  return {
    file,
    mediaFiles,
    decodeImage,
    runImport: () => importAttachment({ mediaFiles, imageProcessor }, file, options),
  };
}

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])(
  'stores a %s image with a thumbnail',
  async format => {
    const { runImport, mediaFiles } = prepareImport(await createImage(format));
    const { mediaId, thumbnailId, mimeType } = await runImport();
    expect(mimeType).toBe('image/jpeg');
    expect(await mediaFiles.listFileIds()).toEqual([mediaId, thumbnailId]);
  },
);

test('stores a PDF unchanged, even with what a web server added around it', async () => {
  const bytes = Uint8Array.from(
    Buffer.concat([
      Buffer.from('\ufeff\r\n'),
      await createTicket(),
      Buffer.from('<html>'.repeat(900)),
    ]),
  );
  const { runImport, mediaFiles } = prepareImport(bytes);
  expect(await mediaFiles.readFile((await runImport()).mediaId)).toEqual(bytes);
});

test('accepts a motion photo, whose video follows the JPEG', async () => {
  const { runImport } = prepareImport(
    Buffer.concat([await createTaggedPhoto(), Buffer.alloc(5000, 'mp4')]),
  );
  await expect(runImport()).resolves.toMatchObject({ mimeType: 'image/jpeg' });
});

test.each([
  ['an empty file', 'emptyFile', async () => []],
  ['an SVG', 'unsupportedFormat', async () => Buffer.from('<svg width="9" height="9"/>')],
  ['a truncated JPEG', 'corruptImage', async () => (await createTaggedPhoto()).subarray(0, -40)],
  ['a truncated PNG', 'corruptImage', async () => (await createImage('png')).subarray(0, -20)],
  ['a truncated WebP', 'corruptImage', async () => (await createImage('webp')).subarray(0, -4)],
  ['a truncated PDF', 'corruptPdf', async () => (await createTicket()).subarray(0, -30)],
  [
    'a PDF cut inside an update',
    'corruptPdf',
    async () => Buffer.concat([await createTicket(), Buffer.from('\n9 0 obj\n<<')]),
  ],
  ['a PDF with no objects', 'corruptPdf', async () => Buffer.from('%PDF-1.7\nhello\n%%EOF')],
  [
    'a PNG over 50 megapixels',
    'tooManyPixels',
    async () => (await createImage('png')).fill(Buffer.from([0, 0, 28, 0]), 16, 24),
  ],
  [
    'a JPEG over 50 megapixels',
    'tooManyPixels',
    async () => {
      const jpeg = await createImage('jpeg');
      const frameOffset = jpeg.indexOf('ffc0', 0, 'hex');
      return jpeg.fill(28, frameOffset + 5, frameOffset + 9);
    },
  ],
])(
  'refuses %s before decoding, writes nothing and releases the file',
  async (_name, code, createBytes) => {
    const { runImport, mediaFiles, file, decodeImage } = prepareImport(await createBytes());
    await expect(runImport()).rejects.toMatchObject({ code });
    expect(decodeImage).not.toHaveBeenCalled();
    expect(mediaFiles.files.size).toBe(0);
    expect(file.releaseFile).toHaveBeenCalledTimes(1);
  },
);

test('refuses a file over 25 MB without reading it', async () => {
  const { runImport, file } = prepareImport([]);
  Object.assign(file, { byteCount: 25 * 1024 * 1024 + 1, readBytes: jest.fn() });
  await expect(runImport()).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses a PDF where only a picture will do', async () => {
  const { runImport } = prepareImport(await createTicket(), { allowsPdf: false });
  await expect(runImport()).rejects.toMatchObject({ code: 'imageRequired' });
});

test('a mutated file is stored or refused with a MediaError', async () => {
  const originals = await Promise.all([
    createTicket(),
    ...['jpeg', 'png', 'webp', 'avif'].map(createImage),
  ]);
  const mutations = fc.array(fc.tuple(fc.nat(300), fc.constantFrom(0, 1, 0x7f, 0xff)));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...originals), mutations, async (original, edits) => {
      const bytes = Uint8Array.from(original);
      edits.forEach(([offset, value]) => bytes.fill(value, offset, offset + 4));
      const result = await prepareImport(bytes)
        .runImport()
        .catch(error => error);
      expect(result instanceof MediaError || 'mediaId' in result).toBe(true);
    }),
    { seed: 27, numRuns: 400 },
  );
});

test.each([
  ['a small picture', [800, 600], [800, 600]],
  ['a camera photo', [3024, 4032], [1920, 2560]],
  ['a panorama', [10240, 2000], [2560, 500]],
  ['a receipt', [2000, 5000], [1145, 2862]],
  ['a long receipt', [1000, 8000], [1000, 8000]],
  ['a scrolling screenshot', [1080, 18_000], [900, 15_000]],
])('limits the stored size of %s', (_name, [width, height], [expectedWidth, expectedHeight]) => {
  expect(calculateStoredSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
