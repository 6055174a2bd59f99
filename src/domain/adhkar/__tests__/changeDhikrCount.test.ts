import { createTestServices } from '../../../../test/createTestServices';
import { dhikrCountCollection } from '../../../data/collections/adhkar';
import { changeDhikrCount } from '../changeDhikrCount';

const LIST_KEY = { date: '2027-01-11', session: 'MORNING' } as const;
const DHIKR = { id: 'ikhlas', repeat: 3 } as const;

async function applyDeltas(deltas: (1 | -1)[]) {
  const services = createTestServices();
  await Promise.all(deltas.map((delta) => changeDhikrCount(services, LIST_KEY, DHIKR, delta)));
  const records = await services.repository.load(dhikrCountCollection, '2027-01');
  return { records, pulses: services.hapticFeedback.pulses };
}

test('concurrent taps add up in one record, without a pulse', async () => {
  expect(await applyDeltas([1, 1])).toMatchObject({ records: [{ count: 2 }], pulses: [] });
});

test('the count stops at repeat, with one light pulse', async () => {
  expect(await applyDeltas([1, 1, 1, 1, 1])).toMatchObject({
    records: [{ count: 3 }],
    pulses: ['light'],
  });
});

test('a count that is taken back to 0 leaves no record', async () => {
  expect((await applyDeltas([1, -1, -1])).records).toEqual([]);
});

test('each date and list has its own count', async () => {
  const services = createTestServices();
  await changeDhikrCount(services, LIST_KEY, DHIKR, 1);
  await changeDhikrCount(services, { ...LIST_KEY, session: 'EVENING' }, DHIKR, 1);
  await changeDhikrCount(services, { ...LIST_KEY, date: '2027-01-12' }, DHIKR, 1);
  const records = await services.repository.load(dhikrCountCollection, '2027-01');
  expect(records.map(({ count }) => count)).toEqual([1, 1, 1]);
});
