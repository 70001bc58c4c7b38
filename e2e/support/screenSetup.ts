import { configure } from '@testing-library/react-native';

import { closeApp } from './app';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `bargemark://${path}` }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// @gluestack-ui/toast renders React Native's SafeAreaView, which prints a deprecation warning.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const { default: warnOnce } = jest.requireActual('react-native/Libraries/Utilities/warnOnce');
  return {
    __esModule: true,
    default: (key: string, message: string) =>
      key === 'safe-area-view-deprecated' || warnOnce(key, message),
  };
});

// Real requests take longer than the default of one second on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for each element, 100 frames deep under Jest.
Error.stackTraceLimit = 10;

beforeEach(() => {
  // Sync updates the screens whenever a response arrives, which no act() scope can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(closeApp);
