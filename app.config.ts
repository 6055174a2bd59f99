// Lets this file import the TypeScript config plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAccentColor } from './plugins/withAccentColor';
import { withAlarmComponents } from './plugins/withAlarmComponents';
import { withDebugPermissions } from './plugins/withDebugPermissions';
import { withKotlinSources } from './plugins/withKotlinSources';
import { withNotificationSound } from './plugins/withNotificationSound';
import { withoutBackup } from './plugins/withoutBackup';
import { withStorageLimit } from './plugins/withStorageLimit';
import { withWidgetImageProvider } from './plugins/withWidgetImageProvider';
import { withWidgets } from './plugins/withWidgets';

const APPLICATION_ID = 'app.bayn.planner';
const PRIMARY_COLORS = { light: '#24733A', dark: '#81C784' };
const BACKGROUND_COLORS = { light: '#F7F8F6', dark: '#101311' };

const ENGLISH_IOS_STRINGS = {
  CFBundleDisplayName: 'Bayn',
  NSLocationWhenInUseUsageDescription:
    'Bayn uses your location to work out prayer times and the Qibla. It stays on your device.',
  NSFaceIDUsageDescription: 'Bayn uses Face ID to unlock your journal.',
};
const ARABIC_IOS_STRINGS: typeof ENGLISH_IOS_STRINGS = {
  CFBundleDisplayName: 'بين',
  NSLocationWhenInUseUsageDescription:
    'يستخدم «بين» موقعك لحساب مواقيت الصلاة واتجاه القبلة، ويبقى موقعك على جهازك.',
  NSFaceIDUsageDescription: 'يستخدم «بين» بصمة الوجه لفتح قفل يومياتك.',
};

/** Development builds need these to reach Metro. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** The template or a library declares these, or can, and no feature uses them. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Apple's reason codes for the APIs that React Native, AsyncStorage and the Expo modules call. */
const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

const baseConfig: ExpoConfig = {
  name: 'Bayn',
  slug: 'bayn',
  scheme: 'bayn',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLORS.light,
  locales: {
    en: { ios: ENGLISH_IOS_STRINGS, android: { app_name: 'Bayn' } },
    ar: { ios: ARABIC_IOS_STRINGS, android: { app_name: 'بين' } },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Without it, Android 12 limits the compass to about 5 readings a second. It has no prompt.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [...NETWORK_PERMISSIONS, ...UNUSED_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: PRIMARY_COLORS.light,
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    // Target SDK 37 restricts the background audio that the Adhan needs.
    ['expo-build-properties', { android: { targetSdkVersion: 36 } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    ['expo-localization', { supportsRTL: true, supportedLocales: ['en', 'ar'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH_IOS_STRINGS.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosReducedAccuracyByDefault: true,
      },
    ],
    // The alarm plays inside the notification library's service, so expo-audio needs none.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          // Android 15 forbids starting a mediaPlayback service at boot, when late alarms fire.
          foregroundService: { types: ['systemExempted'] },
          icons: [
            { name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' },
          ],
        },
      },
    ],
    // The magnetometer and accelerometer need no motion permission.
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: ENGLISH_IOS_STRINGS.NSFaceIDUsageDescription },
    ],
  ],
};

export default function createConfig(): ExpoConfig {
  let config = withAccentColor(baseConfig, PRIMARY_COLORS);
  config = withDebugPermissions(config, NETWORK_PERMISSIONS);
  config = withStorageLimit(config, { sizeMb: 300 });
  config = withAlarmComponents(config);
  config = withNotificationSound(config, './assets/chime.wav');
  config = withWidgets(config, { applicationId: APPLICATION_ID });
  config = withWidgetImageProvider(config);
  config = withKotlinSources(config);
  return withoutBackup(config);
}
