import type { Settings } from '../../core/settings/settingsSchema';
import { settingsDocument } from '../../data/collections/settings';
import { useDocument } from './useDocument';

export function useSettings(): Settings {
  return useDocument(settingsDocument);
}
