import { readTestFiles } from '@stopfolio/dev/bookings/files/readTestFiles';
import { buildMail } from '@stopfolio/dev/bookings/files/textFileBuilders';
import { buildSamplePass } from '@stopfolio/dev/bookings/files/textFileSamples';
import NativeBlob from 'react-native/Libraries/Blob/Blob';

test('reads a Japanese mail and its pass with React Native’s Blob and no TextDecoder', async () => {
  globalThis.Blob = NativeBlob;
  expect(() => new Blob([Uint8Array.of(1)])).toThrow('not supported');
  expect(globalThis.TextDecoder).toBeUndefined();
  const mail = buildMail({
    charset: 'iso-2022-jp',
    text: '\x1b$BEl5~\x1b(B',
    attachments: [{ name: 'a.pkpass', bytes: buildSamplePass() }],
  });
  const loadTextDecoding = () => import('./installTextDecoding');

  const results = await Promise.all(
    [mail, buildMail({ charset: 'shift_jis', text: Buffer.from('938c8b9e', 'hex') })].map(bytes =>
      readTestFiles([bytes], { allowsSmartPaste: false }, { loadTextDecoding }),
    ),
  );

  expect(results).toMatchObject([
    { problems: [], cards: [{ form: { flightNumber: 'TP574' } }] },
    { filesWithoutBookings: [{ original: { text: expect.stringContaining('東京') } }] },
  ]);
  expect(new Blob(['text'])).toBeInstanceOf(NativeBlob);
});
