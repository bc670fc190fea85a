import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

const BRAND_COLOR = '#2563EB';

// 25,000 tools with every field at its longest take about 100 MB; the queue must fit beside them.
const ASYNC_STORAGE_MEGABYTES = 200;

function requireHttpsApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (/^https:\/\/\S+$/.test(apiUrl)) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a release build; got "${apiUrl}"`,
  );
}

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_MEGABYTES),
    );
    return mod;
  });

/** Android 8 and older allow cleartext by default. The debug manifest overrides this value. */
const withoutCleartextTraffic: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const BASE_CONFIG: ExpoConfig = {
  name: 'Pegboard',
  slug: 'pegboard',
  scheme: 'pegboard',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.pegboard.mobile',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a debug build reach Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.pegboard.mobile',
    // A backup would restore the queue and the company's data onto another phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Pegboard uses the camera to scan tool labels and to photograph tools.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    '@react-native-community/datetimepicker',
    '@react-native-vector-icons/ionicons',
    '@react-native-vector-icons/material-design-icons',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

// A function, because Expo loads this module once, before it sets NODE_ENV for a release bundle.
export default function createConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') requireHttpsApiUrl();
  const config = structuredClone(BASE_CONFIG);
  return withAsyncStorageSize(withoutCleartextTraffic(withoutPushEntitlement(config)));
}
