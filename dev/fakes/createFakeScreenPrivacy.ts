import type { ScreenPrivacy } from '../../src/domain/services/ScreenPrivacy';
import type { PreviewParameters } from '../PreviewParameters';

export type FakeScreenPrivacy = ScreenPrivacy;

export function createFakeScreenPrivacy(_parameters: PreviewParameters): FakeScreenPrivacy {
  return {};
}
