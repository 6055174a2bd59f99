import type { ExpoConfig } from 'expo/config';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { join } from 'node:path';

const REPOSITORY_ROOT = join(__dirname, '../..');

/** Every permission of the Android release, with the feature that needs it. */
const EXPECTED_ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'Use current location',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which hides the journal',
  FOREGROUND_SERVICE: 'Adhan playback',
  FOREGROUND_SERVICE_SYSTEM_EXEMPTED: 'Adhan playback',
  HIGH_SAMPLING_RATE_SENSORS: 'A smooth Qibla compass',
  MODIFY_AUDIO_SETTINGS: 'Adhan playback',
  POST_NOTIFICATIONS: 'Reminders',
  RECEIVE_BOOT_COMPLETED: 'Reminders after a restart',
  SCHEDULE_EXACT_ALARM: 'Reminders at the exact time',
  USE_BIOMETRIC: 'Journal lock',
  USE_FINGERPRINT: 'Journal lock before Android 9',
  USE_FULL_SCREEN_INTENT: 'The alarm over the lock screen',
  VIBRATE: 'Haptics and reminders',
  WAKE_LOCK: 'Reminders',
};

/** Every iOS usage description, with the feature that needs it. */
const EXPECTED_IOS_USAGE_DESCRIPTIONS = {
  NSFaceIDUsageDescription: 'Journal lock',
  NSLocalNetworkUsageDescription: 'Development builds; expo-dev-launcher strips it from a release',
  NSLocationWhenInUseUsageDescription: 'Use current location',
};

/** Runs every config plugin in memory, as prebuild does. */
function introspectConfig(): ExpoConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: REPOSITORY_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { android, ios } = config._internal?.modResults;
const appManifest: AndroidConfig.Manifest.AndroidManifest = android.manifest;

/** Applies the manifest merger's rule to the app and its npm libraries. Maven ones are not seen. */
async function listReleasePermissions(): Promise<string[]> {
  const libraryManifests = await Promise.all(
    globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
      cwd: REPOSITORY_ROOT,
    }).map((path) => AndroidConfig.Manifest.readAndroidManifestAsync(join(REPOSITORY_ROOT, path))),
  );
  const removedNames = (appManifest.manifest['uses-permission'] ?? [])
    .filter((entry) => entry.$['tools:node'] === 'remove')
    .map((entry) => entry.$['android:name']);
  const names = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((entry) => entry.$['android:name'])
    .filter((name) => !removedNames.includes(name));
  return [...new Set(names)].map((name) => name.replace('android.permission.', '')).sort();
}

describe('Android', () => {
  it('removes INTERNET from the main manifest', () => {
    expect(appManifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    });
  });

  it('has exactly the expected release permissions', async () => {
    expect(await listReleasePermissions()).toEqual(
      Object.keys(EXPECTED_ANDROID_PERMISSIONS).sort(),
    );
  });

  it('replaces the widget image provider that any app can read', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).provider).toMatchObject([
      {
        $: {
          'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
          'tools:node': 'remove',
        },
      },
      { $: { 'android:name': 'app.bayn.widget.WidgetImageProvider' } },
    ]);
  });

  it('disables backup and references the data extraction rules', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each([
    ['AsyncStorage_db_size_in_MB', '300'],
    ['android.targetSdkVersion', '36'],
  ])('sets the Gradle property %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });
});

describe('Android alarm', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
  const lockScreenActivities = application.activity?.filter(
    ({ $ }) => 'android:showWhenLocked' in $,
  );

  it('has showWhenLocked on the alarm activity only', () => {
    expect(lockScreenActivities?.map(({ $ }) => $['android:name'])).toEqual([
      'app.bayn.alarm.AlarmActivity',
    ]);
  });

  it('keeps the alarm activity private and in a task of its own', () => {
    expect(lockScreenActivities?.[0]?.$).toMatchObject({
      'android:exported': 'false',
      'android:launchMode': 'singleInstance',
      'android:taskAffinity': '',
      'android:noHistory': 'true',
      'android:excludeFromRecents': 'true',
    });
  });

  it('declares the foreground service as systemExempted', () => {
    expect(application.service?.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'systemExempted',
      }),
    );
  });

  it.each(['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET', 'TIMEZONE_CHANGED'])(
    'reschedules on %s',
    (action) => {
      const receiver = application.receiver?.find(
        ({ $ }) => $['android:name'] === 'app.bayn.alarm.RescheduleReceiver',
      );
      expect(receiver?.['intent-filter']?.[0]?.action).toContainEqual({
        $: { 'android:name': `android.intent.action.${action}` },
      });
    },
  );
});

describe('widgets', () => {
  it('declares three private Android providers with translatable labels', () => {
    const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
    expect(
      receiver.map(({ $ }) => $).filter(($) => $['android:name'].includes('.widget.')),
    ).toEqual(
      ['NextPrayer', 'PrayerTimes', 'IntervalTasks'].map((name) => ({
        'android:name': `.widget.${name}`,
        'android:exported': 'false',
        'android:label': `@string/widget_${name.toLowerCase()}_label`,
      })),
    );
  });

  it('has an app group, and neither push notifications nor Live Activities', () => {
    expect(ios.entitlements['com.apple.security.application-groups']).toEqual([
      'group.app.bayn.planner',
    ]);
    expect(ios.entitlements['aps-environment']).toBeUndefined();
    expect(ios.infoPlist.NSSupportsLiveActivities).toBeUndefined();
  });
});

describe('iOS', () => {
  it('has the time-sensitive notification entitlement', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  it('has exactly the expected usage descriptions', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));
    expect(keys.sort()).toEqual(Object.keys(EXPECTED_IOS_USAGE_DESCRIPTIONS).sort());
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has no iCloud entitlement', () => {
    expect(Object.keys(ios.entitlements).filter((key) => /icloud|ubiquity/.test(key))).toEqual([]);
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
