import type { Connectivity } from '@/lib/ports/connectivity';

export const browserConnectivity: Connectivity = {
  addListener(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};
