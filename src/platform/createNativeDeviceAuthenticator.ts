import type { DeviceAuthenticator } from '../domain/services/DeviceAuthenticator';

export function createNativeDeviceAuthenticator(): DeviceAuthenticator {
  return {};
}
