import type { ComponentType } from 'react';

import type { Alarm } from './alarm';
import type { Backend } from './backend';
import type { Connectivity } from './connectivity';
import type { Documents } from './documents';
import type { KeyValueStore } from './key-value-store';
import type { LocalFiles } from './local-files';
import type { Geolocation, MapViewProps } from './maps';
import type { LocalNotifications, PushGateway } from './notifications';
import type { Photos } from './photos';
import type { Realtime } from './realtime';
import type { Videos } from './videos';

/** The app's dependencies on the server and the device. The entry point injects them. */
export interface Ports {
  backend: Backend;
  realtime: Realtime;
  secureStore: KeyValueStore;
  storage: KeyValueStore;
  connectivity: Connectivity;
  geolocation: Geolocation;
  MapView: ComponentType<MapViewProps>;
  notifications: LocalNotifications;
  /** Without a gateway the app relies on the socket, polling and local notifications. */
  push?: PushGateway;
  alarm: Alarm;
  localFiles: LocalFiles;
  photos: Photos;
  videos: Videos;
  documents: Documents;
  /** Opens this app's page in the system settings, where permissions are granted. */
  openSettings(): void;
}
