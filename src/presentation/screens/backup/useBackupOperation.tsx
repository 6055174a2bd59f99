import type { ParseKeys } from 'i18next';
import { useState, type ReactElement } from 'react';

import type { ProgressListener } from '../../../data/storage/processInBatches';
import { i18n } from '../../../domain/i18n/i18n';
import { useShowSnackbar } from '../../components/Snackbar';
import { ProgressDialog, type ProgressDialogProps } from './ProgressDialog';

const RENDER_INTERVAL_MS = 100;

/** Resolves to the key of a message for the user, if there is one. */
type Operation = (onProgress: ProgressListener) => Promise<ParseKeys | undefined>;

interface BackupOperation {
  progressDialog: ReactElement | null;
  runOperation(titleKey: ParseKeys, failureKey: ParseKeys, operation: Operation): Promise<void>;
}

/** Runs a long operation behind a dialog that blocks input. */
export function useBackupOperation(): BackupOperation {
  const showSnackbar = useShowSnackbar();
  const [progress, setProgress] = useState<ProgressDialogProps | null>(null);
  return {
    progressDialog: progress && <ProgressDialog {...progress} />,

    async runOperation(titleKey, failureKey, operation) {
      let nextRenderMs = 0;
      async function reportProgress(fraction: number): Promise<void> {
        if (fraction < 1 && performance.now() < nextRenderMs) return;
        setProgress({ titleKey, fraction });
        // Awaiting a promise alone does not let the event loop render.
        await new Promise<void>((resolve) => setTimeout(resolve, 0));
        nextRenderMs = performance.now() + RENDER_INTERVAL_MS;
      }

      setProgress({ titleKey });
      const messageKey = await operation(reportProgress).catch(() => failureKey);
      setProgress(null);
      // The operation can have changed the language.
      if (messageKey) showSnackbar({ message: i18n.t(messageKey) });
    },
  };
}
