import type { LocationProvider, LocationResult } from '@bargemark/mobile/core/device/location';

export interface FakeLocation extends LocationProvider {
  requestCount: number;
  /** Sets the result of every later call. The default is the Rhine at Duisburg. */
  setResult: (result: LocationResult) => void;
}

export function createFakeLocation(): FakeLocation {
  let currentResult: LocationResult = { status: 'located', lat: 51.45, lng: 6.74, accuracyM: 8 };
  const location: FakeLocation = {
    requestCount: 0,
    setResult: (result) => {
      currentResult = result;
    },
    getPosition: () => {
      location.requestCount += 1;
      return Promise.resolve(currentResult);
    },
  };
  return location;
}
