import { createTestServices } from '../../../../test/createTestServices';
import { journalLockDocument } from '../../../data/collections/journal';
import { requestJournalAccess } from '../journalLock';
import { getJournalSession } from '../journalSession';

function createLockedServices(authentication: string) {
  return createTestServices({
    parameters: { authentication },
    seed: (writer) => writer.setDocument(journalLockDocument, { isEnabled: true }),
  });
}

it('grants access without a prompt while the lock is off', async () => {
  const services = createTestServices();
  expect(await requestJournalAccess(services)).toBe(true);
  expect(services.deviceAuthenticator.requestCount).toBe(0);
});

it.each([
  ['SUCCEEDED', true],
  ['NO_PASSCODE', true],
  ['CANCELLED', false],
  ['FAILED', false],
])('resolves the result %s to %s while the lock is on', async (authentication, expected) => {
  expect(await requestJournalAccess(createLockedServices(authentication))).toBe(expected);
});

it('requires authentication if the flag is unreadable', async () => {
  const services = createTestServices({ parameters: { authentication: 'CANCELLED' } });
  services.storage.failingReadKey = 'journalLock';
  expect(await requestJournalAccess(services)).toBe(false);
});

it('requires authentication if the flag is corrupt', async () => {
  const services = createLockedServices('CANCELLED');
  services.storage.entries.set('bayn/device/journalLock/all', '{');
  expect(await requestJournalAccess(services)).toBe(false);
});

it('stays locked if the last screen closes before authentication succeeds', async () => {
  const session = getJournalSession(createLockedServices('SUCCEEDED'));
  const releaseScreen = session.retain();
  const pendingUnlock = session.unlock();
  releaseScreen();
  await pendingUnlock;
  expect(session.getStatus()).toBe('LOCKED');
});
