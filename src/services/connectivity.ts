import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';

export function createNativeConnectivity(): Connectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The default reachability probe sends requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const isConnected = state.isConnected ?? true;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
