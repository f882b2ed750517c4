import { selectCoreCount } from './selectCoreCount';

test.each([
  ['safari', 8, 1],
  ['mobileSafari', 8, 1],
  ['firefox', 2, 2],
  ['chromium', 16, 4],
])('%s on %i cores recognizes text on %i', (browser, hardwareConcurrency, expectedCount) => {
  expect(selectCoreCount(browser, hardwareConcurrency)).toBe(expectedCount);
});
