const path = require('node:path');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

// Prefixes of the packages that ship Flow, JSX or ES modules, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@gluestack-ui',
  'nativewind',
  'uqr',
];

// These files have no Flow and need no Babel plugin, and SWC transforms them much faster.
const WORKSPACE_FILE_PATTERN = '^(?!.*/node_modules/).+\\.tsx?$';
const PREBUILT_FILE_PATTERN =
  '/node_modules/(@react-navigation/[^/]+|react-native-(gesture-handler|paper|reanimated|screens|svg))/lib/.+\\.js$';
const SWC_OPTIONS = {
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', tsx: true },
    transform: { react: { runtime: 'automatic' } },
  },
};

/** Returns the settings of a Jest project that renders the app on `platform`: ios or android. */
function createNativeConfig(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  const configFile = path.join(__dirname, 'mobile/babel.config.js');
  return {
    preset: `jest-expo/${platform}`,
    transform: {
      [PREBUILT_FILE_PATTERN]: ['@swc/jest', SWC_OPTIONS],
      [WORKSPACE_FILE_PATTERN]: ['@swc/jest', SWC_OPTIONS],
      // The remaining packages. Their inline source maps would be read again for each test file.
      [SOURCE_FILE_PATTERN]: [transformer, { ...babelOptions, configFile, sourceMaps: false }],
      // Only Metro compiles the Tailwind style sheet.
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    // Metro loads this entry's source. Its CommonJS build lacks the worklets and logs an error.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    // A global is slow to read inside Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String'],
    setupFiles: [path.join(__dirname, 'mobile/jestSetup.js')],
  };
}

module.exports = { createNativeConfig };
