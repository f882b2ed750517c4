import { consumeFile } from '@stopfolio/core/media/importAttachment';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  getDefaultCameraDevice,
  useCameraPermission,
  VisionCamera,
} from 'react-native-vision-camera';
import { observeOpenedFiles, reportLaunchUrl } from './observeOpenedFiles';
import { createPhoneImageCapturer, LazyPdfViewer } from './phoneMedia';

const mockFiles = new Map();

jest.mock('react-native-fs', () => {
  async function copyFile(source, target) {
    mockFiles.set(target, Buffer.from(mockFiles.get(source)));
  }
  return {
    CachesDirectoryPath: '/cache',
    copyFile,
    moveFile: (source, target) => copyFile(source, target).then(() => mockFiles.delete(source)),
    stat: async path => ({ size: mockFiles.get(path).length }),
    read: async (path, length, offset) =>
      Buffer.from(mockFiles.get(path)).toString('base64', offset, offset + length),
    readDir: async () => [...mockFiles.keys()].map(path => ({ path, name: path.split('/').pop() })),
    exists: async path => mockFiles.has(path),
    unlink: async path => mockFiles.delete(path),
  };
});
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { requestCameraPermission: jest.fn(async () => true) },
  getDefaultCameraDevice: jest.fn(async () => ({ hasTorch: true })),
  useCameraPermission: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }) }),
}));

const { CameraView, pickImages, systemScanner } = createPhoneImageCapturer();
const findNativeView = type => waitFor(() => screen.UNSAFE_getByType(type));

async function consumeText(file) {
  const bytes = await file.readBytes(0, 1024);
  await file.releaseFile();
  return String.fromCharCode(...bytes);
}

beforeEach(() => mockFiles.clear());

describe('the photo library', () => {
  test('gives the picked files, and releasing them deletes the temporary copies', async () => {
    mockFiles.set('/cache/my photo.jpg', 'pixels');
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri: 'file:///cache/my%20photo.jpg', fileName: 'IMG_1.jpg' }],
    });
    const [file] = await pickImages({ allowsMultiple: true });
    expect(file).toMatchObject({ name: 'IMG_1.jpg', byteCount: 6 });
    expect(await consumeText(file)).toBe('pixels');
    expect(mockFiles.size).toBe(0);
  });

  test('on iOS, names a photo that could not be loaded and gives the others', async () => {
    mockFiles.set('/tmp/b.jpg', 'pixels');
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri: 'file:///tmp/a.jpg' }, { uri: 'file:///tmp/b.jpg' }],
    });
    const [unloaded, loaded] = await pickImages({ allowsMultiple: true });
    expect(unloaded.name).toBe('Photo 1');
    await expect(consumeFile(unloaded)).rejects.toMatchObject({ code: 'unloadedPhoto' });
    expect(await consumeText(loaded)).toBe('pixels');
  });

  test('on Android, deletes the copy that the library does not report', async () => {
    const paths = ['/cache/rn_image_picker_lib_temp_1.jpg', '/cache/incoming-1'];
    [...paths, '/cache/rn_image_picker_lib_temp_2.jpg'].forEach(path =>
      mockFiles.set(path, 'pixels'),
    );
    launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: `file://${paths[0]}` }] });
    await pickImages({ allowsMultiple: true });
    expect([...mockFiles.keys()]).toEqual(paths);
  });

  test('gives nothing when cancelled', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
    expect(await pickImages({ allowsMultiple: false })).toEqual([]);
  });

  test.each(['permission', 'others'])('rejects on the error code %s', async errorCode => {
    launchImageLibrary.mockResolvedValueOnce({ errorCode });
    await expect(pickImages({ allowsMultiple: false })).rejects.toThrow(errorCode);
  });
});

describe('the system scanner', () => {
  test('moves scans out of the backed-up Documents directory', async () => {
    mockFiles.set('/app/Documents/scan.jpg', 'page');
    DocumentScanner.scanDocument.mockResolvedValueOnce({
      status: 'success',
      scannedImages: ['file:///app/Documents/scan.jpg'],
    });
    const [page] = await systemScanner.scanPages();
    expect([...mockFiles.keys()]).toEqual([expect.stringMatching(/^\/cache\//)]);
    expect(await consumeText(page)).toBe('page');
    expect(mockFiles.size).toBe(0);
  });

  test('gives nothing when cancelled, and rejects when denied or broken', async () => {
    DocumentScanner.scanDocument.mockResolvedValueOnce({ status: 'cancel' });
    expect(await systemScanner.scanPages()).toEqual([]);
    VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);
    await expect(systemScanner.scanPages()).rejects.toThrow('must be authorized');
    DocumentScanner.scanDocument.mockRejectedValueOnce(new Error('module not downloaded'));
    await expect(systemScanner.scanPages()).rejects.toThrow('module not downloaded');
  });

  test('needs consent on Android only', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    expect(createPhoneImageCapturer().systemScanner.needsConsent).toBe(true);
    platform.restore();
    expect(systemScanner.needsConsent).toBe(false);
  });
});

describe('the camera', () => {
  function renderCamera(hasPermission) {
    const onStateChange = jest.fn();
    useCameraPermission.mockReturnValue({ hasPermission, requestPermission: async () => false });
    render(<CameraView isTorchOn onStateChange={onStateChange} />);
    return onStateChange;
  }

  test('takes a photo and lights the torch once started, and reports a failure', async () => {
    mockFiles.set('/cache/photo.jpg', 'photo');
    const onStateChange = renderCamera(true);
    const camera = await findNativeView('Camera');
    expect(camera.props.torchMode).toBeUndefined();
    fireEvent(camera, 'started');
    expect(camera.props.torchMode).toBe('on');
    expect(await consumeText(await onStateChange.mock.lastCall[0].takePhoto())).toBe('photo');
    fireEvent(camera, 'error', new Error('camera in use'));
    expect(onStateChange).toHaveBeenLastCalledWith({ status: 'unavailable' });
  });

  test('reports a denied permission', async () => {
    const onStateChange = renderCamera(false);
    await waitFor(() => expect(onStateChange).toHaveBeenCalledWith({ status: 'denied' }));
  });

  test('reports a device without a camera', async () => {
    getDefaultCameraDevice.mockResolvedValueOnce(undefined);
    const onStateChange = renderCamera(true);
    await waitFor(() => expect(onStateChange).toHaveBeenCalledWith({ status: 'unavailable' }));
  });
});

test('the PDF viewer opens the stored file and reports pages and failures', async () => {
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<LazyPdfViewer uri="file:///media/1" {...callbacks} />);
  expect((await findNativeView('PdfRendererView')).props).toMatchObject({
    source: 'file:///media/1',
    ...callbacks,
  });
});

describe('the system’s file open', () => {
  const createListener = () => ({ onFiles: jest.fn(), onError: jest.fn() });
  const openUrl = url => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));

  test('at cold start on iOS, delivers the file once and leaves nothing in the Inbox', async () => {
    mockFiles.set('/app/Documents/Inbox/Hội An.pdf', '%PDF');
    Linking.getInitialURL.mockResolvedValueOnce(
      encodeURI('file:///app/Documents/Inbox/Hội An.pdf'),
    );
    const subscribeToIncomingFiles = observeOpenedFiles();
    reportLaunchUrl();
    const listener = createListener();
    await act(async () => {});
    await act(async () => subscribeToIncomingFiles(listener)());
    await act(async () => subscribeToIncomingFiles(listener)());
    expect(listener.onFiles.mock.calls).toMatchObject([[[{ name: 'Hội An.pdf' }], 'system']]);
    expect(await consumeText(listener.onFiles.mock.lastCall[0][0])).toBe('%PDF');
    expect(mockFiles.size).toBe(0);
  });

  test('a share on Android brings its text or files, but no file of this app', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const uris = ['content://mail/1', 'content://mail/2?a=b&c', 'file:///app/stopfolio.db'];
    uris.forEach(uri => mockFiles.set(uri.replace('file://', ''), uri));
    const listener = createListener();
    observeOpenedFiles()(listener);
    await openUrl(`share:?${uris.map(uri => `uri=${encodeURIComponent(uri)}`).join('&')}`);
    await openUrl(`share:?text=${encodeURIComponent('B&B + 1')}`);
    platform.restore();
    expect(
      await Promise.all(
        listener.onFiles.mock.calls.map(([files]) => Promise.all(files.map(consumeText))),
      ),
    ).toEqual([uris.slice(0, 2), ['B&B + 1']]);
    expect(listener.onError).toHaveBeenCalledTimes(1);
  });

  test('a share on iOS empties the App Group’s Inbox', async () => {
    const path = '/Shared/AppGroup/1F/Inbox/2A/a pass.pkpass';
    mockFiles.set(path, 'PK');
    const listener = createListener();
    observeOpenedFiles()(listener);
    await openUrl(`share:?uri=${encodeURIComponent(encodeURI(`file://${path}`))}`);
    expect(listener.onFiles.mock.calls).toMatchObject([[[{ name: 'a pass.pkpass' }], 'system']]);
    expect(mockFiles.has(path)).toBe(false);
  });

  test('at warm start on Android, copies the content, ignores deep links and reports a failure', async () => {
    mockFiles.set('content://mail/attachments/17', 'PK');
    const listener = createListener();
    observeOpenedFiles()(listener);
    await openUrl('stopfolio://settings');
    await openUrl('content://mail/attachments/17');
    await openUrl('content://mail/attachments/revoked');
    expect(listener.onFiles).toHaveBeenCalledTimes(1);
    expect(listener.onError).toHaveBeenCalledTimes(1);
    expect(await consumeText(listener.onFiles.mock.lastCall[0][0])).toBe('PK');
    expect([...mockFiles.keys()]).toEqual(['content://mail/attachments/17']);
  });
});
