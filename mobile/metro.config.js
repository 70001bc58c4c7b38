const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's default configuration, plus the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname);

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config'),
  inlineRem: 16,
});
