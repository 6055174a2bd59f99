import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import type { AppServices } from '../presentation/hooks/useServices';
import { AlarmRoot } from '../presentation/screens/alarm/AlarmRoot';

/** Registers the root that plugins/android/alarm/AlarmActivity.kt shows. It has no navigator. */
export function registerAlarmRoot(services: AppServices): void {
  function AlarmApp(): ReactElement {
    return createElement(AlarmRoot, { services });
  }
  AppRegistry.registerComponent('alarm', () => AlarmApp);
}
