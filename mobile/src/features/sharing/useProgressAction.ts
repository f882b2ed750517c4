import { useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction';

export interface ProgressAction<Parameters extends unknown[] = []> {
  /** From 0 to 1 while the action runs; otherwise null. */
  progress: number | null;
  startAction: (...parameters: Parameters) => void;
}

/** Runs `action` once at a time, and shows its failure to the user. */
export function useProgressAction<Parameters extends unknown[] = []>(
  action: (onProgress: (fraction: number) => void, ...parameters: Parameters) => Promise<void>,
): ProgressAction<Parameters> {
  const [progress, setProgress] = useState<number | null>(null);
  const isRunning = useRef(false);
  const startAction = useAction(async (...parameters: Parameters) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setProgress(0);
    try {
      // Whole percentages limit a file with thousands of photos to a hundred renders.
      await action(fraction => setProgress(Math.round(fraction * 100) / 100), ...parameters);
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }, 'sharing');
  return { progress, startAction };
}
