import * as Location from 'expo-location';

import type { LocationProvider, LocationResult } from '../location';

import { awaitWithTimeout } from './awaitWithTimeout';

// A first satellite fix without mobile data takes about half a minute.
const POSITION_TIMEOUT_MS = 45_000;

async function requestPosition(): Promise<LocationResult> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted || !(await Location.hasServicesEnabledAsync())) return { status: 'denied' };

  const { coords } = await awaitWithTimeout(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    POSITION_TIMEOUT_MS,
  );
  return {
    status: 'located',
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
  };
}

export const location: LocationProvider = {
  getPosition: () => requestPosition().catch(() => ({ status: 'unavailable' })),
};
