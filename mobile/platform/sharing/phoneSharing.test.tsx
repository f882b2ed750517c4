import { TEMPORARY_FILE_LIFETIME_MS } from '@stopfolio/core/foundation/adapters/FileSharer';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { WebView } from 'react-native-webview';
import { phoneFileSharer } from './phoneFileSharer';
import { PhoneHtmlPreview } from './PhoneHtmlPreview';
import { phonePdfWriter } from './phonePdfWriter';

const mockFiles = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('react-native-localize', () => ({ getCountry: () => 'US' }));
jest.mock('react-native-fs', () => {
  const listPaths = root => [...mockFiles.keys()].filter(path => `${path}/`.startsWith(`${root}/`));
  return {
    CachesDirectoryPath: '/cache',
    mkdir: async () => {},
    exists: async path => listPaths(path).length > 0,
    unlink: async root => listPaths(root).forEach(path => mockFiles.delete(path)),
    appendFile: async (path, base64) =>
      mockFiles.set(path, (mockFiles.get(path) ?? '') + atob(base64)),
    moveFile: async (source, target) => mockFiles.set(target, mockFiles.get(source)).delete(source),
  };
});

const file = {
  name: 'Hội An & more.stopfolio',
  mimeType: 'application/zip',
  async writeContent(appendBytes) {
    await appendBytes(Uint8Array.of(97));
    await appendBytes(Uint8Array.of(98));
  },
};
let sharedContent;

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
  Platform.OS = 'ios';
  Share.open.mockReset().mockImplementation(async ({ url }) => {
    sharedContent = url && mockFiles.get(decodeURIComponent(url.replace('file://', '')));
    return { success: true };
  });
});

test('shares the streamed file and deletes it on iOS', async () => {
  expect(await phoneFileSharer.shareFile(file)).toBe('shared');
  expect(sharedContent).toBe('ab');
  expect(mockFiles.size).toBe(0);
});

test('leaves the file to the receiving app on Android, and deletes it later', async () => {
  Platform.OS = 'android';
  await phoneFileSharer.shareFile(file);
  expect(mockFiles.size).toBe(1);
  await jest.advanceTimersByTimeAsync(TEMPORARY_FILE_LIFETIME_MS);
  expect(mockFiles.size).toBe(0);
});

test('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect([await phoneFileSharer.shareFile(file), await phoneFileSharer.shareText('Plan')]).toEqual([
    'cancelled',
    'cancelled',
  ]);
  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Plan', failOnCancel: false });
  expect(mockFiles.size).toBe(0);
});

test('deletes the file when the system refuses to share it', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(phoneFileSharer.shareFile(file)).rejects.toThrow('not_available');
  expect(mockFiles.size).toBe(0);
});

test('shares no partly written file', async () => {
  const writeContent = appendBytes =>
    appendBytes(Uint8Array.of(1)).then(() => Promise.reject(new Error('ENOSPC')));
  await expect(phoneFileSharer.shareFile({ ...file, writeContent })).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
  expect(mockFiles.size).toBe(0);
});

test('shares a PDF in the region’s paper size and deletes it', async () => {
  generatePDF.mockImplementation(
    async () => mockFiles.set('/tmp/out.pdf', '%PDF') && { filePath: '/tmp/out.pdf' },
  );
  expect(await phonePdfWriter.exportPdf({ fileName: 'Trip.pdf', html: '<p>' })).toBe('shared');
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 612, height: 792 }),
  );
  expect(sharedContent).toBe('%PDF');
  expect(mockFiles.size).toBe(0);
});

test('reports a failed PDF conversion', async () => {
  generatePDF.mockRejectedValue(new Error('PDF_WRITE_FAILED'));
  await expect(phonePdfWriter.exportPdf({ fileName: 'Trip.pdf', html: '<p>' })).rejects.toThrow(
    'PDF_WRITE_FAILED',
  );
  expect(Share.open).not.toHaveBeenCalled();
});

test('previews without scripts or navigation', () => {
  render(<PhoneHtmlPreview html="<p>" label="Preview" />);
  const [props] = WebView.mock.lastCall;
  expect(props).toMatchObject({ javaScriptEnabled: false, fraudulentWebsiteWarningEnabled: false });
  expect(
    ['about:blank', 'https://other.example'].map(url =>
      props.onShouldStartLoadWithRequest({ url }),
    ),
  ).toEqual([true, false]);
});
