import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Geolocation } from '@/lib/ports/maps';

export const deviceGeolocation: Geolocation = {
  async getCurrentPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    try {
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return 'unavailable';
    }
  },
};
