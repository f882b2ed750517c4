import { StallMonitor } from './StallMonitor';

const REQUEST = { path: '/media/1' };
let monitor;

beforeEach(() => {
  jest.useFakeTimers();
  monitor = new StallMonitor();
});
afterEach(() => jest.useRealTimers());

test('a slow transfer continues, and a silent one is aborted after 30 seconds', () => {
  const { signal, reportProgress } = monitor.monitorRequest(REQUEST);
  for (let stepCount = 0; stepCount < 20; stepCount++) {
    jest.advanceTimersByTime(29_000);
    reportProgress();
  }
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(30_000);
  expect(signal.aborted).toBe(true);
});

test('each stall of a path doubles its next timeout', () => {
  for (const expectedTimeoutMs of [30_000, 60_000, 120_000]) {
    const { signal, stopMonitoring } = monitor.monitorRequest(REQUEST);
    jest.advanceTimersByTime(expectedTimeoutMs - 1);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect(signal.aborted).toBe(true);
    stopMonitoring();
  }
});

test('shortened timeouts abort only the cancelable requests that make no progress', () => {
  const { signal } = new AbortController();
  const [silent, active] = [1, 2].map(() => monitor.monitorRequest({ ...REQUEST, signal }));
  const uncancelable = monitor.monitorRequest(REQUEST);
  monitor.shortenTimeouts();
  jest.advanceTimersByTime(2000);
  monitor.shortenTimeouts();
  active.reportProgress();
  jest.advanceTimersByTime(1000);
  expect([silent, active, uncancelable].filter(({ signal }) => signal.aborted)).toEqual([silent]);
});

test("follows the caller's signal, and leaves no timer once stopped", () => {
  const controller = new AbortController();
  const request = monitor.monitorRequest({ ...REQUEST, signal: controller.signal });
  controller.abort();
  expect(request.signal.aborted).toBe(true);
  request.stopMonitoring();
  request.reportProgress();
  monitor.shortenTimeouts();
  expect(jest.getTimerCount()).toBe(0);
});
