import type { ExpoConfig } from 'expo/config';

const { APP_NAME, APP_ID, APP_COLOUR, EAS_PROJECT_ID, EAS_BUILD_PROFILE, EXPO_PUBLIC_SERVER_URL } =
  process.env;

if (EAS_BUILD_PROFILE && !EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error("EXPO_PUBLIC_SERVER_URL must be the store's https:// address in a release build.");
}

const id = APP_ID ?? 'mx.ferreteria.app';
const colour = APP_COLOUR ?? '#C2410C';

const config: ExpoConfig = {
  name: APP_NAME ?? 'Ferretería',
  slug: 'ferreteria',
  scheme: 'ferreteria',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: './assets/permissions.en.json' },
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    appStoreUrl: process.env.APP_STORE_URL,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'es',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: id,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: colour,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', themeColor: colour, favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colour }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: colour }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Usamos tu ubicación para mostrarte la sucursal más cercana.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Usamos la cámara para leer el código de barras de un producto.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'expo-localization',
  ],
  extra: EAS_PROJECT_ID ? { eas: { projectId: EAS_PROJECT_ID } } : {},
};

export default config;
