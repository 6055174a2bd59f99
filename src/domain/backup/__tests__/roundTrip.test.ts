import * as fc from 'fast-check';

import { createSampleEntries } from '../../../../dev/samples/createSampleEntries';
import { createFakeStorage } from '../../../../dev/fakes/createFakeStorage';
import { DEFAULT_NOW } from '../../../../test/createTestServices';
import version1Backup from '../../../../test/fixtures/version1/backup.json';
import { addDays } from '../../../core/time/isoDate';
import { ALL_COLLECTIONS } from '../../../data/collections/allCollections';
import type { RecordCollection, StoredRecord } from '../../../data/storage/Collection';
import { createRepository } from '../../../data/storage/createRepository';
import type { KeyValueStorage } from '../../../data/storage/KeyValueStorage';
import { saveRecord } from '../../../data/storage/records';
import { eraseAllData } from '../eraseAllData';
import { createServices, exportText, importText } from './backupHelpers';

const recordCollections = ALL_COLLECTIONS.filter((collection) => collection.kind === 'records');
const templates: Record<string, unknown> = version1Backup.collections;
const dateArbitrary = fc.nat(4000).map((dayCount) => addDays('2020-01-01', dayCount));
const textArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\uFFFD', '\uFEFF', '\r\n', '"', '\uD83C'),
    ),
    {
      maxLength: 4,
    },
  )
  .map((parts) => parts.join(''));

/** Varies the id, date and free text of a collection's fixture records. */
function createRecordsArbitrary(collection: RecordCollection<StoredRecord>) {
  const template = fc.constantFrom(...(templates[collection.name] as object[]));
  const records = fc
    .tuple(template, fc.uuid({ version: 4 }), dateArbitrary, textArbitrary)
    .map(([fields, id, date, text]) => ({
      ...fields,
      id,
      date,
      text,
      note: text,
      title: `T${text}`,
    }))
    .filter((record) => collection.schema.safeParse(record).success);
  return fc.array(records, { maxLength: 6 }).map((items) => ({ collection, items }));
}

/** Reads through a new repository, as the next start does. */
async function readAllRecords(storage: KeyValueStorage) {
  const repository = createRepository(storage);
  const values: Record<string, unknown> = {};
  for (const collection of recordCollections) {
    for (const partition of await repository.listPartitions(collection)) {
      values[`${collection.name}/${partition}`] = await repository.read(collection, partition);
    }
  }
  return values;
}

async function expectRoundTrip(services: ReturnType<typeof createServices>) {
  const expectedRecords = await readAllRecords(services.storage);
  const fileBytes = Buffer.from(await exportText(services));
  await eraseAllData(services);
  expect(await readAllRecords(services.storage)).toEqual({});
  await importText(services, fileBytes.toString());
  expect(await readAllRecords(services.storage)).toEqual(expectedRecords);
}

it('gives identical records after export, erase and import', () =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(...recordCollections.map(createRecordsArbitrary)),
      async (dataset) => {
        const services = createServices();
        for (const { collection, items } of dataset) {
          for (const item of items) await saveRecord(services.repository, collection, item);
        }
        await services.repository.flush();
        await expectRoundTrip(services);
      },
    ),
    { seed: 1448, numRuns: 50 },
  ));

it('gives identical records for ten years of data', () => {
  const storage = createFakeStorage(createSampleEntries('decade', { now: DEFAULT_NOW }));
  return expectRoundTrip(createServices({ storage }));
});
