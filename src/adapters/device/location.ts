import * as Location from 'expo-location';

import type { LocationProvider } from '../types';
import { toPermissionStatus, toRequestResult } from './permissionStatus';

const maxPositionAgeMs = 10 * 60_000;

export const location: LocationProvider = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () =>
    toRequestResult(await Location.requestForegroundPermissionsAsync()),

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: maxPositionAgeMs })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
