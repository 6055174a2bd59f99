import { DHIKR_IDS, type AdhkarSession, type DhikrId } from '../../../core/adhkar/dhikrCountSchema';
import { CLOSING_ADHKAR } from './closingAdhkar';
import type { Dhikr, DhikrDefinition } from './Dhikr';
import { QURANIC_ADHKAR } from './quranicAdhkar';
import { SESSION_ADHKAR } from './sessionAdhkar';
import { SUPPLICATIONS } from './supplications';

const DEFINITIONS: Record<DhikrId, DhikrDefinition> = {
  ...QURANIC_ADHKAR,
  ...SESSION_ADHKAR,
  ...SUPPLICATIONS,
  ...CLOSING_ADHKAR,
};

/** The adhkar that belong to one list only. */
const EXCLUSIVE_SESSIONS: Partial<Record<DhikrId, AdhkarSession>> = {
  endOfBaqarah: 'EVENING',
  tahlilHundred: 'MORNING',
  numberOfCreation: 'MORNING',
  beneficialKnowledge: 'MORNING',
  repentance: 'MORNING',
  perfectWords: 'EVENING',
};

export function listAdhkar(session: AdhkarSession): Dhikr[] {
  return DHIKR_IDS.filter((id) => (EXCLUSIVE_SESSIONS[id] ?? session) === session).map((id) => {
    const definition = DEFINITIONS[id];
    if (!('wordings' in definition)) return { id, ...definition };
    const { wordings, ...metadata } = definition;
    return { id, ...metadata, wording: wordings[session] };
  });
}
