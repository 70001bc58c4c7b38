// These packages ship only ES modules, which Jest's CommonJS runtime cannot load untransformed.
const ES_MODULE_PACKAGES = ['geokdbush', 'kdbush', 'tinyqueue', 'uqr'];

/** The settings of every Jest project that runs on plain Node, without React Native. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
