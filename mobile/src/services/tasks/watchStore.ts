import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';
import type { Subscribe, TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import { isAffectedBy, type StoreDependencies } from '../createQueryClient';

export interface StoreWatcher<Result> {
  /** Undefined until the first read has finished. */
  getResult: () => Result | undefined;
  subscribeToResults: Subscribe;
}

/** Reads now and after each relevant write. A result that a later read supersedes is dropped. */
export function watchStore<Result>(
  scope: TaskScope,
  store: RecordStore,
  query: StoreDependencies & { read: (store: RecordStore) => Promise<Result> },
): StoreWatcher<Result> {
  const listeners = new ListenerSet();
  let latestResult: Result | undefined;
  let readCount = 0;
  async function readResult(): Promise<void> {
    const readNumber = ++readCount;
    const result = await query.read(store);
    if (readNumber === readCount) {
      latestResult = result;
      listeners.emitEvent();
    }
  }
  scope.addCleanup(
    store.subscribeToChanges(change => isAffectedBy(query, change) && scope.runAction(readResult)),
  );
  scope.runAction(readResult);
  return { getResult: () => latestResult, subscribeToResults: listeners.addListener };
}
