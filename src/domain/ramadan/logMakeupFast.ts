import type { MakeupInput } from '../../core/ramadan/makeupFormSchemas';
import { calculateLogBalance } from '../../core/ramadan/makeupRules';
import { fastLogCollection } from '../../data/collections/ramadan';
import type { Services } from '../services/Services';
import { setFastStatus } from './setFastStatus';
import { updateRamadanState } from './updateRamadanState';

/** With `owedDayCount`, first sets the earlier days so that the makeup count equals it. */
export async function logMakeupFast(
  services: Services,
  { date, owedDayCount }: MakeupInput,
): Promise<void> {
  if (owedDayCount !== undefined) {
    const balance = calculateLogBalance(await services.repository.load(fastLogCollection));
    await updateRamadanState(services, { earlierOwedDayCount: owedDayCount - balance });
  }
  await setFastStatus(services, date, 'MAKEUP_DONE');
}
