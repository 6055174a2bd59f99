import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { isDeepStrictEqual } from 'node:util';

const PROVIDERS = [
  {
    $: {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'tools:node': 'remove',
    },
  },
  {
    $: {
      'android:name': 'app.bayn.widget.WidgetImageProvider',
      // The library builds its image URIs with this authority.
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    },
  },
];

/** Android 11 hides the default launcher from an app that does not declare this intent in `queries`. */
const LAUNCHER_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

/** Prebuild can run on a manifest that it has already changed. */
function appendMissing<Entry>(entries: Entry[], newEntries: Entry[]): Entry[] {
  const missingEntries = newEntries.filter(
    (entry) => !entries.some((other) => isDeepStrictEqual(other, entry)),
  );
  return [...entries, ...missingEntries];
}

/** Replaces react-native-android-widget's image provider, which any app can read. */
export const withWidgetImageProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const { provider: providers = [] } = application as { provider?: unknown[] };
    Object.assign(application, { provider: appendMissing(providers, PROVIDERS) });
    const [queries = {}] = manifest.queries;
    manifest.queries[0] = {
      ...queries,
      intent: appendMissing(queries.intent ?? [], [LAUNCHER_INTENT]),
    };
    return modConfig;
  });
