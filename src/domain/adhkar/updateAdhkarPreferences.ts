import type { AdhkarPreferences } from '../../core/adhkar/adhkarPreferencesSchema';
import { adhkarPreferencesDocument } from '../../data/collections/adhkar';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';

export function updateAdhkarPreferences(
  { repository }: Services,
  changes: Partial<AdhkarPreferences>,
): Promise<void> {
  return updateDocument(repository, adhkarPreferencesDocument, changes);
}
