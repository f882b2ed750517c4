const SUMMARY = { version: 1, isLocked: false, trips: [] };
const DEPARTURE = { title: 'To Tokyo', caption: '09:40', departureMs: 1, path: '/cards/1' };

function loadPublisher(platform) {
  const nativeModule = { setSummary: jest.fn(), setDeparture: jest.fn(), flushLinks: jest.fn() };
  const getIosModule = () => ({
    __esModule: true,
    default: platform === 'ios' ? nativeModule : null,
  });
  jest.resetModules();
  jest.doMock('../specs/NativeTripWidgets', () => nativeModule);
  jest.doMock('../specs/NativeLiveActivity', getIosModule);
  jest.doMock('../specs/NativeLinkQueue', getIosModule);
  const { createPhoneWidgetPublisher } = jest.requireActual('./createPhoneWidgetPublisher');
  return { publisher: createPhoneWidgetPublisher(), nativeModule };
}

test('iOS receives the summary and the departure as JSON, and null when they are cleared', async () => {
  const { publisher, nativeModule } = loadPublisher('ios');
  await publisher.publishSummary(SUMMARY);
  await publisher.publishDeparture(DEPARTURE);
  await publisher.clearWidgets();
  publisher.flushShortcutLinks();
  expect(publisher.supportsLiveActivity).toBe(true);
  expect(nativeModule.setSummary.mock.calls).toEqual([[JSON.stringify(SUMMARY)], [null]]);
  expect(nativeModule.setDeparture.mock.calls).toEqual([[JSON.stringify(DEPARTURE)], [null]]);
  expect(nativeModule.flushLinks).toHaveBeenCalledTimes(1);
});

test('Android works without the iOS modules', async () => {
  const { publisher, nativeModule } = loadPublisher('android');
  await publisher.publishDeparture(DEPARTURE);
  await publisher.clearWidgets();
  publisher.flushShortcutLinks();
  expect(publisher.supportsLiveActivity).toBe(false);
  expect(nativeModule.setSummary.mock.calls).toEqual([[null]]);
});

test('a failure to end the Live Activity is reported, and the summary is still deleted', async () => {
  const { publisher, nativeModule } = loadPublisher('ios');
  nativeModule.setDeparture.mockRejectedValue(new Error('denied'));
  await expect(publisher.clearWidgets()).rejects.toThrow('denied');
  expect(nativeModule.setSummary).toHaveBeenCalledWith(null);
});
