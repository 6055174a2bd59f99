import { dhikrCountCollection } from '../../../data/collections/adhkar';
import { listAdhkar } from '../../../data/content/adhkar/listAdhkar';
import { loadRecords } from '../../../data/storage/records';
import { useToday } from '../../hooks/useClockValue';
import { useIdleTasks } from '../../hooks/useIdleTasks';
import { useServices } from '../../hooks/useServices';
import { useQuranPreload } from '../quran/useQuranPreload';

/** Loads the texts and today's counts while idle, so that the list opens without a loading state. */
export function useAdhkarPreload(): void {
  // Both lists begin with Quranic passages.
  useQuranPreload('text');
  const { repository } = useServices();
  const today = useToday();
  useIdleTasks([
    // Either session evaluates the texts of both.
    () => listAdhkar('MORNING'),
    // The repository reports a failed read as an issue.
    () =>
      Promise.allSettled([
        loadRecords(repository, dhikrCountCollection, { start: today, end: today }),
      ]),
  ]);
}
