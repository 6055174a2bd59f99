import type { Scheduler } from '../../src/domain/services/Scheduler';

export interface FakeScheduler extends Scheduler {
  permissionRequestCount: number;
}

export function createFakeScheduler(): FakeScheduler {
  const scheduler = {
    permissionRequestCount: 0,
    async requestPermission(): Promise<void> {
      scheduler.permissionRequestCount += 1;
    },
  };
  return scheduler;
}
