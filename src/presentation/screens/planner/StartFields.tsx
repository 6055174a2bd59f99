import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getSlotSpan } from '../../../core/planner/intervals';
import { OFFSET_DIRECTIONS, START_TYPES } from '../../../core/planner/taskFormSchema';
import { findTaskSlot, getTaskStartMs } from '../../../core/planner/taskStart';
import { TIME_NAMES } from '../../../core/prayer/prayerNames';
import { getZonedClockTime } from '../../../core/time/zonedTime';
import type { Formatters } from '../../../domain/i18n/createFormatters';
import { formatInterval } from '../../../domain/planner/formatInterval';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { ChipField } from './ChipField';
import type { FieldGroupProps } from './taskForm';

/** Explains the date, interval or time that follows from the chosen start. */
function getStartHint(
  formatters: Formatters,
  { values, input, settings }: FieldGroupProps,
): string | undefined {
  const { t, formatTime, formatDate, formatTimeName } = formatters;
  const startMs = getTaskStartMs(input, settings);
  if (startMs === undefined) return undefined;
  const time = formatTime(startMs);
  if (input.interval !== values.interval) {
    const interval = formatInterval(formatters, findTaskSlot(input, settings));
    return t('planner.form.otherIntervalHint', { time, interval });
  }
  if (input.startTime && input.interval === 'ISHA_FAJR' && input.date > values.plannerDate) {
    const weekday = formatDate(input.date, 'weekday');
    return t('planner.form.nextDayHint', { time, weekday, date: formatDate(input.date, 'long') });
  }
  return (
    input.relativeStart &&
    t('planner.form.relativeHint', { time, name: formatTimeName(values.timeName) })
  );
}

function RelativeStartFields({ control, values, onChange }: FieldGroupProps): ReactElement {
  const { t, formatTimeName } = useFormatters();
  return (
    <>
      <FormTextField
        control={control}
        name="offsetText"
        inputMode="numeric"
        label={t('planner.form.offset')}
        placeholder="0"
      />
      <SegmentedControl
        label={t('planner.form.offsetDirection')}
        options={OFFSET_DIRECTIONS.map((value) => ({
          value,
          label: t(`planner.form.offsetDirections.${value}`),
        }))}
        value={values.offsetDirection}
        onChange={(offsetDirection) => onChange({ offsetDirection })}
      />
      <ChipField
        label={t('planner.form.prayer')}
        options={TIME_NAMES}
        value={values.timeName}
        getChipProps={(timeName) => ({ label: formatTimeName(timeName) })}
        onChange={(timeName) => onChange({ timeName })}
      />
    </>
  );
}

export function StartFields(props: FieldGroupProps): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const { values, settings, onChange } = props;
  const hint = getStartHint(formatters, props);
  return (
    <View className="gap-3">
      <Field label={t('planner.form.start')}>
        <SegmentedControl
          label={t('planner.form.start')}
          options={START_TYPES.map((value) => ({
            value,
            label: t(`planner.form.startTypes.${value}`),
          }))}
          value={values.startType}
          onChange={(startType) => onChange({ startType })}
        />
      </Field>
      {values.startType === 'CLOCK' && (
        <DateTimeField
          isLabelHidden
          mode="time"
          label={t('planner.form.startTime')}
          placeholder={t('planner.form.chooseTime')}
          value={values.startTime ?? undefined}
          initialValue={getZonedClockTime(getSlotSpan(values, settings).startMs, settings.timezone)}
          onChange={(startTime) => onChange({ startTime })}
        />
      )}
      {values.startType === 'RELATIVE' && <RelativeStartFields {...props} />}
      {hint && <Notice message={hint} />}
    </View>
  );
}
