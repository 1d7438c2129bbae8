import { jest } from '@jest/globals';
import { View } from 'react-native';

import type { Ports } from '@/lib/ports/ports';

import { createLocalPushGateway } from '../../../dev/preview/ports/local-push-gateway';
import { FakeBackend } from './fake-backend';

function createMemoryStore() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createEmitter() {
  const listeners = new Set<(...args) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners(...args) {
      for (const listener of listeners) listener(...args);
    },
  };
}

function createFakeAlarm() {
  const alarm = {
    isRinging: false,
    ringOnce: jest.fn(),
    startRinging() {
      alarm.isRinging = true;
      return () => {
        alarm.isRinging = false;
      };
    },
  };
  return alarm;
}

/** A test changes a port's behaviour through its `jest.fn`, or replaces the port before rendering. */
export function createFakePorts() {
  const notificationPresses = createEmitter();
  return {
    backend: new FakeBackend(),
    realtime: {
      ...createEmitter(),
      emitEvent: jest.fn(),
      openConnection: jest.fn((_token, onStatusChange) => {
        onStatusChange(true);
        return jest.fn();
      }),
    },
    secureStore: createMemoryStore(),
    storage: createMemoryStore(),
    connectivity: createEmitter(),
    geolocation: { getCurrentPosition: jest.fn(async () => 'denied') },
    MapView: ({ markers }) => markers.map(({ id, label }) => <View key={id} aria-label={label} />),
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      showNotification: jest.fn(async () => undefined),
      dismissAllNotifications: jest.fn(async () => undefined),
      addPressListener: notificationPresses.addListener,
      pressNotification: notificationPresses.notifyListeners,
    },
    push: createLocalPushGateway(),
    alarm: createFakeAlarm(),
    localFiles: {
      uploadFile: jest.fn(),
      restoreFileUri: jest.fn((storedValue) => storedValue),
      deleteFile: jest.fn(async () => undefined),
      deleteDraftFiles: jest.fn(async () => undefined),
    },
    photos: {
      pickPhotos: jest.fn(async () => []),
      Viewer: () => <View aria-label="Photo viewer" />,
    },
    videos: { Player: () => <View aria-label="Video player" /> },
    documents: {
      pickDocument: jest.fn(async () => null),
      shareFile: jest.fn(async () => undefined),
      saveFile: jest.fn(async () => true),
      printHtml: jest.fn(async () => undefined),
    },
    openSettings: jest.fn(),
  } satisfies Record<keyof Ports, unknown>;
}
