import { createStore } from 'zustand';

/** The scan that is being recognized. `fraction` stays 0 on an engine that reports no progress. */
export const scanProgressStore = createStore<{ scanId: string | null; fraction: number }>(() => ({
  scanId: null,
  fraction: 0,
}));
