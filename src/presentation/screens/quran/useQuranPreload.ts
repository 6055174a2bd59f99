import { FlatList } from 'react-native';

import { splitHighlights } from '../../../core/quran/splitHighlights';
import { loadSurah } from '../../../data/content/loadSurah';
import { resolveSearchQuery } from '../../../domain/quran/resolveSearchQuery';
import { useIdleTasks } from '../../hooks/useIdleTasks';
import { useSettings } from '../../hooks/useSettings';

const PRELOAD_TASKS = {
  text: [(translationId: string) => loadSurah(1, translationId)],
  search: [
    // One query per script, because a search evaluates only the index of its query's script.
    (translationId: string) => resolveSearchQuery('name', translationId),
    (translationId: string) => resolveSearchQuery('اسم', translationId),
    // What the first result list renders with.
    () => [FlatList, splitHighlights('In the name of Allah', 'name')],
  ],
};

/**
 * Evaluates the Arabic and the chosen translation, or their search indices, in idle periods after
 * the caller has painted. That keeps their cost out of the first tap or keystroke that needs them.
 */
export function useQuranPreload(content: keyof typeof PRELOAD_TASKS): void {
  const { translationId } = useSettings();
  useIdleTasks(PRELOAD_TASKS[content].map((runTask) => () => runTask(translationId)));
}
