import { createTestServices } from '../../../../test/createTestServices';
import { createHabit, createHabitEntries } from '../../../../test/habitFactories';
import {
  habitCollection,
  habitEntryCollection,
  weeklyReflectionCollection,
} from '../../../data/collections/habits';
import { loadRecords, saveRecord } from '../../../data/storage/records';
import { deleteHabit } from '../deleteHabit';
import { saveWeeklyReflection } from '../saveWeeklyReflection';
import { updateHabitEntry } from '../updateHabitEntry';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const DATE = '2027-01-12';
const water = createHabit();
const walk = createHabit({ name: 'Walk' });
const walkEntries = createHabitEntries(walk, ['2027-01-11']);

function createServices() {
  return createTestServices({
    seed({ addRecords }) {
      addRecords(habitCollection, [water, walk]);
      addRecords(habitEntryCollection, [
        ...createHabitEntries(water, ['2019-03-02', '2026-12-31', '2027-01-11']),
        ...walkEntries,
      ]);
    },
  });
}

describe('deleteHabit', () => {
  it('removes the habit and its entries from every stored partition', async () => {
    const services = createServices();
    await deleteHabit(services, water);
    await services.repository.flush();
    const { entries } = services.storage;
    expect([...entries.keys()].filter((key) => entries.get(key)?.includes(water.id))).toEqual([]);
  });

  it("keeps another habit's entries", async () => {
    const services = createServices();
    await deleteHabit(services, water);
    expect(await loadRecords(services.repository, habitEntryCollection, JANUARY)).toEqual(
      walkEntries,
    );
  });

  it('removes nothing if a partition cannot be read', async () => {
    const services = createServices();
    services.storage.failingReadKey = 'habitEntries/2026-12';
    await expect(deleteHabit(services, water)).rejects.toThrow('could not read');
    expect(await services.repository.load(habitEntryCollection, '2019-03')).toHaveLength(1);
    expect(await services.repository.load(habitCollection)).toHaveLength(2);
  });
});

describe('updateHabitEntry', () => {
  const range = { start: DATE, end: DATE };

  it('applies concurrent increments to one entry', async () => {
    const services = createServices();
    await Promise.all([1, 2, 3].map(() => updateHabitEntry(services, water, DATE, (n) => n + 1)));
    expect(await loadRecords(services.repository, habitEntryCollection, range)).toMatchObject([
      { value: 3 },
    ]);
  });

  it('removes the entry at 0', async () => {
    const services = createServices();
    await updateHabitEntry(services, water, DATE, () => 4);
    await updateHabitEntry(services, water, DATE, () => 0);
    expect(await loadRecords(services.repository, habitEntryCollection, range)).toEqual([]);
  });

  it('keeps startDate when an earlier date is set to 0', async () => {
    const services = createServices();
    await updateHabitEntry(services, water, '2027-01-02', () => 0);
    expect((await services.repository.load(habitCollection))[0]?.startDate).toBe('2027-01-04');
  });

  it('restores startDate when the only earlier entry is removed', async () => {
    const services = createServices();
    await updateHabitEntry(services, walk, '2026-12-02', () => 1);
    await updateHabitEntry(services, { ...walk, startDate: '2026-12-02' }, '2026-12-02', () => 0);
    expect((await services.repository.load(habitCollection))[1]?.startDate).toBe('2027-01-04');
  });

  it('moves startDate back to an earlier entry', async () => {
    const services = createServices();
    await updateHabitEntry(services, water, '2027-01-02', () => 1);
    expect((await services.repository.load(habitCollection))[0]?.startDate).toBe('2027-01-02');
  });
});

describe('saveWeeklyReflection', () => {
  it('merges the records that different locales wrote for one week', async () => {
    const services = createServices();
    for (const weekStart of ['2027-01-09', '2027-01-11', '2027-01-18']) {
      const reflection = { id: services.idGenerator.createId(), weekStart, text: weekStart };
      await saveRecord(services.repository, weeklyReflectionCollection, reflection);
    }
    await saveWeeklyReflection(services, '2027-01-10', 'Merged');
    expect(
      await loadRecords(services.repository, weeklyReflectionCollection, JANUARY),
    ).toMatchObject([{ text: 'Merged' }, { text: '2027-01-18' }]);
  });
});
