import { useCallback } from 'react';

import type { AppliedChange } from '../../../domain/planner/applyWrites';
import type { Services } from '../../../domain/services/Services';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';

type Action<Result> = (services: Services) => Promise<Result>;

function callAction(services: Services, action: Action<unknown>): Promise<unknown> {
  return action(services);
}

/**
 * Returns a stable function that runs `action` and resolves to whether it succeeded. With
 * `message`, it then offers undo.
 */
export function useUndoableAction(): (
  action: Action<AppliedChange>,
  message?: string | ((change: AppliedChange) => string),
) => Promise<boolean> {
  const runAction = useDomainAction(callAction);
  const showSnackbar = useShowSnackbar();
  return useCallback(
    (action, message) =>
      runAction(async (services) => {
        const change = await action(services);
        if (message === undefined) return;
        showSnackbar({
          message: typeof message === 'string' ? message : message(change),
          onUndo: change.writeCount > 0 ? () => void runAction(change.undo) : undefined,
        });
      }),
    [runAction, showSnackbar],
  );
}
