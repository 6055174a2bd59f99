import { getCounterKey, listCounters, type TasbihCounter } from '../../core/tasbih/tasbihCounters';
import { tasbihSessionSchema } from '../../core/tasbih/tasbihSchema';
import { tasbihSessionCollection } from '../../data/collections/tasbih';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import type { Services } from '../services/Services';
import { getTimestamp } from '../time/getTimestamp';

type CounterChanges = Partial<Pick<TasbihCounter, 'label' | 'count' | 'target'>>;

/**
 * Applies `getChanges` to the counter's newest value and starts the write before it returns.
 * Does nothing if the counter with `key` has been deleted.
 */
export function updateCounter(
  { repository, idGenerator, clock }: Services,
  key: string,
  getChanges: (counter: TasbihCounter) => CounterChanges,
): Promise<void> {
  return repository.update(tasbihSessionCollection, SINGLE_PARTITION, (sessions) => {
    const counter = listCounters(sessions).find((other) => other.key === key);
    if (!counter) return sessions;
    const storedSession = sessions.find((other) => getCounterKey(other) === key);
    const session = tasbihSessionSchema.parse({
      ...counter,
      ...getChanges(counter),
      id: storedSession?.id ?? idGenerator.createId(),
      updatedAt: getTimestamp(clock),
    });
    return storedSession
      ? sessions.map((other) => (other === storedSession ? session : other))
      : [...sessions, session];
  });
}
