import type { ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';
import { version } from './package.json';

const environment: Record<string, string | undefined> = process.env;

const APPLICATION_ID = environment.APPLICATION_ID || 'com.example.selfhostedmusic';
const LANGUAGES = ['en', 'es', 'ca'];
const ACCENT_COLOR = '#C8371A';

const STORE_BUILD_PROFILES = ['preview', 'production'];
const HTTPS_URL = { pattern: /^https:\/\/[^\s/]+\S*$/, description: 'an https URL' };
const SUBSCRIPTION_SETTINGS = {
  EXPO_PUBLIC_BACKEND_URL: HTTPS_URL,
  EXPO_PUBLIC_PRODUCT_ID: { pattern: /^[\w.]+$/, description: 'a store product id' },
  EXPO_PUBLIC_TERMS_URL: HTTPS_URL,
  EXPO_PUBLIC_PRIVACY_URL: HTTPS_URL,
};

/** A store build needs every setting. Any other build has all of them or none. */
function validateSubscriptionSettings(): void {
  const settings = Object.entries(SUBSCRIPTION_SETTINGS);
  const isStoreBuild = STORE_BUILD_PROFILES.includes(environment.EAS_BUILD_PROFILE ?? '');
  const isRequired = isStoreBuild || settings.some(([name]) => environment[name]);
  const problems = settings
    .filter(([name, { pattern }]) => !pattern.test(environment[name]?.trim() ?? ''))
    .map(([name, { description }]) => `${name} must be ${description}, but is "${environment[name] ?? ''}"`);
  if (isRequired && problems.length > 0) {
    throw new Error(`Invalid subscription settings (see docs/building.md):\n${problems.join('\n')}`);
  }
}

validateSubscriptionSettings();

const config: ExpoConfig = {
  name: 'Self Hosted Music',
  slug: 'self-hosted-music',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/${language}.json`])),
  extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // Apple grants these on request, and signing fails until it has. See docs/building.md.
    entitlements: environment.OMIT_MANAGED_ENTITLEMENTS
      ? {}
      : { 'com.apple.developer.carplay-audio': true, 'com.apple.developer.networking.multicast': true },
    infoPlist: {
      // iOS ignores NSAllowsArbitraryLoads when a narrower key, such as NSAllowsLocalNetworking, is present.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: englishStrings.ios.NSLocalNetworkUsageDescription,
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // The template, react-native-blob-util and react-native-keychain declare these for features that we do not use.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/with-backup-rules',
    './plugins/with-carplay',
    './plugins/with-disabled-url-cache',
    './plugins/with-network-security-config',
    'expo-iap',
    ['expo-sqlite', { enableFTS: true }],
    ['react-native-localize', { locales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 240,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0E0D0D' },
      },
    ],
  ],
};

export default config;
