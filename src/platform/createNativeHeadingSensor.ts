import type { HeadingSensor } from '../domain/services/HeadingSensor';

export function createNativeHeadingSensor(): HeadingSensor {
  return {};
}
