import type { TFunction } from 'i18next';

import {
  getSelectedCounter,
  listCounters,
  type TasbihCounter,
} from '../../../core/tasbih/tasbihCounters';
import {
  tasbihPreferencesDocument,
  tasbihSessionCollection,
} from '../../../data/collections/tasbih';
import { useDocument } from '../../hooks/useDocument';
import { useRecords } from '../../hooks/useRecords';

export function useTasbihCounters(): { counters: TasbihCounter[]; selectedCounter: TasbihCounter } {
  // An undated collection is loaded before the first screen renders.
  const sessions = useRecords(tasbihSessionCollection) ?? [];
  const { selectedKey } = useDocument(tasbihPreferencesDocument);
  return {
    counters: listCounters(sessions),
    selectedCounter: getSelectedCounter(sessions, selectedKey),
  };
}

export function getCounterName(t: TFunction, { presetId, label }: TasbihCounter): string {
  return presetId ? t(`tasbih.presets.${presetId}`) : label;
}
