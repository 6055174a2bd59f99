import type {
  AuthenticationResult,
  DeviceAuthenticator,
} from '../../src/domain/services/DeviceAuthenticator';
import type { PreviewParameters } from '../PreviewParameters';

const RESULTS: AuthenticationResult[] = ['SUCCEEDED', 'CANCELLED', 'FAILED', 'NO_PASSCODE'];

export interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  /** A pending promise simulates a prompt that is still open. */
  result: AuthenticationResult | Promise<AuthenticationResult>;
  requestCount: number;
}

/** `authentication` names the result of every request. The default is `SUCCEEDED`. */
export function createFakeDeviceAuthenticator({
  authentication,
}: PreviewParameters): FakeDeviceAuthenticator {
  const authenticator: FakeDeviceAuthenticator = {
    result: RESULTS.find((result) => result === authentication) ?? 'SUCCEEDED',
    requestCount: 0,
    async authenticate() {
      authenticator.requestCount += 1;
      return authenticator.result;
    },
  };
  return authenticator;
}
