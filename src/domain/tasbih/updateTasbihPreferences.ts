import type { TasbihPreferences } from '../../core/tasbih/tasbihSchema';
import { tasbihPreferencesDocument } from '../../data/collections/tasbih';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';

export function updateTasbihPreferences(
  { repository }: Services,
  changes: Partial<TasbihPreferences>,
): Promise<void> {
  return updateDocument(repository, tasbihPreferencesDocument, changes);
}
