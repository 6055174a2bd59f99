import {
  DEFAULT_TARGET,
  PRESET_IDS,
  type PhraseId,
  type PresetId,
  type TasbihSession,
} from './tasbihSchema';

export const DEFAULT_PRESET_ID: PresetId = 'subhanAllah';

/** Sahih Muslim 596. */
export const AFTER_PRAYER_STEPS = [
  { phraseId: 'subhanAllah', start: 0, target: 33 },
  { phraseId: 'alhamdulillah', start: 33, target: 33 },
  { phraseId: 'allahuAkbar', start: 66, target: 34 },
] as const;
const AFTER_PRAYER_TARGET = 100;

/** A stored session, or a preset that has not been used yet. */
export interface TasbihCounter extends Omit<TasbihSession, 'id' | 'updatedAt'> {
  /** The `presetId` of a preset, and otherwise the session's `id`. */
  key: string;
}

/** What is being counted now: a whole counter, or one part of the after-prayer sequence. */
export interface TasbihStep {
  phraseId: PhraseId | null;
  count: number;
  target: number;
}

export function getCounterKey({ presetId, id }: TasbihSession): string {
  return presetId ?? id;
}

function convertToCounter(session: TasbihSession): TasbihCounter {
  const { presetId, label, count, target } = session;
  return { key: getCounterKey(session), presetId, label, count, target };
}

function getPresetCounter(sessions: readonly TasbihSession[], presetId: PresetId): TasbihCounter {
  const session = sessions.find((other) => other.presetId === presetId);
  if (session) return convertToCounter(session);
  const target = presetId === 'afterPrayer' ? AFTER_PRAYER_TARGET : DEFAULT_TARGET;
  return { key: presetId, presetId, label: '', count: 0, target };
}

/** Returns the presets, and then the user's own phrases. */
export function listCounters(sessions: readonly TasbihSession[]): TasbihCounter[] {
  return [
    ...PRESET_IDS.map((presetId) => getPresetCounter(sessions, presetId)),
    ...sessions.filter(({ presetId }) => presetId === null).map(convertToCounter),
  ];
}

/** Returns the default preset if `selectedKey` is that of a deleted phrase. */
export function getSelectedCounter(
  sessions: readonly TasbihSession[],
  selectedKey: string,
): TasbihCounter {
  return (
    listCounters(sessions).find(({ key }) => key === selectedKey) ??
    getPresetCounter(sessions, DEFAULT_PRESET_ID)
  );
}

export function getCurrentStep({ presetId, count, target }: TasbihCounter): TasbihStep {
  if (presetId !== 'afterPrayer') return { phraseId: presetId, count, target };
  const step =
    AFTER_PRAYER_STEPS.find((other) => count < other.start + other.target) ?? AFTER_PRAYER_STEPS[2];
  return { phraseId: step.phraseId, count: count - step.start, target: step.target };
}

/** Returns true if the next tap reaches the target of the current step. */
export function isLastTapOfStep(counter: TasbihCounter): boolean {
  const { count, target } = getCurrentStep(counter);
  return count + 1 === target;
}
