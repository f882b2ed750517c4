const FILE_NAME = 'phrase_ja_hello.mp3';

/** Runs the real react-native-sound JavaScript on a mock of its native module. */
function createFixture(system) {
  const nativeModule = {
    getDirectories: () => ({ MainBundlePath: '/bundle' }),
    setCategory: jest.fn(),
    prepare: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNSound = nativeModule;
  reactNative.Platform.OS = system;
  const { createPhoneAudioPlayer } = jest.requireActual('./createPhoneAudioPlayer');
  return {
    nativeModule,
    player: createPhoneAudioPlayer(),
    finishLoading: (error = null) => nativeModule.prepare.mock.lastCall[3](error),
    finishPlayback: isSuccess => nativeModule.play.mock.lastCall[1](isSuccess),
  };
}

test.each([
  ['ios', '/bundle/phrase_ja_hello.mp3'],
  ['android', 'phrase_ja_hello'],
])('plays the bundled resource on %s and releases it', async (system, expectedResource) => {
  const { player, nativeModule, finishLoading, finishPlayback } = createFixture(system);
  const playback = player.playClip(FILE_NAME);
  finishLoading();
  finishPlayback(true);
  await playback;
  expect(nativeModule.setCategory).toHaveBeenCalledWith('Playback', false);
  expect(nativeModule.prepare.mock.lastCall[0]).toBe(expectedResource);
  expect(nativeModule.release).toHaveBeenCalledTimes(1);
});

test('a second clip stops the first', async () => {
  const { player, nativeModule, finishLoading } = createFixture('ios');
  const firstPlayback = player.playClip(FILE_NAME);
  finishLoading();
  void player.playClip(FILE_NAME);
  finishLoading();
  await firstPlayback;
  expect(nativeModule.release.mock.calls).toEqual([[0]]);
  expect(nativeModule.play.mock.lastCall[0]).toBe(1);
});

test('a clip stopped while loading is released without playing', async () => {
  const { player, nativeModule, finishLoading } = createFixture('android');
  const playback = player.playClip(FILE_NAME);
  player.stopClip();
  finishLoading();
  await playback;
  expect(nativeModule.play).not.toHaveBeenCalled();
  expect(nativeModule.release).toHaveBeenCalledTimes(1);
});

test('rejects when the resource is missing or playback fails', async () => {
  const { player, nativeModule, finishLoading, finishPlayback } = createFixture('android');
  const missingPlayback = player.playClip(FILE_NAME);
  finishLoading({ code: -1, message: 'resource not found' });
  await expect(missingPlayback).rejects.toThrow('resource not found');

  const failedPlayback = player.playClip(FILE_NAME);
  finishLoading();
  finishPlayback(false);
  await expect(failedPlayback).rejects.toThrow('failed during playback');
  expect(nativeModule.release).toHaveBeenCalledTimes(1);
});
