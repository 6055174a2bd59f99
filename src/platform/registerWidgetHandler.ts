import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { Services } from '../domain/services/Services';
import { refreshInBackground } from './refreshInBackground';

/** Android asks for a widget when it is added or resized, and every 30 minutes. */
export function registerWidgetHandler(services: Services): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') await refreshInBackground(services);
  });
}
