import { isLastTapOfStep } from '../../core/tasbih/tasbihCounters';
import { tasbihPreferencesDocument } from '../../data/collections/tasbih';
import type { Services } from '../services/Services';
import { updateCounter } from './updateCounter';

export async function countTasbihTap(services: Services, key: string): Promise<void> {
  const { repository, hapticFeedback } = services;
  let hasReachedTarget = false;
  await updateCounter(services, key, (counter) => {
    hasReachedTarget = isLastTapOfStep(counter);
    return { count: counter.count + 1 };
  });
  if (hasReachedTarget) {
    hapticFeedback.pulse('success');
  } else if ((await repository.load(tasbihPreferencesDocument)).pulsesOnEveryTap) {
    hapticFeedback.pulse('light');
  }
}
