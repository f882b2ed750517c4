import { ListenerSet } from './ListenerSet';
import { TaskSupervisor } from './TaskSupervisor';

const ERROR = new Error('disk I/O error');
const throwError = () => {
  throw ERROR;
};
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
let supervisor;
let logError;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  logError = jest.fn();
  supervisor = new TaskSupervisor(logError);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['throws at its start', throwError],
  ['rejects at its start', async () => throwError()],
  ['throws in a listener', (scope, events) => scope.subscribeTo(events.addListener, throwError)],
  [
    'rejects in a watcher',
    scope =>
      scope.watchValues(
        [],
        () => [1],
        async () => throwError(),
      ),
  ],
])('a task that %s is stopped, listed and restarted alone', async (_name, startFaultyRun) => {
  const events = new ListenerSet();
  const [cleanup, otherCleanup] = [jest.fn(), jest.fn()];
  const startRun = jest.fn().mockImplementationOnce(scope => {
    scope.addCleanup(throwError);
    scope.addCleanup(cleanup);
    return startFaultyRun(scope, events);
  });
  supervisor.startTask('faulty', startRun);
  supervisor.startTask('other', scope => scope.addCleanup(otherCleanup));
  await advanceTime();
  events.emitEvent();
  expect(supervisor.getFailedTaskNames()).toEqual(['faulty']);
  expect(logError.mock.calls).toEqual([['faulty', ERROR]]);
  expect(cleanup).toHaveBeenCalledTimes(1);

  await advanceTime(2000);
  expect(startRun).toHaveBeenCalledTimes(2);
  expect(supervisor.getFailedTaskNames()).toEqual([]);
  expect(otherCleanup).not.toHaveBeenCalled();
});

test('the delay doubles up to 15 minutes, and the task stays listed throughout', async () => {
  const startTimesMs = [];
  const onFailuresChange = jest.fn();
  supervisor.subscribeToFailures(onFailuresChange);
  supervisor.startTask('faulty', async () => {
    startTimesMs.push(Date.now());
    throwError();
  });
  await advanceTime(50 * 60_000);
  expect(
    startTimesMs.slice(1).map((timeMs, index) => (timeMs - startTimesMs[index]) / 1000),
  ).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 512, 900, 900]);
  expect(onFailuresChange).toHaveBeenCalledTimes(1);
});

test.each([
  [59_000, 4000],
  [60_000, 2000],
])('after a run of %i ms the next delay is %i ms', async (durationMs, expectedDelayMs) => {
  const events = new ListenerSet();
  supervisor.startTask('faulty', scope => scope.subscribeTo(events.addListener, throwError));
  await advanceTime();
  events.emitEvent();
  await advanceTime(2000 + durationMs);
  events.emitEvent();
  await advanceTime(expectedDelayMs - 1);
  expect(supervisor.getFailedTaskNames()).toEqual(['faulty']);
  await advanceTime(1);
  expect(supervisor.getFailedTaskNames()).toEqual([]);
});

test('repeated retries start one run, once the failed run has been released', async () => {
  const startRun = jest.fn().mockImplementationOnce(scope => {
    scope.addCleanup(() => new Promise(resolve => setTimeout(resolve, 100)));
    throwError();
  });
  supervisor.startTask('faulty', startRun);
  await advanceTime();
  supervisor.restartFailedTasks();
  supervisor.restartFailedTasks();
  await advanceTime(99);
  expect(startRun).toHaveBeenCalledTimes(1);
  await advanceTime(1);
  expect(supervisor.getFailedTaskNames()).toEqual([]);
  await advanceTime(10_000);
  expect(startRun).toHaveBeenCalledTimes(2);
});

test('stopping cancels restarts, ignores late errors and releases late resources', async () => {
  const lateCleanup = jest.fn();
  supervisor.startTask('faulty', throwError);
  supervisor.startTask('slow', async scope => {
    await new Promise(resolve => setTimeout(resolve, 100));
    scope.addCleanup(lateCleanup);
    throwError();
  });
  await advanceTime();
  supervisor.stopTasks();
  await advanceTime(100);
  expect(lateCleanup).toHaveBeenCalledTimes(1);
  expect(logError).toHaveBeenCalledTimes(1);
  expect([supervisor.getFailedTaskNames(), jest.getTimerCount()]).toEqual([[], 0]);
});

test('a watcher runs once for each value, and stops its previous run first', async () => {
  const events = new ListenerSet();
  const calls = [];
  let currentValue = 1;
  supervisor.startTask('watcher', scope =>
    scope.watchValues(
      [events.addListener],
      () => [currentValue],
      ([value], childScope) => {
        calls.push(`start ${value}`);
        childScope.addCleanup(() => calls.push(`stop ${value}`));
      },
    ),
  );
  await advanceTime();
  for (currentValue of [1, 2, 2]) {
    events.emitEvent();
  }
  supervisor.stopTasks();
  expect(calls).toEqual(['start 1', 'stop 1', 'start 2', 'stop 2']);
  expect(events.emitEvent()).toHaveLength(0);
});
