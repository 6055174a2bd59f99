import { getMinorUnitDigits } from '../../../core/zakat/currencies';
import { formatDecimal, type Decimal } from '../../../core/zakat/decimal';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';

interface MoneyFormatters {
  decimalSeparator: string;
  /** Without the currency code. `parseAmount` reads the result back unchanged. */
  formatAmount(amount: Decimal, currency: string): string;
  formatMoney(amount: Decimal, currency: string): string;
}

export function useMoneyFormatters(): MoneyFormatters {
  const { decimalSeparator } = useLocalePreferences();
  const formatAmount: MoneyFormatters['formatAmount'] = (amount, currency) =>
    formatDecimal(amount, getMinorUnitDigits(currency), decimalSeparator);
  return {
    decimalSeparator,
    formatAmount,
    formatMoney: (amount, currency) => `${formatAmount(amount, currency)} ${currency}`,
  };
}
