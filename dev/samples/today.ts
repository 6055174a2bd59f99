import { PRAYERS } from '../../src/core/prayer/prayerNames';
import { intentionCollection, prayerLogCollection } from '../../src/data/collections/today';
import type { SampleContext } from './SampleContext';

const INTENTIONS = [
  'Listen fully before I answer.',
  'Do my work carefully, even where nobody checks.',
  'Call my parents, without looking at the clock.',
  'Be patient on the way home.',
];

export function addTodaySamples({ dates, today, createId, addRecords }: SampleContext): void {
  [...dates].reverse().forEach((date, index) => {
    const prayers = date === today ? PRAYERS.slice(0, 1) : PRAYERS;
    const loggedAt = `${date}T07:00:00.000Z`;
    addRecords(
      prayerLogCollection,
      prayers.map((prayer) => ({ id: createId(), date, prayer, prayed: true, loggedAt })),
    );
    const text = INTENTIONS[index % INTENTIONS.length] ?? '';
    addRecords(intentionCollection, [{ id: createId(), date, text }]);
  });
}
