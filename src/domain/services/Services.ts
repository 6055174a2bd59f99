import type { Repository } from '../../data/storage/Repository';
import type { ReminderStore } from '../reminders/createReminderStore';
import type { AudioPlayer } from './AudioPlayer';
import type { BackupFileService } from './BackupFileService';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DeviceAuthenticator } from './DeviceAuthenticator';
import type { DeviceLocale } from './DeviceLocale';
import type { FileService } from './FileService';
import type { HapticFeedback } from './HapticFeedback';
import type { HeadingSensor } from './HeadingSensor';
import type { IdGenerator } from './IdGenerator';
import type { LayoutDirection } from './LayoutDirection';
import type { LocationProvider } from './LocationProvider';
import type { Scheduler } from './Scheduler';
import type { ScreenPrivacy } from './ScreenPrivacy';
import type { WidgetUpdater } from './WidgetUpdater';

/** Everything outside the app's own logic. The entry point creates it once. */
export interface Services {
  repository: Repository;
  reminderStore: ReminderStore;
  audioPlayer: AudioPlayer;
  backupFileService: BackupFileService;
  billing: Billing;
  clock: Clock;
  deviceAuthenticator: DeviceAuthenticator;
  deviceLocale: DeviceLocale;
  fileService: FileService;
  hapticFeedback: HapticFeedback;
  headingSensor: HeadingSensor;
  idGenerator: IdGenerator;
  layoutDirection: LayoutDirection;
  locationProvider: LocationProvider;
  scheduler: Scheduler;
  screenPrivacy: ScreenPrivacy;
  widgetUpdater: WidgetUpdater;
}
