import notifee from 'react-native-notify-kit';

import type { Scheduler } from '../domain/services/Scheduler';

export function createNativeScheduler(): Scheduler {
  return {
    async requestPermission() {
      await notifee.requestPermission();
    },
  };
}
