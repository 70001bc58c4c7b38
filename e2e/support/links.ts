import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Makes `url` the link that started the app. As on a phone, every later read returns it too. */
export function setLaunchUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Opens `url` in the running app. */
export function openUrl(url: string) {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => handleUrl({ url }));
}
