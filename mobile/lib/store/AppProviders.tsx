import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import type { Ports } from '@/lib/ports/ports';
import { PortsContext } from '@/lib/ports/ports-context';

import type { PersistedStore } from './create-app-store';

interface AppProvidersProps extends PersistedStore {
  ports: Ports;
  children: ReactNode;
}

export function AppProviders({ ports, store, persistor, children }: AppProvidersProps): ReactNode {
  return (
    <PortsContext value={ports}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>{children}</PersistGate>
      </Provider>
    </PortsContext>
  );
}
