import { Platform } from 'react-native';

import type { WidgetUpdater } from '../domain/services/WidgetUpdater';

export function createNativeWidgetUpdater(): WidgetUpdater {
  return {
    supportsTimeline: Platform.OS === 'ios',
    // expo-widgets and @expo/ui throw on import on Android, where they are not linked.
    update: async (timeline) =>
      Platform.OS === 'ios'
        ? require('./widgets/updateIosWidgets').updateIosWidgets(timeline)
        : require('./widgets/updateAndroidWidgets').updateAndroidWidgets(timeline),
  };
}
