import type { Settings } from '@stopfolio/core/settings/settings';
import { useStore } from 'zustand';
import { useServices } from '../services/useServices';
import { useAction } from './useAction';

export function useSettings(): Settings {
  return useStore(useServices().settings);
}

/** A failed write is shown to the user. */
export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<void> {
  return useAction(useServices().settings.updateSettings);
}
