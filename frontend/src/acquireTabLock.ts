const LOCK_NAME = 'stopfolio-tab';
/** After a reload, the previous page holds the lock for a moment. */
const BLOCKED_DELAY_MS = 700;

/**
 * Resolves once this tab is the only one that may use the storage; it holds the lock until it
 * closes. Meanwhile `onBlocked` receives a function that asks the holder to give way.
 */
export function acquireTabLock(onBlocked: (requestHandover: () => void) => void): Promise<void> {
  const channel = new BroadcastChannel(LOCK_NAME);
  const timer = setTimeout(
    () => onBlocked(() => channel.postMessage('handover')),
    BLOCKED_DELAY_MS,
  );
  // Every other tab reloads, which releases the lock and queues that tab behind the sender.
  channel.onmessage = () => location.reload();
  return new Promise(resolve => {
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}
