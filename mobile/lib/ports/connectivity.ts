import type { Unsubscribe } from './realtime';

export interface Connectivity {
  /** Reports whether the device has a network link. A link does not imply a reachable server. */
  addListener(listener: (hasNetwork: boolean) => void): Unsubscribe;
}
