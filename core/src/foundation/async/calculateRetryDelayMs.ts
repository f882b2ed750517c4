const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
/** Spreads out the devices that a server outage failed at the same moment. */
const JITTER_FRACTION = 0.2;

/** Exponential backoff. `retryIndex` is 0 after the first of consecutive failures. */
export function calculateRetryDelayMs(retryIndex: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
  return delayMs * (1 - JITTER_FRACTION * Math.random());
}

/** For something that is expected soon: from 1 second, doubling up to 30. */
export function calculatePollDelayMs(pollCount: number): number {
  return Math.min(1000 * 2 ** pollCount, 30_000);
}
