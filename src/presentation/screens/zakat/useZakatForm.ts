import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { getDefaultCurrency } from '../../../core/zakat/currencies';
import { createZakatFormSchema, type ZakatFormValues } from '../../../core/zakat/zakatFormSchema';
import { AMOUNT_FIELDS, type ZakatDraft, type ZakatInput } from '../../../core/zakat/zakatSchema';
import { saveZakatDraft } from '../../../domain/zakat/zakatActions';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';

export interface ZakatForm extends Pick<
  UseFormReturn<ZakatFormValues, unknown, ZakatInput>,
  'control' | 'handleSubmit' | 'getValues'
> {
  currency: string;
  schema: ReturnType<typeof createZakatFormSchema>;
  /** Also works after the screen has closed, for an undo from the snackbar. */
  changeValues: (changes: Partial<ZakatFormValues>) => void;
}

/** Stores every edit as a draft, so that leaving the screen or the app loses nothing. */
export function useZakatForm(draft: ZakatDraft): ZakatForm {
  const { decimalSeparator, currencyCode } = useLocalePreferences();
  const saveDraft = useDomainAction(saveZakatDraft);
  const schema = useMemo(() => createZakatFormSchema(decimalSeparator), [decimalSeparator]);
  const { control, handleSubmit, getValues, getFieldState, reset, subscribe, trigger } = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { ...draft, currency: draft.currency ?? getDefaultCurrency(currencyCode) },
  });
  const currency = useWatch({ control, name: 'currency' });

  // An empty nisab is not marked until the user edits it or tries to save. `trigger` re-renders
  // every field, so it is not called for a valid draft.
  const validateFilledFields = useCallback(() => {
    const invalidFields = schema.safeParse(getValues()).error?.issues.map(({ path }) => path[0]);
    const outdatedFields = AMOUNT_FIELDS.filter(
      (field) =>
        getValues(field) !== '' && (invalidFields?.includes(field) || getFieldState(field).invalid),
    );
    if (outdatedFields.length > 0) void trigger(outdatedFields);
  }, [schema, getValues, getFieldState, trigger]);

  useEffect(validateFilledFields, [validateFilledFields]);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => void saveDraft(getValues()) }),
    [subscribe, saveDraft, getValues],
  );

  return {
    control,
    handleSubmit,
    getValues,
    currency,
    schema,
    changeValues(changes) {
      const nextValues = { ...getValues(), ...changes };
      reset(nextValues, { keepFieldsRef: true });
      validateFilledFields();
      void saveDraft(nextValues);
    },
  };
}
