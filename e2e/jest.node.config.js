module.exports = {
  ...require('../jest.node'),
  ...require('./jestShared').serverConfig,
  displayName: 'e2e-node',
  testMatch: ['<rootDir>/{sync,services,documents,contract}/**/*.test.ts'],
};
