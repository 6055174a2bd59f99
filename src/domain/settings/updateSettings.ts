import type { Settings } from '../../core/settings/settingsSchema';
import { settingsDocument } from '../../data/collections/settings';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';

export function updateSettings(
  { repository }: Services,
  changes: Partial<Settings>,
): Promise<void> {
  return updateDocument(repository, settingsDocument, changes);
}
