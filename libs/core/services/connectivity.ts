import type { Unsubscribe } from './emitter';

export interface Connectivity {
  /** Returns true until the system reports that there is no network connection. */
  isOnline(): boolean;
  /** Calls `listener` on each change, and not on subscription. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
