import { execFileSync } from 'node:child_process';
import path from 'node:path';

import createAppConfig from '../../app.config';

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SENTRY_DSN: '',
};

function loadConfig(environment) {
  Object.assign(process.env, PRODUCTION_ENVIRONMENT, environment);
  return createAppConfig();
}

test.each([
  ['development', 'Bargemark Dev', 'com.bargemark.app.dev', 'bargemark-dev'],
  ['staging', 'Bargemark Staging', 'com.bargemark.app.staging', 'bargemark-staging'],
  ['production', 'Bargemark', 'com.bargemark.app', 'bargemark'],
])('gives the %s variant its own identity', (variant, name, identifier, scheme) => {
  const config = loadConfig({ APP_VARIANT: variant });

  expect(config).toMatchObject({
    name,
    scheme,
    ios: { bundleIdentifier: identifier },
    android: { package: identifier },
  });
});

test('defaults to development against the local server', () => {
  const { extra } = loadConfig({ APP_VARIANT: '', EXPO_PUBLIC_API_URL: '' });

  expect(extra).toEqual({ variant: 'development', apiUrl: 'http://localhost:3000', sentryDsn: '' });
});

test('refuses an unknown variant', () => {
  expect(() => loadConfig({ APP_VARIANT: 'prod' })).toThrow(/APP_VARIANT .* "prod"/);
});

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'refuses the API address "%s" in production',
  (apiUrl) => {
    expect(() => loadConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow('must be an HTTPS address');
  },
);

test('removes a trailing slash from the API address', () => {
  const { extra } = loadConfig({ EXPO_PUBLIC_API_URL: 'https://api.example.com/' });

  expect(extra.apiUrl).toBe('https://api.example.com');
});

describe('the production native projects, after every config plugin', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const output = execFileSync(process.execPath, command, {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, ...PRODUCTION_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
    });
    const { ios, android } = JSON.parse(output)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('declare only the iOS permissions in use', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client adds this key, and a build phase that removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('declare only the Android permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keep the tokens out of Android backups and transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});
