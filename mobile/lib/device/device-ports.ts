import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { createHttpBackend } from '@/lib/backend/http-backend';
import { createSocketRealtime } from '@/lib/backend/socket-realtime';
import type { Ports } from '@/lib/ports/ports';

import { deviceAlarm } from './alarm';
import { deviceConnectivity } from './connectivity';
import { DeviceMapView } from './DeviceMapView';
import { deviceDocuments } from './documents';
import { deviceGeolocation } from './geolocation';
import { deviceLocalFiles } from './local-files';
import { deviceNotifications } from './notifications';
import { devicePhotos } from './photos';
import { deviceSecureStore } from './secure-store';
import { deviceVideos } from './videos';

export function createDevicePorts(apiUrl: string): Ports {
  return {
    backend: createHttpBackend(apiUrl),
    realtime: createSocketRealtime(apiUrl, deviceConnectivity),
    secureStore: deviceSecureStore,
    storage: AsyncStorage,
    connectivity: deviceConnectivity,
    geolocation: deviceGeolocation,
    MapView: DeviceMapView,
    notifications: deviceNotifications,
    alarm: deviceAlarm,
    localFiles: deviceLocalFiles,
    photos: devicePhotos,
    videos: deviceVideos,
    documents: deviceDocuments,
    openSettings: () => void Linking.openSettings(),
  };
}
