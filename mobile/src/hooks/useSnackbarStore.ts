import { useEffect, useLayoutEffect, useMemo } from 'react';
import { create } from 'zustand';
import { i18n } from '../i18n/i18n';

const PLAIN_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;
const READING_MS_PER_CHARACTER = 80;

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** The views that can show the message, in ascending order of `layerIndex`. */
  hosts: { layerIndex: number }[];
}

export const useSnackbarStore = create<SnackbarState>(() => ({ message: null, hosts: [] }));

/** Replaces the current message; null dismisses it. */
export function showSnackbar(message: SnackbarMessage | null): void {
  useSnackbarStore.setState({ message });
}

export function showUndoSnackbar(text: string, onUndo: () => void): void {
  showSnackbar({ text, action: { label: i18n.t('common:undo'), onPress: onUndo } });
}

/** Registers a view that can show the message, and returns it while that view is the top one. */
export function useHostedMessage(layerIndex: number): SnackbarMessage | null {
  const host = useMemo(() => ({ layerIndex }), [layerIndex]);
  useLayoutEffect(() => {
    useSnackbarStore.setState(({ hosts }) => ({
      hosts: [...hosts, host].sort((left, right) => left.layerIndex - right.layerIndex || 0),
    }));
    return () =>
      useSnackbarStore.setState(({ hosts }) => ({ hosts: hosts.filter(item => item !== host) }));
  }, [host]);
  return useSnackbarStore(({ hosts, message }) => (hosts.at(-1) === host ? message : null));
}

/** Dismisses each message once there has been time to read it. Used once, at the root. */
export function useSnackbarTimeout(): void {
  const message = useSnackbarStore(state => state.message);
  useEffect(() => {
    if (message) {
      const timer = setTimeout(
        () => showSnackbar(null),
        Math.max(
          message.action ? ACTION_DURATION_MS : PLAIN_DURATION_MS,
          message.text.length * READING_MS_PER_CHARACTER,
        ),
      );
      return () => clearTimeout(timer);
    }
  }, [message]);
}
