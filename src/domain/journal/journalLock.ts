import { journalLockDocument } from '../../data/collections/journal';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { updateDocument } from '../../data/storage/records';
import type { RepositorySnapshot } from '../../data/storage/Repository';
import { getCacheKey } from '../../data/storage/storageKeys';
import { i18n } from '../i18n/i18n';
import type { AuthenticationResult } from '../services/DeviceAuthenticator';
import type { Services } from '../services/Services';

/** After a prompt, the status is that prompt's result. */
export type SessionStatus = 'LOCKED' | 'AUTHENTICATING' | AuthenticationResult;

/** A flag that is unloaded, unreadable or corrupt counts as enabled. */
export function selectIsLockEnabled({ values, issues }: RepositorySnapshot): boolean {
  const cacheKey = getCacheKey(journalLockDocument, SINGLE_PARTITION);
  const lock = values[cacheKey] as typeof journalLockDocument.defaultValue | undefined;
  const issue = issues[cacheKey];
  return issue === 'READ_FAILED' || issue === 'CORRUPT' || lock?.isEnabled !== false;
}

export function authenticateOwner(services: Services): Promise<AuthenticationResult> {
  return services.deviceAuthenticator.authenticate(
    i18n.t('journal.lock.reason'),
    i18n.t('common.actions.cancel'),
  );
}

/** A device without a passcode cannot authenticate, and must not lock its owner out. */
export function isAccessGranted(status: SessionStatus): boolean {
  return status === 'SUCCEEDED' || status === 'NO_PASSCODE';
}

/** Resolves to whether the journal may be read, and authenticates if it is locked. Never rejects. */
export async function requestJournalAccess(services: Services): Promise<boolean> {
  const { repository } = services;
  await Promise.allSettled([repository.load(journalLockDocument)]);
  if (!selectIsLockEnabled(repository.getSnapshot())) return true;
  return isAccessGranted(await authenticateOwner(services));
}

/** Authenticates, then stores `isEnabled`. Calls `onRefused` if the result does not permit it. */
export async function setJournalLock(
  services: Services,
  isEnabled: boolean,
  onRefused: (result: AuthenticationResult) => void,
): Promise<void> {
  const result = await authenticateOwner(services);
  const isPermitted = isEnabled ? result === 'SUCCEEDED' : isAccessGranted(result);
  if (isPermitted) await updateDocument(services.repository, journalLockDocument, { isEnabled });
  else onRefused(result);
}
