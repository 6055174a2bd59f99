import { findEndedRamadanYear, findSuggestionYear } from '../../core/ramadan/modePrompts';
import { settingsDocument } from '../../data/collections/settings';
import type { Services } from '../services/Services';
import { updateSettings } from '../settings/updateSettings';
import { getToday } from '../time/displayTime';
import { loadRamadanRecords } from './loadRamadanRecords';
import { updateRamadanState } from './updateRamadanState';

/** Also dismisses the prompt that would at once propose to reverse this choice. */
export async function setRamadanMode(services: Services, ramadanMode: boolean): Promise<void> {
  const today = getToday(services, await services.repository.load(settingsDocument));
  const records = await loadRamadanRecords(services);
  await updateRamadanState(
    services,
    ramadanMode
      ? { dismissedTurnOffYear: findEndedRamadanYear(today, records) ?? null }
      : { dismissedSuggestionYear: findSuggestionYear(today, today, records) ?? null },
  );
  await updateSettings(services, { ramadanMode });
}
