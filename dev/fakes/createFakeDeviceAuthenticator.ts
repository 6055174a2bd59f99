import type { DeviceAuthenticator } from '../../src/domain/services/DeviceAuthenticator';
import type { PreviewParameters } from '../PreviewParameters';

export type FakeDeviceAuthenticator = DeviceAuthenticator;

export function createFakeDeviceAuthenticator(
  _parameters: PreviewParameters,
): FakeDeviceAuthenticator {
  return {};
}
