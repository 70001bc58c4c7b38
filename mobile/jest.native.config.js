const { createNativeConfig } = require('../jest.native');

module.exports = {
  ...createNativeConfig('ios'),
  displayName: 'mobile-native',
  testMatch: ['<rootDir>/__tests__/{device,components,screens,hooks}/**/*.test.{ts,tsx}'],
};
