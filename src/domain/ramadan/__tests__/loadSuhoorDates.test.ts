import { createTestServices } from '../../../../test/createTestServices';
import { createRamadanSeed, type RecordOptions } from '../../../../test/ramadanFixtures';
import { loadSuhoorDates } from '../loadSuhoorDates';

const START_RANGE = { start: '2027-02-06', end: '2027-02-09' };
const END_RANGE = { start: '2027-03-08', end: '2027-03-11' };

function createServices(options: RecordOptions = {}, ramadanMode = true) {
  return createTestServices({ settings: { ramadanMode }, seed: createRamadanSeed(options) });
}

it('returns no dates while Ramadan mode is off', async () => {
  expect(await loadSuhoorDates(createServices({}, false), START_RANGE)).toEqual([]);
});

it('returns only days of Ramadan', async () => {
  expect(await loadSuhoorDates(createServices(), START_RANGE)).toEqual([
    '2027-02-08',
    '2027-02-09',
  ]);
  expect(await loadSuhoorDates(createServices(), END_RANGE)).toEqual(['2027-03-08']);
});

it('adds the days of the sighting answers', async () => {
  const earlyStart = createServices({ answers: { '2027-02-06': true } });
  const lateEnd = createServices({ answers: { '2027-03-08': false } });
  expect(await loadSuhoorDates(earlyStart, START_RANGE)).toContain('2027-02-07');
  expect(await loadSuhoorDates(lateEnd, END_RANGE)).toEqual(['2027-03-08', '2027-03-09']);
});

it.each(['MISSED', 'EXEMPT'] as const)('omits a day with the status %s', async (status) => {
  const services = createServices({ statuses: { '2027-02-08': status } });
  expect(await loadSuhoorDates(services, START_RANGE)).toEqual(['2027-02-09']);
});
