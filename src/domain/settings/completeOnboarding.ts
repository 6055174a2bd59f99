import { deviceStateDocument } from '../../data/collections/settings';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';

export function completeOnboarding({ repository }: Services): Promise<void> {
  return updateDocument(repository, deviceStateDocument, { hasCompletedOnboarding: true });
}
