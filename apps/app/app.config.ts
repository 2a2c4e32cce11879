import type { ExpoConfig } from 'expo/config';
import APP_LINK_PREFIXES from '@rollbook/contract/app-links.json';

const CAMERA_PERMISSION = 'Rollbook uses the camera to take your ID photo and to scan member cards.';

const server = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost');
/** A phone hands a site's links to an app only over HTTPS. */
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];

export default {
  name: 'Rollbook',
  slug: 'rollbook',
  scheme: 'rollbook',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'org.rollbook.app',
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: 'org.rollbook.app',
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Rollbook opens your photos so that you can choose one to upload.',
        microphonePermission: false,
      },
    ],
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-video', { supportsPictureInPicture: true }],
  ],
} satisfies ExpoConfig;
