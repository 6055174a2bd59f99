import type { ScreenPrivacy } from '../domain/services/ScreenPrivacy';

export function createNativeScreenPrivacy(): ScreenPrivacy {
  return {};
}
