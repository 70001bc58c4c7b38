import { digest } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';

import { cryptography } from '../../core/device/expo/cryptography';
import { haptics } from '../../core/device/expo/haptics';
import { lifecycle } from '../../core/device/expo/lifecycle';

jest.mock('expo-crypto');
jest.mock('expo-haptics');

test('writes a SHA-256 as lowercase hexadecimal with leading zeros', async () => {
  digest.mockImplementation((algorithm, bytes) => crypto.subtle.digest(algorithm, bytes));

  const sha256 = await cryptography.calculateSha256(new TextEncoder().encode('abc'));

  expect(sha256).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the app state %s as isForeground %s', (state, expectedIsForeground) => {
  const handler = jest.fn();
  lifecycle.onChange(handler);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(handler).toHaveBeenCalledWith(expectedIsForeground);
});

test.each(['success', 'warning'])('plays the notification feedback %s', (kind) => {
  Haptics.notificationAsync.mockResolvedValue();

  haptics.playFeedback(kind);

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(kind);
});
