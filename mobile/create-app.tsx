import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Ports } from '@/lib/ports/ports';
import { AppProviders } from '@/lib/store/AppProviders';
import { createAppStore } from '@/lib/store/create-app-store';

const routeModules = require.context('./app');

/** Returns the root component for an entry point, bound to that entry point's `ports`. */
export function createApp(ports: Ports): ComponentType {
  const { store, persistor } = createAppStore(ports);
  return function App(): ReactNode {
    return (
      <AppProviders ports={ports} store={store} persistor={persistor}>
        <ExpoRoot context={routeModules} />
      </AppProviders>
    );
  };
}
