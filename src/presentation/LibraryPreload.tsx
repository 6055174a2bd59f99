import { useState, type ReactElement } from 'react';

import { EnterTransition } from './components/EnterTransition';
import { useIdleTasks } from './hooks/useIdleTasks';

/** Metro evaluates a module on first use, so each loader reads the export that the screens use. */
const LIBRARY_LOADERS = [
  (): unknown => require('react-hook-form').useForm,
  (): unknown => require('@hookform/resolvers/zod').zodResolver,
  (): unknown => require('@shopify/flash-list').FlashList,
];

/**
 * Evaluates the libraries that sheets, forms and lists share, in idle periods after Today has
 * painted. That keeps their cost out of both start-up and the first tap that needs them.
 */
export function LibraryPreload(): ReactElement | null {
  const [isIdle, setIsIdle] = useState(false);
  useIdleTasks([...LIBRARY_LOADERS, () => setIsIdle(true)]);
  // Reanimated initialises itself when the first animated view mounts.
  return isIdle ? <EnterTransition>{null}</EnterTransition> : null;
}
