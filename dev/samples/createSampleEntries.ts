import { addDays, listDates } from '../../src/core/time/isoDate';
import { getZonedDate } from '../../src/core/time/zonedTime';
import { deviceStateDocument, settingsDocument } from '../../src/data/collections/settings';
import type { PreviewParameters } from '../PreviewParameters';
import { createSampleWriter } from './createSampleWriter';
import { SAMPLE_LOCATIONS } from './sampleLocations';
import { addAdhkarSamples } from './adhkar';
import { addHabitsSamples } from './habits';
import { addJournalSamples } from './journal';
import { addPlannerSamples } from './planner';
import { addQuranSamples } from './quran';
import { addRamadanSamples } from './ramadan';
import { addRemindersSamples } from './reminders';
import { addTasbihSamples } from './tasbih';
import { addTodaySamples } from './today';
import { addZakatSamples } from './zakat';

const SAMPLE_DAY_COUNTS = { empty: 0, week: 7, decade: 3653 };
const FEATURE_SAMPLES = [
  addAdhkarSamples,
  addHabitsSamples,
  addJournalSamples,
  addPlannerSamples,
  addQuranSamples,
  addRamadanSamples,
  addRemindersSamples,
  addTasbihSamples,
  addTodaySamples,
  addZakatSamples,
];

type SampleName = keyof typeof SAMPLE_DAY_COUNTS;

export function isSampleName(name: string): name is SampleName {
  return name in SAMPLE_DAY_COUNTS;
}

/**
 * Returns the storage entries of a user who has completed onboarding. `city` names a sample location
 * or is `none`, and `settings` is a JSON object of further settings.
 */
export function createSampleEntries(
  sampleName: SampleName,
  parameters: PreviewParameters,
): Map<string, string> {
  const { city = 'london', settings = '{}', timezone = 'Europe/London', now } = parameters;
  const location = Object.entries(SAMPLE_LOCATIONS).find(([name]) => name === city)?.[1];
  const writer = createSampleWriter();
  writer.setDocument(settingsDocument, { ...location, ...JSON.parse(settings) });
  writer.setDocument(deviceStateDocument, {
    hasCompletedOnboarding: true,
    acknowledgedTimezone: timezone,
    recentLocations: location ? [...new Set([location, SAMPLE_LOCATIONS.makkah])] : [],
  });

  if (sampleName !== 'empty') {
    const today = getZonedDate(now ? Date.parse(now) : Date.now(), location?.timezone ?? timezone);
    const dates = listDates({
      start: addDays(today, 1 - SAMPLE_DAY_COUNTS[sampleName]),
      end: today,
    });
    FEATURE_SAMPLES.forEach((addSamples) => addSamples({ ...writer, today, dates, parameters }));
  }
  return writer.getEntries();
}
