import { backupStateSchema } from '../../core/backup/backupStateSchema';
import { defineDocument } from '../storage/defineCollection';

export const backupStateDocument = defineDocument({
  name: 'backupState',
  schema: backupStateSchema,
  defaultValue: { lastExportDate: null },
  isDeviceOnly: true,
});
