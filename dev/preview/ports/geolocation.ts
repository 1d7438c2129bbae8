import type { Geolocation } from '@/lib/ports/maps';

const POSITION_TIMEOUT_MS = 10_000;

export const browserGeolocation: Geolocation = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        { timeout: POSITION_TIMEOUT_MS },
      );
    }),
};
