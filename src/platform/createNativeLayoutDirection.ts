import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../domain/services/LayoutDirection';

export function createNativeLayoutDirection(): LayoutDirection {
  return {
    isRtl: () => I18nManager.isRTL,
    async setRtl(isRtl) {
      // forceRTL(false) alone leaves the layout right to left on a device set to such a language.
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      if (I18nManager.isRTL !== isRtl) await reloadAppAsync('Layout direction changed');
    },
  };
}
