import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';
import type { Subscribe, TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { getMinuteStartMs, subscribeToTicks } from '../clockMinutes';

/** Emits once a minute, for values that are too costly to compute on every tick. */
export function watchMinutes(scope: TaskScope, clock: Clock): Subscribe {
  const listeners = new ListenerSet();
  scope.watchValues(
    [subscribeToTicks],
    () => [getMinuteStartMs(clock)],
    () => listeners.emitEvent(),
  );
  return listeners.addListener;
}
