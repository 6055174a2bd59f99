import { useNavigation } from '@react-navigation/native';

import { findEstimationChange } from '../../../core/prayer/highLatitude';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { deviceStateDocument } from '../../../data/collections/settings';
import { acknowledgeDeviceTimezone } from '../../../domain/location/setLocation';
import type { NoticeItem } from '../../components/Notice';
import { useToday } from '../../hooks/useClockValue';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';
import { useSettings } from '../../hooks/useSettings';

/** Offers to update the location after the device's zone has changed to one other than its own. */
export function useTimezoneNotices(): NoticeItem[] {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const settings = useSettings();
  const { timezone } = useLocalePreferences();
  const { acknowledgedTimezone } = useDocument(deviceStateDocument);
  const acknowledgeTimezone = useDomainAction(acknowledgeDeviceTimezone);
  if (!hasLocation(settings) || [acknowledgedTimezone, settings.timezone].includes(timezone)) {
    return [];
  }
  return [
    {
      id: 'timezone',
      icon: 'plane',
      message: t('today.notices.timezoneChanged', { placeName: settings.placeName }),
      action: {
        label: t('today.notices.updateLocation'),
        onPress: () => navigation.navigate('Location'),
      },
      onDismiss: acknowledgeTimezone,
    },
  ];
}

/** Explains the jump of Fajr and Isha on the day that their estimation starts or ends. */
export function useEstimationNotices(onOpenRules: () => void): NoticeItem[] {
  const { t } = useFormatters();
  const settings = useSettings();
  const today = useToday();
  const change = hasLocation(settings) && findEstimationChange(today, settings);
  if (!change) return [];
  return [
    {
      id: 'estimation',
      icon: 'moon',
      message: t(`today.notices.${change}`),
      action: { label: t('today.notices.openHighLatitude'), onPress: onOpenRules },
    },
  ];
}
