const { createNativeConfig } = require('../jest.native');

const serverConfig = {
  globalSetup: '<rootDir>/support/server/globalSetup.ts',
  globalTeardown: '<rootDir>/support/server/globalTeardown.ts',
};

/** Returns the project that renders the app on `platform` for the tests in `directories`. */
function createScreenProject(platform, directories) {
  return {
    ...createNativeConfig(platform),
    ...serverConfig,
    displayName: `e2e-${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    setupFilesAfterEnv: ['<rootDir>/support/screenSetup.ts'],
  };
}

module.exports = { serverConfig, createScreenProject };
