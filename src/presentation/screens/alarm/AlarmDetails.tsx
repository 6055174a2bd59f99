import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { common as arabicCommon } from '../../../core/i18n/ar/common';
import { reminders as arabicReminders } from '../../../core/i18n/ar/reminders';
import { TIME_NAME_BY_PRAYER } from '../../../core/prayer/prayerNames';
import type { ReminderNotification } from '../../../core/reminders/reminderNotificationSchema';
import { FRIDAY, getWeekday } from '../../../core/time/isoDate';
import type { ActiveAlarm } from '../../../domain/reminders/createReminderStore';
import type { Formatters } from '../../../domain/i18n/createFormatters';
import { ArabicText } from '../../components/ArabicText';
import { Icon, type IconSource } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TIME_ICONS } from '../../components/timeIcons';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';

/** In a shorter window, the emblem would push the sound's name out of view. */
const MIN_HEIGHT_FOR_EMBLEM = 760;

interface AlarmHeading {
  icon: IconSource;
  title: string;
  arabicTitle?: string;
}

function getHeading(
  { origin, reminderType, prayer, date }: ReminderNotification,
  { t, formatTimeName }: Formatters,
): AlarmHeading {
  if (origin === 'TEST') return { icon: 'bell', title: t('reminders.alarm.test') };
  if (reminderType === 'SUHOOR') {
    const arabicTitle = arabicReminders.suhoor;
    return { icon: TIME_ICONS.isha, title: t('reminders.suhoor'), arabicTitle };
  }
  const timeName = TIME_NAME_BY_PRAYER[prayer];
  const isJumuah = prayer === 'DHUHR' && getWeekday(date) === FRIDAY;
  return {
    icon: TIME_ICONS[timeName],
    title: formatTimeName(timeName, date),
    arabicTitle: arabicCommon.timeNames[isJumuah ? 'jumuah' : timeName],
  };
}

function Emblem({ icon }: { icon: IconSource }): ReactElement {
  return (
    <View className="mb-6 h-44 w-44 items-center justify-center">
      <View className="absolute h-44 w-44 rounded-full bg-accent opacity-5" />
      <View className="absolute h-32 w-32 rounded-full bg-accent opacity-10" />
      <Icon source={icon} size={60} color="accent" />
    </View>
  );
}

/** The prayer's name and time, the location and the sound in use. */
export function AlarmDetails({ alarm }: { alarm: ActiveAlarm }): ReactElement {
  const formatters = useFormatters();
  const { t, language, formatTime, formatTimeParts } = formatters;
  const { placeName } = useSettings();
  const { height, fontScale } = useWindowDimensions();
  const { notification, sound } = alarm;
  const { icon, title, arabicTitle } = getHeading(notification, formatters);
  const isSuhoor = notification.reminderType === 'SUHOOR';
  const { digits, period } = formatTimeParts(
    isSuhoor ? notification.triggerTimestampMs : notification.prayerTimestampMs,
  );
  const soundName =
    sound.kind === 'RECORDING'
      ? sound.recording.name
      : t(sound.kind === 'CHIME' ? 'reminders.sound.chime' : 'reminders.alarm.silent');
  return (
    <View className="items-center gap-1">
      {height / fontScale >= MIN_HEIGHT_FOR_EMBLEM && <Emblem icon={icon} />}
      {arabicTitle && language !== 'ar' && (
        <View aria-hidden className="-mb-4">
          <ArabicText color="accent" fontSize={32} isCentered>
            {arabicTitle}
          </ArabicText>
        </View>
      )}
      <Text role="heading" variant="display" align="center" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <View className="flex-row items-baseline gap-2">
        <Text variant="numeral" weight="regular" maxFontSizeMultiplier={1.2}>
          {digits}
        </Text>
        {period && (
          <Text variant="headline" weight="regular" maxFontSizeMultiplier={1.2}>
            {period}
          </Text>
        )}
      </View>
      {isSuhoor && (
        <Text variant="screenTitle" color="accent" align="center">
          {t('reminders.suhoorEnds', { time: formatTime(notification.prayerTimestampMs) })}
        </Text>
      )}
      {placeName !== '' && (
        <Text color="textSecondary" align="center">
          {placeName}
        </Text>
      )}
      <View className="max-w-full flex-row items-center gap-2">
        <Icon
          source={sound.kind === 'SILENT' ? 'volume-xmark' : 'volume-high'}
          size={13}
          color="textSecondary"
        />
        <Text color="textSecondary" numberOfLines={1} className="shrink">
          {soundName}
        </Text>
      </View>
    </View>
  );
}
