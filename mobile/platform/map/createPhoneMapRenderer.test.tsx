import { fitRouteViewport } from '@stopfolio/core/maps/routeDrawing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { createPhoneMapRenderer } from './createPhoneMapRenderer';

const mockNativeMap = { takeSnapshot: jest.fn(), animateToRegion: jest.fn() };

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: props => <View testID="marker" {...props} />,
    Polyline: props => <View testID="polyline" {...props} />,
  };
});

const SIZE = { width: 360, height: 200 };
const CAMERA = { center: { lat: 35.0116, lon: 135.7681 }, zoom: 16 };
const REQUEST = { viewport: { ...CAMERA, ...SIZE }, route: [] };
const EXPECTED_REGION = {
  latitude: expect.closeTo(35.0116, 6),
  longitude: 135.7681,
  latitudeDelta: expect.closeTo(0.003515, 5),
  longitudeDelta: expect.closeTo(0.007725, 5),
};
const HIDDEN = { includeHiddenElements: true };

function createRenderer(platform, apiKey = 'key') {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_API_KEY = apiKey;
  return createPhoneMapRenderer();
}

async function startCapture(platform) {
  const { CaptureHost, captureSnapshot } = createRenderer(platform);
  render(<CaptureHost />);
  expect(screen.queryByTestId('native-map', HIDDEN)).toBeNull();
  let result;
  await act(async () => {
    result = captureSnapshot(REQUEST).catch(error => error);
  });
  return { result, map: await screen.findByTestId('native-map', HIDDEN) };
}

afterEach(() => {
  jest.useRealTimers();
  mockNativeMap.takeSnapshot.mockReset();
  mockNativeMap.animateToRegion.mockReset();
});

test('Android has no street map without a key, and iOS needs none', () => {
  expect([
    createRenderer('android', ''),
    createRenderer('android').vendor,
    createRenderer('ios', '').vendor,
  ]).toEqual([null, 'Google', 'Apple']);
});

test.each([
  ['ios', 'onMapReady', 'onMapLoaded'],
  ['android', 'onMapLoaded', 'onMapReady'],
])(
  '%s captures the region at %s, then unmounts the map',
  async (platform, eventName, unusedEventName) => {
    mockNativeMap.takeSnapshot.mockResolvedValue('/9j/\r\n4A==');
    const { result, map } = await startCapture(platform);
    expect(map.props[unusedEventName]).toBeUndefined();
    await act(async () => map.props[eventName]());
    expect([...(await result).bytes]).toEqual([0xff, 0xd8, 0xff, 0xe0]);
    expect(mockNativeMap.takeSnapshot).toHaveBeenCalledWith({
      ...SIZE,
      region: EXPECTED_REGION,
      format: 'jpg',
      quality: 0.8,
      result: 'base64',
    });
    expect(screen.queryByTestId('native-map', HIDDEN)).toBeNull();
  },
);

test('a native failure rejects the capture', async () => {
  mockNativeMap.takeSnapshot.mockRejectedValue(new Error('snapshotterError'));
  const { result, map } = await startCapture('ios');
  await act(async () => map.props.onMapReady());
  expect(await result).toEqual(new Error('snapshotterError'));
});

test('a map that never loads times out instead of saving a blank image', async () => {
  jest.useFakeTimers();
  const { result } = await startCapture('android');
  await act(async () => jest.advanceTimersByTime(20_000));
  expect((await result).message).toContain('timeout');
  expect(mockNativeMap.takeSnapshot).not.toHaveBeenCalled();
  expect(screen.queryByTestId('native-map', HIDDEN)).toBeNull();
});

test('the system map shows a Pacific route as one geodesic line', async () => {
  const { MapView } = createRenderer('ios');
  const route = [
    { name: 'Los Angeles', lat: 34.1, lon: -118.2, stopNumber: 1 },
    { name: 'Tokyo', lat: 35.7, lon: 139.7, stopNumber: 2 },
  ];
  render(<MapView camera={fitRouteViewport(route, SIZE)} size={SIZE} route={route} />);
  const { props } = await screen.findByTestId('native-map');
  expect(props).toMatchObject({
    scrollEnabled: false,
    initialRegion: { longitude: expect.closeTo(-169.25), longitudeDelta: expect.closeTo(131.27) },
  });
  expect(props.showsUserLocation).toBeUndefined();
  expect(screen.getByTestId('polyline').props.geodesic).toBe(true);
  expect(screen.getAllByTestId('marker')).toHaveLength(2);
});

test('the view reports gestures, and moves only to a camera that it did not report', async () => {
  const { MapView } = createRenderer('android');
  const onCameraChange = jest.fn();
  const createView = camera => (
    <MapView camera={camera} size={SIZE} route={[]} onCameraChange={onCameraChange} />
  );
  render(createView(CAMERA));
  const map = await screen.findByTestId('native-map');
  fireEvent(map, 'regionChangeComplete', { latitude: 0, longitude: 0, longitudeDelta: 100 });
  fireEvent(map, 'mapReady');
  fireEvent(map, 'regionChangeComplete', { ...map.props.initialRegion, latitude: 36 });
  expect(onCameraChange.mock.calls).toEqual([[{ center: { lat: 36, lon: 135.7681 }, zoom: 16 }]]);

  mockNativeMap.animateToRegion.mockClear();
  screen.rerender(createView(onCameraChange.mock.lastCall[0]));
  screen.rerender(createView({ ...CAMERA }));
  expect(mockNativeMap.animateToRegion.mock.calls).toEqual([[EXPECTED_REGION, 0]]);
});
