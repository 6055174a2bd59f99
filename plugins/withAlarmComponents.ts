import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withAppBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Manifest, Permissions, Styles } = AndroidConfig;

/** Independent of the application id, because notifications name the activity by its class. */
const KOTLIN_PACKAGE = 'app.bayn.alarm';
const ACTIVITY_NAME = `${KOTLIN_PACKAGE}.AlarmActivity`;
const RECEIVER_NAME = `${KOTLIN_PACKAGE}.RescheduleReceiver`;
const THEME_NAME = 'AlarmTheme';

const RESCHEDULE_ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

/**
 * The worker's superclass exposes ListenableFuture. react-native-notify-kit ships Guava but keeps
 * it off the app's compile classpath, where it also replaces that class's artifact with an empty one.
 */
const GUAVA_DEPENDENCY = 'implementation("com.google.guava:guava:33.5.0-android")';

function addManifestEntries(manifest: AndroidConfig.Manifest.AndroidManifest): void {
  const application = Manifest.getMainApplicationOrThrow(manifest);
  const mainAttributes = Manifest.getMainActivityOrThrow(manifest).$;
  application.activity = [
    ...(application.activity ?? []).filter(({ $ }) => $['android:name'] !== ACTIVITY_NAME),
    {
      $: {
        'android:name': ACTIVITY_NAME,
        'android:exported': 'false',
        'android:theme': `@style/${THEME_NAME}`,
        'android:configChanges': mainAttributes['android:configChanges'],
        'android:showWhenLocked': 'true',
        'android:turnScreenOn': 'true',
        // In a task of its own, so that closing it never reveals the main activity.
        'android:launchMode': 'singleInstance',
        'android:taskAffinity': '',
        'android:excludeFromRecents': 'true',
        'android:noHistory': 'true',
      },
    },
  ];
  application.receiver = [
    ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER_NAME),
    {
      $: { 'android:name': RECEIVER_NAME, 'android:exported': 'false' },
      'intent-filter': [
        { action: RESCHEDULE_ACTIONS.map((name) => ({ $: { 'android:name': name } })) },
      ],
    },
  ];
  Permissions.ensurePermission(manifest, 'android.permission.USE_FULL_SCREEN_INTENT');
}

/** Adds the lock-screen activity, and the receiver and worker that reschedule reminders. */
export const withAlarmComponents: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (modConfig) => {
    addManifestEntries(modConfig.modResults);
    return modConfig;
  });
  config = withAndroidStyles(config, (modConfig) => {
    // Avoids a white flash in a dark room while JavaScript starts.
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: { name: THEME_NAME, parent: 'AppTheme' },
      name: 'android:windowBackground',
      value: '@android:color/black',
    });
    return modConfig;
  });
  return withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(GUAVA_DEPENDENCY)) {
      modConfig.modResults.contents += `\ndependencies {\n    ${GUAVA_DEPENDENCY}\n}\n`;
    }
    return modConfig;
  });
};
