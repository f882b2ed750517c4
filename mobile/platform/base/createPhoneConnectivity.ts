import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@stopfolio/core/foundation/adapters/Connectivity';
import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';

/** The only importer of netinfo: another `configure` call would restore its reachability probe. */
export function createPhoneConnectivity(serverOrigin: string | null): Connectivity {
  // By default the library polls a Google address on iOS.
  NetInfo.configure({
    reachabilityShouldRun: () => false,
    reachabilityUrl: `${serverOrigin ?? ''}/health`,
  });
  const listeners = new ListenerSet();
  let isConnected = true;
  NetInfo.addEventListener(state => {
    isConnected = state.isConnected !== false;
    listeners.emitEvent();
  });
  return {
    isOnline: () => isConnected,
    subscribeToChanges: listeners.addListener,
  };
}
