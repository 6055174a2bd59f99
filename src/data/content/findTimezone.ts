import type { Coordinates } from '../../core/settings/settingsSchema';

/**
 * Returns the IANA time zone at a position. The boundaries are simplified, so the result can be
 * wrong near a border. Throws if `latitude` or `longitude` is out of range.
 */
export function findTimezone({ latitude, longitude }: Coordinates): string {
  const lookUpTimezone: typeof import('@photostructure/tz-lookup') = require('@photostructure/tz-lookup');
  return lookUpTimezone(latitude, longitude);
}
