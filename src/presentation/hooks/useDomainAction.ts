import { useCallback } from 'react';

import { StorageError } from '../../data/storage/StorageError';
import { i18n } from '../../domain/i18n/i18n';
import type { Services } from '../../domain/services/Services';
import { useShowSnackbar } from '../components/Snackbar';
import { useServices } from './useServices';

/**
 * Binds a domain function to the services. The result resolves to whether the function
 * succeeded, and tells the user if it did not.
 */
export function useDomainAction<Args extends unknown[]>(
  action: (services: Services, ...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<boolean> {
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  return useCallback(
    async (...args) => {
      try {
        await action(services, ...args);
        return true;
      } catch (error) {
        if (!(error instanceof StorageError)) console.error(error);
        const isTooLarge = error instanceof StorageError && error.code === 'VALUE_TOO_LARGE';
        showSnackbar({
          message: i18n.t(`common.errors.${isTooLarge ? 'valueTooLarge' : 'actionFailed'}`),
        });
        return false;
      }
    },
    [action, services, showSnackbar],
  );
}
