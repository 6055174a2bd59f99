import { isSameLocation } from '../../core/settings/isSameLocation';
import type { Location } from '../../core/settings/settingsSchema';
import { deviceStateDocument } from '../../data/collections/settings';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { updateSettings } from '../settings/updateSettings';

const MAX_RECENT_LOCATION_COUNT = 5;

/** Ends Today's offer to update the location, until the device's zone changes again. */
export function acknowledgeDeviceTimezone({ repository, deviceLocale }: Services): Promise<void> {
  return updateDocument(repository, deviceStateDocument, {
    acknowledgedTimezone: deviceLocale.getPreferences().timezone,
  });
}

/** Leaves the calculation method and the Asr method as the user chose them. */
export async function setLocation(services: Services, location: Location): Promise<void> {
  await updateSettings(services, location);
  await acknowledgeDeviceTimezone(services);
  await updateDocument(services.repository, deviceStateDocument, ({ recentLocations }) => {
    const otherLocations = recentLocations.filter((recent) => !isSameLocation(recent, location));
    return { recentLocations: [location, ...otherLocations].slice(0, MAX_RECENT_LOCATION_COUNT) };
  });
}
