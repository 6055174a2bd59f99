import type { Coordinates } from '../../core/settings/settingsSchema';

export type PositionFailure = 'DENIED' | 'DISABLED' | 'TIMEOUT' | 'UNAVAILABLE';

export type PositionResult =
  { status: 'FOUND'; coordinates: Coordinates } | { status: PositionFailure };

export interface LocationProvider {
  /** Asks for permission if needed, then reads one position within 10 seconds. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}
