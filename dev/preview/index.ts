import '@expo/metro-runtime';
import './global.css';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/create-app';
import { createHttpBackend } from '@/lib/backend/http-backend';
import { createSocketRealtime } from '@/lib/backend/socket-realtime';
import { showToast } from '@/lib/toast';

import { browserAlarm } from './ports/alarm';
import { browserConnectivity } from './ports/connectivity';
import { browserDocuments } from './ports/documents';
import { browserGeolocation } from './ports/geolocation';
import { browserLocalFiles } from './ports/local-files';
import { createLocalPushGateway } from './ports/local-push-gateway';
import { browserNotifications } from './ports/notifications';
import { browserPhotos } from './ports/photos';
import { SchematicMapView } from './ports/SchematicMapView';
import { browserStorage } from './ports/storage';
import { browserVideos } from './ports/videos';

// Hides inactive tabs from focus and screen readers, as on a phone. It is off by default on the web.
enableScreens();

const apiUrl = `${window.location.origin}/api`;

registerRootComponent(
  createApp({
    backend: createHttpBackend(apiUrl),
    realtime: createSocketRealtime(apiUrl, browserConnectivity),
    secureStore: browserStorage,
    storage: browserStorage,
    connectivity: browserConnectivity,
    geolocation: browserGeolocation,
    MapView: SchematicMapView,
    notifications: browserNotifications,
    push: createLocalPushGateway(),
    alarm: browserAlarm,
    localFiles: browserLocalFiles,
    photos: browserPhotos,
    videos: browserVideos,
    documents: browserDocuments,
    openSettings: () =>
      showToast(
        'caution',
        'In the preview, permissions are in the site settings beside the address bar.',
      ),
  }),
);
