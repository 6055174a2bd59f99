import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { isAccessGranted, type SessionStatus } from '../../../domain/journal/journalLock';
import { getJournalSession } from '../../../domain/journal/journalSession';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { useIsLockEnabled } from './useIsLockEnabled';

export interface JournalLock {
  isLocked: boolean;
  status: SessionStatus;
  unlock: () => void;
}

/** Joins the calling screen to the journal's lock session. */
export function useJournalLock(): JournalLock {
  const services = useServices();
  const { reminderStore } = services;
  const session = getJournalSession(services);
  const status = useSyncExternalStore(session.subscribe, session.getStatus);
  const isEnabled = useIsLockEnabled();
  const canPrompt = useIsFocused() && isEnabled;

  useEffect(() => (isEnabled ? session.retain() : undefined), [isEnabled, session]);

  const unlockAutomatically = useCallback(() => {
    // Android's alarm activity also emits `active`, and the prompt must not cover the alarm.
    if (canPrompt && !reminderStore.getState().activeAlarm) session.unlockAutomatically();
  }, [canPrompt, reminderStore, session]);

  useEffect(() => {
    if (AppState.currentState !== 'background') unlockAutomatically();
  }, [unlockAutomatically]);

  // iOS reports `inactive` for its own prompt and for Control Center, so that state does not lock.
  useAppStateChange((appState) => {
    if (appState === 'background') session.lock();
    if (appState === 'active') unlockAutomatically();
  });

  return { isLocked: isEnabled && !isAccessGranted(status), status, unlock: session.unlock };
}
