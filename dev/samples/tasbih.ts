import { tasbihSessionCollection } from '../../src/data/collections/tasbih';
import type { SampleContext } from './SampleContext';

export function addTasbihSamples({ today, createId, addRecords }: SampleContext): void {
  const sessions = [
    { presetId: 'subhanAllah', label: '', count: 21, target: 33 },
    { presetId: 'afterPrayer', label: '', count: 45, target: 100 },
    { presetId: 'istighfar', label: '', count: 112, target: 99 },
    { presetId: null, label: 'Rabbi zidni ‘ilma', count: 640, target: 1000 },
  ] as const;
  addRecords(
    tasbihSessionCollection,
    sessions.map((session) => ({
      ...session,
      id: createId(),
      updatedAt: `${today}T07:00:00.000Z`,
    })),
  );
}
