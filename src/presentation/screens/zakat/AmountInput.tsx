import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { parseAmount } from '../../../core/zakat/parseAmount';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyFormatters } from './useMoneyFormatters';

interface AmountInputProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown while the field is empty. After that, the amount as understood is shown. */
  hint: string;
  currency: string;
  placeholder?: string;
}

export function AmountInput<Values extends FieldValues, Output>({
  hint,
  currency,
  ...fieldProps
}: AmountInputProps<Values, Output>): ReactElement {
  const { t } = useFormatters();
  const { decimalSeparator, formatMoney } = useMoneyFormatters();
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const parsed = parseAmount(text, decimalSeparator);
  return (
    <FormTextField
      {...fieldProps}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      hint={
        parsed.isValid && text.trim() !== ''
          ? t('zakat.understoodAs', { amount: formatMoney(parsed.decimal, currency) })
          : hint
      }
      trailing={
        <Text variant="caption" weight="semibold" color="textSecondary" className="pe-3">
          {currency}
        </Text>
      }
    />
  );
}
