module.exports = {
  ...require('../jest.node'),
  displayName: 'dev-app',
  testMatch: ['<rootDir>/{bundles,fakes}/__tests__/*.test.ts'],
};
