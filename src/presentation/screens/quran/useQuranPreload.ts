import { useEffect } from 'react';

import { loadSurah } from '../../../data/content/loadSurah';
import { resolveSearchQuery } from '../../../domain/quran/resolveSearchQuery';
import { useSettings } from '../../hooks/useSettings';

const PRELOAD_TASKS = {
  text: [(translationId: string) => loadSurah(1, translationId)],
  // One query per script, because a search evaluates only the index of its query's script.
  search: ['name', 'اسم'].map(
    (query) => (translationId: string) => resolveSearchQuery(query, translationId),
  ),
};

/**
 * Evaluates the Arabic and the chosen translation, or their search indices, in idle periods after
 * the caller has painted. That keeps their cost out of the first tap or keystroke that needs them.
 */
export function useQuranPreload(content: keyof typeof PRELOAD_TASKS): void {
  const { translationId } = useSettings();
  useEffect(() => {
    const idleCallbackIds = PRELOAD_TASKS[content].map((runTask) =>
      requestIdleCallback(() => runTask(translationId)),
    );
    return () => idleCallbackIds.forEach((id) => cancelIdleCallback(id));
  }, [content, translationId]);
}
