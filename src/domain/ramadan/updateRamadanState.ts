import type { RamadanState } from '../../core/ramadan/ramadanSchemas';
import { ramadanStateDocument } from '../../data/collections/ramadan';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';

export function updateRamadanState(
  { repository }: Services,
  changes: Partial<RamadanState>,
): Promise<void> {
  return updateDocument(repository, ramadanStateDocument, changes);
}
