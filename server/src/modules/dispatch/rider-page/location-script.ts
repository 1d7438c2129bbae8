// The server is compiled without the DOM library, so this declares the browser APIs in use.
declare const navigator: {
  geolocation: {
    getCurrentPosition(
      onSuccess: (position: { coords: { latitude: number; longitude: number } }) => void,
      onError: () => void,
      options: { enableHighAccuracy: boolean; timeout: number },
    ): void;
  };
  wakeLock?: { request(type: 'screen'): Promise<unknown> };
};
declare const document: {
  body: { dataset: { sharing?: SharingState } };
  addEventListener(type: 'visibilitychange', listener: () => void): void;
};
declare const location: { pathname: string; reload(): void };

export type SharingState = 'active' | 'no-position' | 'no-network';

/**
 * Runs in the rider's browser as serialized source. It must therefore use no import and declare no
 * named inner function, which the compiler would wrap in a helper.
 */
async function shareLocation(intervalMs: number): Promise<void> {
  // A hidden page gets no positions and loses its wake lock.
  navigator.wakeLock?.request('screen').catch(() => null);
  document.addEventListener('visibilitychange', () =>
    navigator.wakeLock?.request('screen').catch(() => null),
  );

  while (true) {
    const position = await new Promise<{ lat: number; lng: number } | null>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        { enableHighAccuracy: true, timeout: 2 * intervalMs },
      ),
    );
    if (position) {
      const abortController = new AbortController();
      setTimeout(() => abortController.abort(), intervalMs);
      const response = await fetch(`${location.pathname}/location`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(position),
        signal: abortController.signal,
      }).catch(() => null);
      if (response?.status === 410) return location.reload();
      document.body.dataset.sharing = response?.ok ? 'active' : 'no-network';
    } else {
      document.body.dataset.sharing = 'no-position';
    }
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
  }
}

const LOCATION_INTERVAL_MS = 10_000;

export const LOCATION_SCRIPT = `(${shareLocation.toString()})(${LOCATION_INTERVAL_MS})`;
