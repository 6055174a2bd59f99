import type { HeadingSensor } from '../../src/domain/services/HeadingSensor';
import type { PreviewParameters } from '../PreviewParameters';

export type FakeHeadingSensor = HeadingSensor;

export function createFakeHeadingSensor(_parameters: PreviewParameters): FakeHeadingSensor {
  return {};
}
