import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import type { AppServices } from '../presentation/hooks/useServices';
import { AlarmRoot } from '../presentation/screens/alarm/AlarmRoot';

/** Registers the root that plugins/android/AlarmActivity.kt shows. It has no navigator. */
export function registerAlarmRoot(services: AppServices): void {
  AppRegistry.registerComponent('alarm', () => () => createElement(AlarmRoot, { services }));
}
