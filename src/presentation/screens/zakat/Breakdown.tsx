import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { calculateZakat } from '../../../core/zakat/calculateZakat';
import type { Decimal } from '../../../core/zakat/decimal';
import { ASSET_FIELDS, type ZakatInput } from '../../../core/zakat/zakatSchema';
import { Card, Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyFormatters } from './useMoneyFormatters';

interface BreakdownRowProps {
  label: string;
  amount: Decimal;
  currency: string;
  isTotal?: boolean;
}

export function BreakdownRow({
  label,
  amount,
  currency,
  isTotal,
}: BreakdownRowProps): ReactElement {
  const { formatMoney } = useMoneyFormatters();
  const weight = isTotal ? 'bold' : 'regular';
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text weight={weight} color={isTotal ? 'text' : 'textSecondary'} className="shrink">
        {label}
      </Text>
      <Text isTabular weight={weight} align="end" className="shrink grow">
        {formatMoney(amount, currency)}
      </Text>
    </View>
  );
}

export const Breakdown = memo(function Breakdown({ input }: { input: ZakatInput }): ReactElement {
  const { t } = useFormatters();
  const { assets, net, isDue, result } = calculateZakat(input);
  const renderRow = (label: string, amount: Decimal, isTotal = false): ReactElement => (
    <BreakdownRow
      key={label}
      label={label}
      amount={amount}
      currency={input.currency}
      isTotal={isTotal}
    />
  );
  return (
    <Card className="gap-2.5">
      {ASSET_FIELDS.filter((field) => input[field] !== '0').map((field) =>
        renderRow(t(`zakat.fields.${field}`), input[field]),
      )}
      {renderRow(t('zakat.breakdown.assets'), assets, true)}
      <Divider />
      {renderRow(t('zakat.breakdown.debts'), input.debts)}
      {renderRow(t('zakat.breakdown.net'), net, true)}
      <Divider />
      {renderRow(t('zakat.fields.nisab'), input.nisab)}
      {renderRow(t(isDue ? 'zakat.breakdown.rate' : 'zakat.breakdown.nothingDue'), result, true)}
    </Card>
  );
});
