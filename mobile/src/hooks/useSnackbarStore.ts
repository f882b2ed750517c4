import { create } from 'zustand';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null; hostIds: string[] }>(
  () => ({
    message: null,
    hostIds: [],
  }),
);

/** Replaces the current message; null dismisses it. */
export function showSnackbar(message: SnackbarMessage | null): void {
  useSnackbarStore.setState({ message });
}
