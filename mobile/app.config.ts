import type { ExpoConfig } from 'expo/config';

import type { AppVariant, BuildSettings } from './core/device/buildSettings';

const VARIANTS: Record<AppVariant, { name: string; identifier: string; scheme: string }> = {
  development: {
    name: 'Bargemark Dev',
    identifier: 'com.bargemark.app.dev',
    scheme: 'bargemark-dev',
  },
  staging: {
    name: 'Bargemark Staging',
    identifier: 'com.bargemark.app.staging',
    scheme: 'bargemark-staging',
  },
  production: { name: 'Bargemark', identifier: 'com.bargemark.app', scheme: 'bargemark' },
};

const VERSION = '1.0.0';
// Both stores require a higher number for each upload.
const BUILD_NUMBER = 1;

// Each `false` removes a permission that the plugin would otherwise declare.
const PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  'expo-background-task',
  [
    'expo-image-picker',
    {
      cameraPermission:
        'Bargemark uses the camera to photograph draft marks and cargo for a survey.',
      photosPermission: 'Bargemark attaches the photos that you choose to a survey.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Bargemark records where a survey was taken.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  // Its backup rules keep the tokens out of a transfer between phones, which ignores allowBackup.
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
  ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160 }],
];

// Expo's project template and the libraries' manifests declare these.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function isAppVariant(name: string): name is AppVariant {
  return Object.hasOwn(VARIANTS, name);
}

function readApiUrl(variant: AppVariant): string {
  const apiUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
  if (variant === 'development') return apiUrl || 'http://localhost:3000';
  if (URL.canParse(apiUrl) && apiUrl.startsWith('https://')) return apiUrl;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an HTTPS address for APP_VARIANT ${variant}, but is "${apiUrl}"`,
  );
}

function readBuildSettings(): BuildSettings {
  const variant = process.env.APP_VARIANT || 'development';
  if (!isAppVariant(variant)) {
    throw new Error(
      `APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}, but is "${variant}"`,
    );
  }
  return {
    variant,
    apiUrl: readApiUrl(variant),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN ?? '',
  };
}

export default function createAppConfig(): ExpoConfig {
  const settings = readBuildSettings();
  const { name, identifier, scheme } = VARIANTS[settings.variant];
  const isDevelopment = settings.variant === 'development';
  return {
    name,
    slug: 'bargemark',
    scheme,
    version: VERSION,
    platforms: ['ios', 'android'],
    // A phone on its side has no room for a form above the keyboard. An iPad still rotates.
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: identifier,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: isDevelopment } },
    },
    android: {
      package: identifier,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png' },
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ...PLUGINS,
      // Metro's QR code must open the development build, even beside the other variants.
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      // This plugin uploads source maps, and fails a release build that has no Sentry account.
      ...(settings.sentryDsn ? ['@sentry/react-native/expo'] : []),
    ],
    extra: settings,
  };
}
