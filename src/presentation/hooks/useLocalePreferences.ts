import { useSyncExternalStore } from 'react';

import type { LocalePreferences } from '../../domain/services/DeviceLocale';
import { useServices } from './useServices';

export function useLocalePreferences(): LocalePreferences {
  const { deviceLocale } = useServices();
  return useSyncExternalStore(deviceLocale.subscribe, deviceLocale.getPreferences);
}
