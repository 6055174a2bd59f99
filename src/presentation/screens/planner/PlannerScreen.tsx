import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getEventSlot } from '../../../core/planner/intervals';
import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { hasLocation, type LocatedSettings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { NoLocationState } from '../../components/NoLocationState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { TimezoneNote } from '../../components/TimezoneNote';
import { WeekSelector } from '../../components/WeekSelector';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { CarryOverNotice } from './CarryOverNotice';
import { DayView } from './DayView';
import { useTaskActions } from './taskActions';
import { TaskActionsProvider } from './TaskActionsProvider';
import { usePlannerDays } from './usePlannerDays';
import { useSelectedDate } from './useSelectedDate';

interface PlannerProps {
  settings: LocatedSettings;
}

/** Reads the tasks, so that a change to one does not re-render the header. */
function LoadedDay({ date, settings }: PlannerProps & { date: IsoDate }): ReactElement {
  const day = usePlannerDays({ start: date, end: date }, settings)?.[0];
  return day ? <DayView day={day} settings={settings} /> : <LoadingState />;
}

function Planner({ settings }: PlannerProps): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const { openNewTask } = useTaskActions();
  const currentSlot = getEventSlot(useCurrentEvent(settings));
  const [date, selectDate] = useSelectedDate(currentSlot.plannerDate);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isCurrentDay = date === currentSlot.plannerDate;

  const actions = (
    <>
      <IconButton
        icon="repeat"
        label={t('planner.recurring.title')}
        onPress={() => navigation.navigate('RecurringTasks')}
      />
      <IconButton
        icon="calendar-days"
        label={t('planner.chooseDate')}
        onPress={() => setIsPickingDate(true)}
      />
      <IconButton
        icon="plus"
        variant="primary"
        label={t('planner.form.addTitle')}
        onPress={() =>
          openNewTask(isCurrentDay ? currentSlot : { plannerDate: date, interval: 'SUNRISE_DHUHR' })
        }
      />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('common.tabs.Planner')} actions={actions} />}
    >
      <View className="-mt-2 px-4 pb-2">
        <WeekSelector selectedDate={date} onSelect={selectDate} />
        <TimezoneNote
          timezone={settings.timezone}
          instantMs={calculatePrayerTimes(date, settings).dhuhr}
        />
        {isCurrentDay && <CarryOverNotice date={date} />}
      </View>
      <LoadedDay date={date} settings={settings} />
      {isPickingDate && (
        <DateTimeDialog
          mode="date"
          title={t('planner.chooseDate')}
          initialValue={date}
          onSelect={selectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}

export function PlannerScreen(): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  if (!hasLocation(settings)) {
    return (
      <Screen header={<TabHeader title={t('common.tabs.Planner')} />}>
        <NoLocationState message={t('planner.noLocation')} />
      </Screen>
    );
  }
  return (
    <TaskActionsProvider settings={settings}>
      <Planner settings={settings} />
    </TaskActionsProvider>
  );
}
