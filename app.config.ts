import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.kickstand.app';
const CAMERA_PERMISSION = 'Kickstand uses the camera to scan your VIN and photograph your vehicle and documents.';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Universal links and App Links need HTTPS, so a development server has only the kickstand:// scheme.
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).host : undefined;

const config: ExpoConfig = {
  name: 'Kickstand',
  slug: 'kickstand',
  scheme: 'kickstand',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    userInterfaceStyle: 'light',
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Libraries add these, and the app uses none. The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FF9401' },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/share/' },
          },
        ]
      : [],
  },
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY) },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#FFFFFF' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kickstand uses the photos you pick to show your vehicle and documents.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Kickstand uses your location to find events, routes and stops near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    ['@sentry/react-native/expo', { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT }],
  ],
};

export default config;
