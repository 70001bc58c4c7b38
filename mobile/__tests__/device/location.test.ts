import * as Location from 'expo-location';

import { location } from '../../core/device/expo/location';

jest.mock('expo-location');

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 51.45, longitude: 6.74, accuracy: 5 },
  });
});

test('returns the position when the permission is granted', async () => {
  const result = await location.getPosition();

  expect(result).toEqual({ status: 'located', lat: 51.45, lng: 6.74, accuracyM: 5 });
});

test('leaves no timer running after a position arrives', async () => {
  await location.getPosition();

  expect(jest.getTimerCount()).toBe(0);
});

test('reports denied when the permission is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  const result = await location.getPosition();

  expect(result).toEqual({ status: 'denied' });
});

test('reports denied when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  const result = await location.getPosition();

  expect(result).toEqual({ status: 'denied' });
});

test('reports unavailable when no position arrives before the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getPosition();
  await jest.runAllTimersAsync();

  await expect(result).resolves.toEqual({ status: 'unavailable' });
});

test('reports unavailable when the module rejects', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  const result = await location.getPosition();

  expect(result).toEqual({ status: 'unavailable' });
});
