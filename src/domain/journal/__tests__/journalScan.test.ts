import { createTestServices } from '../../../../test/createTestServices';
import type { JournalFilter } from '../../../core/journal/journalSearch';
import { listDates } from '../../../core/time/isoDate';
import { journalEntryCollection } from '../../../data/collections/journal';
import {
  createScanSource,
  mergeCachedPartitions,
  startJournalScan,
  type ScanResult,
} from '../journalScan';

const DATES = listDates({ start: '2026-01-01', end: '2026-12-31' });

function startScan(filter: JournalFilter) {
  const { repository, storage } = createTestServices({
    seed: ({ addRecords, createId }) =>
      addRecords(
        journalEntryCollection,
        DATES.map((date) => ({
          id: createId(),
          date,
          text: date === '2026-01-02' ? 'Snow' : 'Rain',
          updatedAt: `${date}T20:00:00.000Z`,
        })),
      ),
  });
  const results: ScanResult[] = [];
  const scan = startJournalScan(
    createScanSource(repository, journalEntryCollection),
    filter,
    (result) => results.push(result),
  );
  async function getLastResult() {
    await jest.runAllTimersAsync();
    return results.at(-1)!;
  }
  return { repository, storage, scan, getLastResult };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stops after one page', async () => {
  expect((await startScan({ terms: [] }).getLastResult()).records.length).toBeLessThan(60);
});

it('reaches every record once through loadMore', async () => {
  const { scan, getLastResult } = startScan({ terms: [] });
  while ((await getLastResult()).cursor !== undefined) scan.loadMore();
  expect((await getLastResult()).records.map(({ date }) => date)).toEqual([...DATES].reverse());
});

it('finds an old match without caching a partition', async () => {
  const { repository, getLastResult } = startScan({ terms: ['snow'] });
  expect((await getLastResult()).records).toMatchObject([{ date: '2026-01-02' }]);
  expect(repository.getSnapshot().values).toEqual({});
});

it('starts at endDate', async () => {
  const { records } = await startScan({ terms: [], endDate: '2026-03-15' }).getLastResult();
  expect(records[0]?.date).toBe('2026-03-15');
});

it('reports nothing after cancel', async () => {
  const { scan, getLastResult } = startScan({ terms: [] });
  scan.cancel();
  expect(await getLastResult()).toBeUndefined();
});

it('skips and reports an unreadable partition', async () => {
  const { storage, getLastResult } = startScan({ terms: [] });
  storage.failingReadKey = '2026-12-31';
  const { records, hasFailedRead } = await getLastResult();
  expect([records[0]?.date, hasFailedRead]).toEqual(['2026-12-30', true]);
});

it('merges cached partitions, except those older than the cursor', async () => {
  const result = await startScan({ terms: [] }).getLastResult();
  const dates = mergeCachedPartitions(result, {
    '2026-12-31': [],
    '2027-01-05': [{ id: 'new', date: '2027-01-05', text: 'Sun' }],
    '2026-01-05': [{ id: 'old', date: '2026-01-05', text: 'Sun' }],
  }).map(({ date }) => date);
  expect(dates.slice(0, 2)).toEqual(['2027-01-05', '2026-12-30']);
  expect(dates).not.toContain('2026-01-05');
});
