import { createEventBuffer } from '@stopfolio/core/foundation/async/createEventBuffer';
import { wrapBytes } from '@stopfolio/core/media/wrapBytes';
import { createFakeImageCapturer } from '../../../../dev/fakes/fakeMedia';
import { FakeNotificationScheduler } from '@stopfolio/dev/fakes/FakeNotificationScheduler';
import { createPdf, createTaggedPhoto } from '@stopfolio/dev/media/mediaFixtures';
import { seedDocument, seedTrainCard } from '@stopfolio/dev/media/seedMedia';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const pressText = async text => fireEvent.press(await screen.findByText(text));
const createTicketFile = async () => wrapBytes('ticket.pdf', await createPdf([{ text: 'Ticket' }]));

describe('a file opened by the system', () => {
  function createFileOpener() {
    const files = createEventBuffer();
    const subscribeToIncomingFiles = ({ onFiles }) =>
      files.setListener(file => onFiles([file], 'system'));
    return { openFile: files.emitEvent, adapters: { subscribeToIncomingFiles } };
  }

  test('at cold start, a PDF asks where it goes and joins the chosen card', async () => {
    const { openFile, adapters } = createFileOpener();
    openFile(await createTicketFile());
    const { store } = await renderApp({
      adapters,
      seedStorage: async store =>
        void (await seedTrainCard(store, (await createTripFixture(store)).id)),
    });
    await screen.findByText('Where does this go?');
    await pressText('Night train');
    await screen.findByText('Added to the card');
    expect(await store.listRecords('card')).toMatchObject([
      { data: { attachments: [{ name: 'ticket.pdf' }] } },
    ]);
  });

  test('at warm start, a PDF can join the half-filled form', async () => {
    const { openFile, adapters } = createFileOpener();
    await renderApp({ adapters, seedStorage: async () => '/document-editor' });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Rail pass');
    await act(async () => openFile(await createTicketFile()));
    await pressText('The form you were filling in');
    expect(await screen.findByLabelText('Remove ticket.pdf')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rail pass');
  });

  test('a trip file goes to Import', async () => {
    const { openFile, adapters } = createFileOpener();
    openFile(wrapBytes('Japan.STOPFOLIO', new Uint8Array(40)));
    await renderApp({ adapters });
    expect(await screen.findByText(/Can.t read this trip file/)).toBeOnTheScreen();
  });
});

test.each([
  ['is the default on iOS', false, false, true, 'Open Photo 1'],
  ['is not used on Android by default', true, false, true, 'Take photo'],
  ['is used on Android after the opt-in', true, true, true, 'Open Photo 1'],
  ['gives way to the camera when it cannot run', true, true, false, 'Take photo'],
])(
  'the system scanner %s',
  async (_name, needsConsent, allowsGoogleScanner, canRun, expectedLabel) => {
    const page = wrapBytes('', await createTaggedPhoto());
    const scanPages = () =>
      canRun ? Promise.resolve([page]) : Promise.reject(new Error('no scanner'));
    const { settings } = await renderApp({
      adapters: {
        imageCapturer: {
          ...createFakeImageCapturer(),
          systemScanner: { needsConsent, scanPages },
        },
      },
      seedStorage: async () => '/document-editor',
    });
    await act(() => settings.updateSettings({ allowsGoogleScanner }));
    await pressText('Scan');
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test.each([
  ['granted', 'Allowed', 1],
  ['denied', 'Blocked', 0],
])(
  'once notifications are %s, Settings says "%s" and %i reminder is scheduled',
  async (promptResult, expectedStatus, expectedCount) => {
    const notificationScheduler = new FakeNotificationScheduler('undetermined', promptResult);
    await renderApp({
      adapters: { notificationScheduler },
      async seedStorage(store) {
        await seedDocument(store, {
          title: 'Passport PX4471902',
          number: 'PX4471902',
          expiresOn: '2031-01-01',
        });
        return '/settings';
      },
    });
    await pressText('Turn on notifications');
    await screen.findByText(expectedStatus);
    await waitFor(() =>
      expect(notificationScheduler.schedules.get('documentExpiry')).toHaveLength(expectedCount),
    );
    expect(JSON.stringify([...notificationScheduler.schedules])).not.toContain('PX4471902');
  },
);
