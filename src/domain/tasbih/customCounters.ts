import type { TasbihCounter } from '../../core/tasbih/tasbihCounters';
import { DEFAULT_TARGET } from '../../core/tasbih/tasbihSchema';
import { tasbihSessionCollection } from '../../data/collections/tasbih';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { getTimestamp } from '../time/getTimestamp';
import { updateTasbihPreferences } from './updateTasbihPreferences';

export function saveCustomCounter(
  { repository, clock }: Services,
  { key, ...counter }: TasbihCounter,
): Promise<void> {
  const session = { ...counter, id: key, updatedAt: getTimestamp(clock) };
  return saveRecord(repository, tasbihSessionCollection, session);
}

/** Adds a counter for the user's own phrase, and selects it. */
export async function addCustomCounter(services: Services, label: string): Promise<void> {
  const key = services.idGenerator.createId();
  const counter = { key, presetId: null, label, count: 0, target: DEFAULT_TARGET };
  await saveCustomCounter(services, counter);
  await updateTasbihPreferences(services, { selectedKey: key });
}

export function deleteCustomCounter({ repository }: Services, key: string): Promise<void> {
  return repository.update(tasbihSessionCollection, SINGLE_PARTITION, (sessions) =>
    sessions.filter(({ id }) => id !== key),
  );
}
