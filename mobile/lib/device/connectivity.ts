import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '@/lib/ports/connectivity';

// NetInfo's reachability probe calls a Google URL. The app's own requests show reachability.
configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  addListener: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
