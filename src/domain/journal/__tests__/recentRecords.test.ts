import { createTestServices } from '../../../../test/createTestServices';
import { journalEntryCollection } from '../../../data/collections/journal';
import { findRecentResult, loadRecentEntries } from '../recentRecords';

const TODAY = '2027-01-11';
const CACHED_PARTITIONS = {
  '2027-01-04': [{ id: 'a', date: '2027-01-04', text: 'Snow and rain' }],
  '2027-01-05': [{ id: 'b', date: '2027-01-05', text: 'Rain' }],
  '2027-01-10': [{ id: 'c', date: '2027-01-10', text: 'Sun' }],
  '2027-01-11': [{ id: 'd', date: '2027-01-11', text: 'More rain' }],
};

function findRecentIds(term: string) {
  const filter = { terms: [term] };
  const result = findRecentResult(journalEntryCollection, filter, CACHED_PARTITIONS, TODAY);
  return result?.records.map(({ id }) => id);
}

it('returns the matches of the last seven days, newest first', () => {
  expect(findRecentIds('rain')).toEqual(['d', 'b']);
});

it('returns undefined if only an older record matches', () => {
  expect(findRecentIds('snow')).toBeUndefined();
});

it('caches seven partitions without listing the keys', async () => {
  const { repository, storage } = createTestServices();
  await repository.read(journalEntryCollection, TODAY);
  const getAllKeys = jest.spyOn(storage, 'getAllKeys');
  await loadRecentEntries(repository, TODAY);
  expect(Object.keys(repository.getSnapshot().values)).toHaveLength(7);
  expect(getAllKeys).not.toHaveBeenCalled();
});
