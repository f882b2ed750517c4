import { TEXT_FILE_SAMPLES } from '@stopfolio/dev/bookings/files/textFileSamples';
import { createFakeImageProcessor } from '@stopfolio/dev/fakes/fakeMedia';
import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createBlankImage } from '@stopfolio/dev/media/mediaFixtures';
import { wrapBytes } from '../media/wrapBytes';
import { dispatchIncomingFiles } from './dispatchIncomingFiles';

const IMPORT_CALLS = [
  ['trip', 'Japan.stopfolio'],
  ['failures', 'empty.jpg'],
  ['destination', 'ticket.jpg'],
];

test.each([
  ['opened by the system skip the focused screen', 'system', true, IMPORT_CALLS],
  ['dropped where no screen takes them need a destination', 'page', false, IMPORT_CALLS],
  [
    'dropped on a screen go to it, except trip files',
    'page',
    true,
    [
      ['trip', 'Japan.stopfolio'],
      ['screen', 'empty.jpg', 'ticket.jpg'],
    ],
  ],
])('files %s', async (_name, source, hasReceiver, expectedCalls) => {
  const calls = [];
  const recordCall = (handler, files) => calls.push([handler, ...files.map(file => file.name)]);
  await dispatchIncomingFiles(
    { mediaFiles: new InMemoryFileStore(), imageProcessor: createFakeImageProcessor() },
    {
      openTripFile: file => recordCall('trip', [file]),
      getActiveReceiver: () =>
        hasReceiver ? { onFiles: files => recordCall('screen', files) } : undefined,
      requestDestination: attachments => recordCall('destination', attachments),
      reportFailures: failures =>
        recordCall(
          'failures',
          failures.map(({ file }) => file),
        ),
    },
    [
      wrapBytes('empty.jpg', new Uint8Array()),
      wrapBytes('Japan.stopfolio', new Uint8Array(4)),
      wrapBytes('ticket.jpg', await createBlankImage(30, 40).jpeg().toBuffer()),
    ],
    source,
  );
  expect(calls).toEqual(expectedCalls);
});

test.each(TEXT_FILE_SAMPLES)(
  '$name opens as a booking, whatever its name',
  async ({ buildBytes }) => {
    const files = [wrapBytes('attachment', new Uint8Array(await buildBytes(1)))];
    const openBookingFiles = jest.fn();
    await dispatchIncomingFiles({}, { openBookingFiles }, files, 'system');
    expect(openBookingFiles.mock.calls).toEqual([[files]]);
  },
);
