import type { ReactElement } from 'react';

import type { CalculationMethod } from '../../../core/settings/settingsSchema';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';

interface MethodChangeDialogProps {
  suggestedMethod: CalculationMethod;
  onClose: () => void;
}

/** Offers the usual method of the country to which the location has just changed. */
export function MethodChangeDialog({
  suggestedMethod,
  onClose,
}: MethodChangeDialogProps): ReactElement {
  const { t } = useFormatters();
  const { placeName, method } = useSettings();
  const saveSettings = useDomainAction(updateSettings);

  function acceptSuggestion(): void {
    onClose();
    void saveSettings({ method: suggestedMethod });
  }

  return (
    <ConfirmDialog
      title={t('location.methodChange.title')}
      message={t('location.methodChange.message', {
        placeName,
        suggestedMethod: t(`settings.method.names.${suggestedMethod}`),
        currentMethod: t(`settings.method.names.${method}`),
      })}
      confirmLabel={t('location.methodChange.confirm')}
      cancelLabel={t('location.methodChange.cancel')}
      onConfirm={acceptSuggestion}
      onCancel={onClose}
    />
  );
}
