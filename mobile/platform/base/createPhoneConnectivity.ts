import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../src/adapters/BaseAdapters';

/** The only importer of netinfo: another `configure` call would restore its reachability probe. */
export function createPhoneConnectivity(serverOrigin: string | null): Connectivity {
  // By default the library polls a Google address on iOS.
  NetInfo.configure({
    reachabilityShouldRun: () => false,
    reachabilityUrl: `${serverOrigin ?? ''}/health`,
  });
  const listeners = new Set<() => void>();
  let isConnected = true;
  NetInfo.addEventListener(state => {
    isConnected = state.isConnected !== false;
    listeners.forEach(listener => listener());
  });
  return {
    isOnline: () => isConnected,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
