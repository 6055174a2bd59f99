import type { FakeStorage } from '../../../../dev/fakes/createFakeStorage';
import { createBackupText, createVersion1Storage } from '../../../../test/backupFixtures';
import version1Backup from '../../../../test/fixtures/version1/backup.json';
import { restorePreviousData } from '../importBackup';
import { createServices, exportCollections, importText } from './backupHelpers';

const { settings, tasks } = version1Backup.collections;
const firstText = createBackupText({ habits: [], habitEntries: [] });
const secondText = createBackupText({
  settings: { ...settings, method: 'ISNA' },
  tasks: tasks.map((task) => ({ ...task, title: 'Imported' })),
  journalEntries: undefined,
});

/** Rejects the write at `failingIndex` and all later ones, as if the process had been killed. */
function injectFault(storage: FakeStorage, failingIndex: number, isApplied: boolean) {
  const counter = { writeCount: 0 };
  async function runWrite(write: () => Promise<void>) {
    const writeIndex = counter.writeCount++;
    if (writeIndex < failingIndex || (isApplied && writeIndex === failingIndex)) await write();
    if (writeIndex >= failingIndex) throw new Error(`injected fault at write ${writeIndex}`);
  }
  const faultyStorage: FakeStorage = {
    ...storage,
    setItem: (key, text) => runWrite(() => storage.setItem(key, text)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
  };
  return { faultyStorage, counter };
}

/** Returns the state that the next start finds. Both slots hold data before the faulty import. */
async function runFaultyImport(failingIndex: number, isApplied: boolean) {
  const storage = createVersion1Storage();
  await importText(createServices({ storage }), firstText);
  const { faultyStorage, counter } = injectFault(storage, failingIndex, isApplied);
  const services = createServices({ storage: faultyStorage });
  const hasSucceeded = await importText(services, secondText).catch(() => false);

  const restartedServices = createServices({ storage });
  const current = await exportCollections(restartedServices);
  expect(await exportCollections(services)).toEqual(current);
  const hasPreviousData = await restartedServices.repository.hasPreviousData();
  if (hasPreviousData) await restorePreviousData(restartedServices);
  const previous = hasPreviousData ? await exportCollections(restartedServices) : null;
  return { hasSucceeded, current, previous, ...counter };
}

it.each([
  ['before', false],
  ['after', true],
])('has all the old or all the new data when killed %s each write', async (_name, isApplied) => {
  const oldData = JSON.parse(firstText).collections;
  const newData = { ...JSON.parse(secondText).collections, journalEntries: oldData.journalEntries };
  const { writeCount, ...completeResult } = await runFaultyImport(Infinity, false);
  expect(completeResult).toMatchObject({ hasSucceeded: true, current: newData, previous: oldData });
  expect(writeCount).toBeGreaterThan(40);

  for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
    const hasSwitched = isApplied && failingIndex === writeCount - 1;
    const isUntouched = !isApplied && failingIndex === 0;
    const olderData = isUntouched ? version1Backup.collections : null;
    expect({ failingIndex, ...(await runFaultyImport(failingIndex, isApplied)) }).toMatchObject({
      failingIndex,
      hasSucceeded: false,
      current: hasSwitched ? newData : oldData,
      previous: hasSwitched ? oldData : olderData,
    });
  }
});
