import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { countCharacters } from '../../core/text/countCharacters';
import { useFormatters } from '../hooks/useFormatters';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';
import type { SheetProps } from './Sheet';
import { useShowSnackbar } from './Snackbar';

interface TextFormSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  label: string;
  placeholder?: string;
  /** Shown with an undo action after `initialText` is saved as empty. */
  removedMessage: string;
  schema: z.ZodType<{ text: string }, { text: string }>;
  initialText: string;
  /** Shows a character count against this limit. `schema` enforces it. */
  characterLimit?: number;
  /** Resolves to whether `text` was saved. The sheet closes if it was. */
  onSave: (text: string) => Promise<boolean>;
}

/** A form of one multiline text. */
export function TextFormSheet({
  label,
  placeholder,
  removedMessage,
  schema,
  initialText,
  characterLimit,
  onSave,
  ...sheetProps
}: TextFormSheetProps): ReactElement {
  const { t } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: initialText },
  });
  const currentText = useWatch({ control, name: 'text' });
  const hint =
    characterLimit === undefined
      ? undefined
      : t('common.characterCount', { length: countCharacters(currentText), limit: characterLimit });

  async function submitText({ text }: { text: string }): Promise<void> {
    if (!(await onSave(text))) return;
    if (text === '' && initialText !== '') {
      showSnackbar({ message: removedMessage, onUndo: () => onSave(initialText) });
    }
    sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      isDirty={formState.isDirty}
      onSubmit={() => handleSubmit(submitText)()}
    >
      <FormTextField autoFocus multiline name="text" {...{ control, label, placeholder, hint }} />
    </FormSheet>
  );
}
