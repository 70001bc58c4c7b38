module.exports = {
  ...require('../jest.node'),
  displayName: 'dev-server',
  testMatch: ['<rootDir>/{database,faults,seed}/__tests__/*.test.ts'],
  globalSetup: '<rootDir>/../server/__tests__/support/globalSetup.ts',
  globalTeardown: '<rootDir>/../server/__tests__/support/globalTeardown.ts',
};
