const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { proxyApiRequest } = require('./proxyApiRequest');

const API_URL = (process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000').replace(/\/+$/, '');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  request.url.startsWith('/api/')
    ? proxyApiRequest(new URL(request.url.replace('/api', API_URL)), request, response)
    : metroMiddleware(request, response, next);

module.exports = withNativeWind(config, {
  input: require.resolve('@bargemark/mobile/global.css'),
  configPath: require.resolve('./tailwind.config'),
  disableTypeScriptGeneration: true,
});
