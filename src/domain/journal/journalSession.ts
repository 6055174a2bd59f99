import type { Services } from '../services/Services';
import { authenticateOwner, isAccessGranted, type SessionStatus } from './journalLock';

/** The lock state that the mounted journal screens share while the lock is enabled. */
export interface JournalSession {
  getStatus(): SessionStatus;
  subscribe(listener: () => void): () => void;
  /** Registers a screen. Releasing the last screen locks the session. */
  retain(): () => void;
  unlock(): Promise<void>;
  /** Prompts only if no prompt was shown since the session locked, so a refusal cannot loop. */
  unlockAutomatically(): void;
  /** Has no effect unless the session is open: the prompt itself can background the app. */
  lock(): void;
}

function createJournalSession(services: Services): JournalSession {
  const listeners = new Set<() => void>();
  let status: SessionStatus = 'LOCKED';
  let screenCount = 0;

  function setStatus(nextStatus: SessionStatus): void {
    status = nextStatus;
    listeners.forEach((listener) => listener());
  }

  async function unlock(): Promise<void> {
    if (status === 'AUTHENTICATING') return;
    setStatus('AUTHENTICATING');
    const result = await authenticateOwner(services);
    setStatus(screenCount > 0 ? result : 'LOCKED');
  }

  return {
    unlock,
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    retain() {
      screenCount += 1;
      if (screenCount === 1) services.screenPrivacy.setEnabled(true);
      return () => {
        screenCount -= 1;
        if (screenCount > 0) return;
        services.screenPrivacy.setEnabled(false);
        if (status !== 'AUTHENTICATING') setStatus('LOCKED');
      };
    },
    unlockAutomatically() {
      if (status === 'LOCKED') void unlock();
    },
    lock() {
      if (isAccessGranted(status)) setStatus('LOCKED');
    },
  };
}

const sessionsByServices = new WeakMap<Services, JournalSession>();

export function getJournalSession(services: Services): JournalSession {
  const session = sessionsByServices.get(services) ?? createJournalSession(services);
  sessionsByServices.set(services, session);
  return session;
}
