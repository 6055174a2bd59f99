import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { ZakatFormValues } from '../../../core/zakat/zakatFormSchema';
import type { ZakatInput } from '../../../core/zakat/zakatSchema';
import type { ZakatForm } from './useZakatForm';

export type ZakatInputSource = Pick<ZakatForm, 'control' | 'schema'>;

interface ZakatInputState {
  /** Null while any field is invalid. */
  input: ZakatInput | null;
  isOnlyNisabMissing: boolean;
}

/** Parses the form's values. It updates just after the edited field has painted. */
export function useZakatInput({ control, schema }: ZakatInputSource): ZakatInputState {
  const values = useDeferredValue(
    useWatch({ control, compute: (formValues: ZakatFormValues) => formValues }),
  );
  return useMemo(() => {
    const { data, error } = schema.safeParse(values);
    const isNisabEmpty = values.nisab.trim() === '';
    return { input: data ?? null, isOnlyNisabMissing: isNisabEmpty && error?.issues.length === 1 };
  }, [schema, values]);
}
