import type { ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';
import { version } from './package.json';

const environment: Record<string, string | undefined> = process.env;

const APPLICATION_ID = environment.APPLICATION_ID || 'com.example.selfhostedmusic';
const LANGUAGES = ['en', 'es', 'ca'];
const ACCENT_COLOR = '#C8371A';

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
