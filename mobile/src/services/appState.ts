import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new ListenerSet<AppStateStatus>();
AppState.addEventListener('change', state => listeners.emitEvent(state));

export const subscribeToAppState = listeners.addListener;

/** Reports each return from the background, the app switcher or a system dialog. */
export function subscribeToActivation(listener: () => void): () => void {
  return subscribeToAppState(state => state === 'active' && listener());
}

/** Also true while a system dialog covers the app. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}
