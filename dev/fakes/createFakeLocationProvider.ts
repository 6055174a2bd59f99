import type { LocationProvider, PositionFailure } from '../../src/domain/services/LocationProvider';
import type { PreviewParameters } from '../PreviewParameters';

const FAILURES: PositionFailure[] = ['DENIED', 'DISABLED', 'TIMEOUT', 'UNAVAILABLE'];

/** `position` is `<latitude>,<longitude>` or the name of a failure. The default is `DENIED`. */
export function createFakeLocationProvider({
  position = 'DENIED',
}: PreviewParameters): LocationProvider {
  return {
    async requestPosition() {
      const failure = FAILURES.find((name) => name === position);
      if (failure) return { status: failure };
      const [latitude = 0, longitude = 0] = position.split(',').map(Number);
      return { status: 'FOUND', coordinates: { latitude, longitude } };
    },
  };
}
