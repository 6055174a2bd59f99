import { useRef, useState, type ReactElement } from 'react';

import { useFormatters } from '../hooks/useFormatters';
import { Button } from './Button';
import { DiscardDialog } from './ConfirmDialog';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  /** While true, closing the sheet asks before it discards the changes. */
  isDirty: boolean;
  submitLabel?: string;
  /** Validates and saves, and closes the sheet on success. It never runs twice at once. */
  onSubmit: () => Promise<unknown>;
}

export function FormSheet({
  isDirty,
  submitLabel,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useFormatters();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isSubmitting = useRef(false);

  async function submitForm(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      await onSubmit();
    } finally {
      // Released in a later task, after React has unmounted a sheet that `onSubmit` closed.
      setTimeout(() => (isSubmitting.current = false));
    }
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={<Button label={submitLabel ?? t('common.actions.save')} onPress={submitForm} />}
      />
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
