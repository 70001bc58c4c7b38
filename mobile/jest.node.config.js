module.exports = {
  ...require('../jest.node'),
  displayName: 'mobile-node',
  testMatch: ['<rootDir>/__tests__/{core,api,services,utils}/**/*.test.ts'],
};
