import type { ScreenPrivacy } from '../../src/domain/services/ScreenPrivacy';
import type { PreviewParameters } from '../PreviewParameters';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isEnabled: boolean;
}

export function createFakeScreenPrivacy(_parameters: PreviewParameters): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isEnabled: false,
    setEnabled(isEnabled) {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
  return screenPrivacy;
}
