import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../providers/ServicesProvider';

/** Calls `callback` on mount, on each return to the foreground and on each reconnection. */
export function useOnResume(callback: () => void): void {
  const { connectivity } = useServices();
  const onResume = useEffectEvent(callback);
  useEffect(() => {
    onResume();
    const appStateSubscription = AppState.addEventListener(
      'change',
      status => status === 'active' && onResume(),
    );
    const unsubscribeFromConnectivity = connectivity.subscribe(
      isOnline => isOnline && onResume(),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
    };
  }, [connectivity]);
}
