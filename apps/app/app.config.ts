import type { ExpoConfig } from 'expo/config';

const CAMERA_PERMISSION = 'Rollbook uses the camera to take your ID photo and to scan member cards.';

export default {
  name: 'Rollbook',
  slug: 'rollbook',
  scheme: 'rollbook',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'org.rollbook.app',
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: { package: 'org.rollbook.app', blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'] },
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
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-video', { supportsPictureInPicture: true }],
  ],
} satisfies ExpoConfig;
