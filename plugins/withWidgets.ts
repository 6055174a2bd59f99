import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withInfoPlist,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Widget as AndroidWidget } from 'react-native-android-widget';

import { widgets as arabicTexts } from '../src/core/i18n/ar/widgets';
import { widgets as englishTexts } from '../src/core/i18n/en/widgets';
import { WIDGET_NAMES, type WidgetName } from '../src/core/widgets/WidgetViewModel';

type PickerTexts = Pick<typeof englishTexts, 'names' | 'descriptions'>;

/** The shortest period that Android accepts. */
const UPDATE_PERIOD_MS = 30 * 60_000;

const SIZES = {
  NextPrayer: { minWidth: '110dp', targetCellWidth: 2, supportedFamilies: ['systemSmall'] },
  PrayerTimes: { minWidth: '250dp', targetCellWidth: 4, supportedFamilies: ['systemMedium'] },
  IntervalTasks: {
    minWidth: '250dp',
    targetCellWidth: 4,
    supportedFamilies: ['systemMedium', 'systemLarge'],
  },
} as const;

function getResourceName(name: WidgetName, field: 'label' | 'summary'): string {
  return `widget_${name.toLowerCase()}_${field}`;
}

function createAndroidStrings({ names, descriptions }: PickerTexts): Record<string, string> {
  return Object.fromEntries(
    WIDGET_NAMES.flatMap((name) => [
      [getResourceName(name, 'label'), names[name]],
      [getResourceName(name, 'summary'), descriptions[name]],
    ]),
  );
}

/** SwiftUI looks each picker text up under its English form. */
function createIosStrings({ names, descriptions }: PickerTexts): Record<string, string> {
  return Object.fromEntries(
    WIDGET_NAMES.flatMap((name) => [
      [englishTexts.names[name], names[name]],
      [englishTexts.descriptions[name], descriptions[name]],
    ]),
  );
}

function addPickerTexts(config: ExpoConfig, language: string, texts: PickerTexts): ExpoConfig {
  const locale = config.locales?.[language];
  if (typeof locale !== 'object') throw new Error(`locales.${language} must be an object`);
  const android = { ...locale.android, ...createAndroidStrings(texts) };
  const ios = { ...locale.ios, 'Localizable.strings': createIosStrings(texts) };
  return { ...config, locales: { ...config.locales, [language]: { android, ios } } };
}

function createAndroidWidget(name: WidgetName): AndroidWidget {
  const { minWidth, targetCellWidth } = SIZES[name];
  return {
    name,
    // The library marks its own strings as untranslatable, so they refer to translated ones.
    label: `@string/${getResourceName(name, 'label')}`,
    description: `@string/${getResourceName(name, 'summary')}`,
    minWidth,
    minHeight: '110dp',
    targetCellWidth,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

const withDefaultAndroidStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (stringsConfig) => {
    const items = Object.entries(createAndroidStrings(englishTexts)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });

/** expo-widgets always declares Live Activities, and the app has none. */
const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSSupportsLiveActivities;
    delete plistConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return plistConfig;
  });

/** Declares the home-screen widgets on both platforms, with picker texts in each language. */
export const withWidgets: ConfigPlugin<{ applicationId: string }> = (config, { applicationId }) => {
  const iosOptions = {
    bundleIdentifier: `${applicationId}.widgets`,
    groupIdentifier: `group.${applicationId}`,
    widgets: WIDGET_NAMES.map((name) => ({
      name,
      displayName: englishTexts.names[name],
      description: englishTexts.descriptions[name],
      ios: { supportedFamilies: SIZES[name].supportedFamilies, contentMarginsDisabled: true },
    })),
  };
  const localizedConfig = addPickerTexts(
    addPickerTexts(config, 'en', englishTexts),
    'ar',
    arabicTexts,
  );
  return {
    // Mods run in reverse order of registration, so these run after those of `plugins`.
    ...withoutLiveActivities(withDefaultAndroidStrings(localizedConfig)),
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-android-widget', { widgets: WIDGET_NAMES.map(createAndroidWidget) }],
      ['expo-widgets', iosOptions],
    ],
  };
};
