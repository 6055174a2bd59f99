import { createDefaultSettings } from '../../core/settings/createDefaultSettings';
import { deviceStateSchema } from '../../core/settings/deviceStateSchema';
import { settingsSchema } from '../../core/settings/settingsSchema';
import { defineDocument } from '../storage/defineCollection';

export const settingsDocument = defineDocument({
  name: 'settings',
  schema: settingsSchema,
  defaultValue: createDefaultSettings(),
});

export const deviceStateDocument = defineDocument({
  name: 'deviceState',
  schema: deviceStateSchema,
  defaultValue: { hasCompletedOnboarding: false, recentLocations: [], acknowledgedTimezone: null },
  isDeviceOnly: true,
});
