import { ADHKAR_SESSIONS } from '../../src/core/adhkar/dhikrCountSchema';
import { dhikrCountCollection } from '../../src/data/collections/adhkar';
import { listAdhkar } from '../../src/data/content/adhkar/listAdhkar';
import type { SampleContext } from './SampleContext';

const FINISHED_COUNT_PER_LIST = 20;
const DEFAULT_FINISHED_COUNT_TODAY = 2;

/** `adhkarFinished` is the number of finished adhkar in today's morning list. */
export function addAdhkarSamples(context: SampleContext): void {
  const { dates, today, parameters, createId, addRecords } = context;
  const finishedCountsToday = {
    MORNING: Number(parameters.adhkarFinished ?? DEFAULT_FINISHED_COUNT_TODAY),
    EVENING: 0,
  };
  for (const session of ADHKAR_SESSIONS) {
    const adhkar = listAdhkar(session);
    for (const date of dates) {
      const finishedCount = date === today ? finishedCountsToday[session] : FINISHED_COUNT_PER_LIST;
      addRecords(
        dhikrCountCollection,
        adhkar
          .slice(0, finishedCount)
          .map(({ id, repeat }) => ({ id: createId(), dhikrId: id, date, session, count: repeat })),
      );
    }
  }
}
