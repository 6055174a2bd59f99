import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { getDefaultCurrency } from '../../../core/zakat/currencies';
import { createZakatFormSchema, type ZakatFormValues } from '../../../core/zakat/zakatFormSchema';
import { AMOUNT_FIELDS, type ZakatInput } from '../../../core/zakat/zakatSchema';
import { zakatDraftDocument } from '../../../data/collections/zakat';
import { saveZakatDraft } from '../../../domain/zakat/zakatActions';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';

interface ZakatForm extends Pick<
  UseFormReturn<ZakatFormValues, unknown, ZakatInput>,
  'control' | 'handleSubmit' | 'getValues'
> {
  currency: string;
  /** Null while any field is invalid. */
  input: ZakatInput | null;
  isOnlyNisabMissing: boolean;
  /** Also works after the screen has closed, for an undo from the snackbar. */
  changeValues: (changes: Partial<ZakatFormValues>) => void;
}

/** Stores every edit as a draft, so that leaving the screen or the app loses nothing. */
export function useZakatForm(): ZakatForm {
  const { decimalSeparator, currencyCode } = useLocalePreferences();
  const draft = useDocument(zakatDraftDocument);
  const saveDraft = useDomainAction(saveZakatDraft);
  const schema = useMemo(() => createZakatFormSchema(decimalSeparator), [decimalSeparator]);
  const { control, handleSubmit, getValues, reset, subscribe, trigger } = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { ...draft, currency: draft.currency ?? getDefaultCurrency(currencyCode) },
  });
  const values = useWatch({ control, compute: (formValues: ZakatFormValues) => formValues });

  // An empty nisab is not marked until the user edits it or tries to save.
  const validateFilledFields = useCallback(() => {
    const filledFields = AMOUNT_FIELDS.filter((field) => getValues(field) !== '');
    if (filledFields.length > 0) void trigger(filledFields);
  }, [getValues, trigger]);

  useEffect(validateFilledFields, [validateFilledFields, schema]);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => void saveDraft(getValues()) }),
    [subscribe, saveDraft, getValues],
  );

  const { data, error } = schema.safeParse(values);
  const isNisabEmpty = values.nisab.trim() === '';
  return {
    control,
    handleSubmit,
    getValues,
    currency: values.currency,
    input: data ?? null,
    isOnlyNisabMissing: isNisabEmpty && error?.issues.length === 1,
    changeValues(changes) {
      const nextValues = { ...getValues(), ...changes };
      reset(nextValues, { keepFieldsRef: true });
      validateFilledFields();
      void saveDraft(nextValues);
    },
  };
}
