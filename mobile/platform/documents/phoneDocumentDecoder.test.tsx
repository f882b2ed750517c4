import { LIMITS } from '@stopfolio/core/foundation/limits';
import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { DocumentDecoderHost, phoneDocumentDecoder } from './phoneDocumentDecoder';

const mockInjectJavaScript = jest.fn();

jest.mock('./decoderPage.generated', () => ({ html: '<p>' }), { virtual: true });
jest.mock('react-native-webview', () => ({
  WebView: jest.fn(({ ref }) => {
    ref.current = { injectJavaScript: mockInjectJavaScript };
    return null;
  }),
}));

const getProps = () => WebView.mock.lastCall[0];
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs the last injected script in a page that has `handleRequest`, or lacks it. */
async function runScript(handleRequest) {
  const bridge = { postMessage: data => getProps().onMessage({ nativeEvent: { data } }) };
  const handler =
    handleRequest &&
    (request =>
      bridge.postMessage(JSON.stringify({ type: 'result', result: handleRequest(request) })));
  new Function(
    'window',
    'handleRequest',
    'ReactNativeWebView',
    mockInjectJavaScript.mock.lastCall[0],
  )({ handleRequest: handler }, handler, bridge);
  await advanceTime(0);
}

async function loadPage() {
  await advanceTime(0);
  act(() => getProps().onLoad());
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<DocumentDecoderHost />);
});

test('runs requests in turn in one page, which cannot navigate, and closes it when idle', async () => {
  const results = Promise.all([
    phoneDocumentDecoder.decodePdf(Uint8Array.of(255)),
    phoneDocumentDecoder.decodeBarcodes(Uint8Array.of(0)),
  ]);
  await loadPage();
  await runScript(request => request);
  await runScript(request => request);
  expect(await results).toEqual([
    { method: 'decodePdf', base64: '/w==' },
    { method: 'decodeBarcodes', base64: 'AA==' },
  ]);
  expect(getProps().onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
  expect(screen.toJSON()).not.toBeNull();
  await advanceTime(10_000);
  expect(screen.toJSON()).toBeNull();
});

test.each([
  ['did not start', () => runScript(undefined)],
  ['stopped', () => act(async () => getProps().onRenderProcessGone())],
  ['timeout', () => advanceTime(LIMITS.decodeTimeoutMs)],
])('rejects and closes the page: %s', async (expectedMessage, causeFailure) => {
  const result = phoneDocumentDecoder.decodePdf(Uint8Array.of(1)).catch(String);
  await loadPage();
  await causeFailure();
  expect(await result).toContain(expectedMessage);
  expect(screen.toJSON()).toBeNull();
});
