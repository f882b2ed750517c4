import { createContext, useCallback, useState } from 'react';

type TrackInput = <Result>(input: Promise<Result>) => Promise<Result>;

/** Tells the surrounding editor of input, such as picked files, that has yet to reach its form. */
export const TrackInputContext = createContext<TrackInput>(input => input);

export interface PendingInput {
  hasPendingInput: boolean;
  /** The value of `TrackInputContext`. */
  trackInput: TrackInput;
}

export function usePendingInput(): PendingInput {
  const [pendingCount, setPendingCount] = useState(0);
  const trackInput = useCallback<TrackInput>(input => {
    setPendingCount(count => count + 1);
    return input.finally(() => setPendingCount(count => count - 1));
  }, []);
  return { hasPendingInput: pendingCount > 0, trackInput };
}
