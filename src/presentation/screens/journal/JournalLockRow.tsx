import { useState, type ReactElement } from 'react';

import { setJournalLock } from '../../../domain/journal/journalLock';
import type { AuthenticationResult } from '../../../domain/services/DeviceAuthenticator';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useShowSnackbar } from '../../components/Snackbar';
import { SwitchRow } from '../../components/SwitchRow';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLockEnabled } from './useIsLockEnabled';

export function JournalLockRow(): ReactElement {
  const { t } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const setLock = useDomainAction(setJournalLock);
  const isEnabled = useIsLockEnabled();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  function explainRefusal(result: AuthenticationResult): void {
    if (result === 'NO_PASSCODE') showSnackbar({ message: t('journal.lock.needsPasscode') });
    if (result === 'FAILED') showSnackbar({ message: t('journal.lock.failed') });
  }

  return (
    <>
      <SwitchRow
        icon="lock"
        title={t('journal.lock.title')}
        subtitle={t(`journal.lock.${isEnabled ? 'on' : 'off'}`)}
        value={isEnabled}
        onChange={() => (isEnabled ? setLock(false, explainRefusal) : setIsExplanationOpen(true))}
      />
      {isExplanationOpen && (
        <ConfirmDialog
          title={t('journal.lock.explanationTitle')}
          message={t('journal.lock.explanation')}
          confirmLabel={t('journal.lock.enable')}
          onConfirm={() => {
            setIsExplanationOpen(false);
            void setLock(true, explainRefusal);
          }}
          onCancel={() => setIsExplanationOpen(false)}
        />
      )}
    </>
  );
}
