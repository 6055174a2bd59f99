import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { formatDecimal, type Decimal } from '../../../core/zakat/decimal';
import { createNisabFormSchema, NISAB_GRAMS } from '../../../core/zakat/zakatFormSchema';
import { Card } from '../../components/Card';
import { FormSheet } from '../../components/FormSheet';
import { Footnote } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountInput } from './AmountInput';
import { BreakdownRow } from './Breakdown';
import { useMoneyFormatters } from './useMoneyFormatters';

const METALS = ['gold', 'silver'] as const;

type Metal = (typeof METALS)[number];

interface NisabSheetProps {
  currency: string;
  onSubmit: (nisab: Decimal) => void;
  onClose: () => void;
}

export function NisabSheet({ currency, onSubmit, onClose }: NisabSheetProps): ReactElement {
  const { t } = useFormatters();
  const { decimalSeparator } = useMoneyFormatters();
  const [metal, setMetal] = useState<Metal>('gold');
  const schema = createNisabFormSchema(currency, decimalSeparator);
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { grams: NISAB_GRAMS.gold[0], pricePerGram: '' },
  });
  const [grams, pricePerGram] = useWatch({ control, name: ['grams', 'pricePerGram'] });
  const nisab = schema.safeParse({ grams, pricePerGram }).data?.nisab;

  function selectMetal(nextMetal: Metal): void {
    if (nextMetal === metal) return;
    setMetal(nextMetal);
    setValue('grams', NISAB_GRAMS[nextMetal][0]);
  }

  function submitNisab(values: { nisab: Decimal }): void {
    onSubmit(values.nisab);
    onClose();
  }

  return (
    <FormSheet
      title={t('zakat.nisab.title')}
      submitLabel={t('zakat.nisab.submit')}
      isDirty={pricePerGram !== ''}
      onSubmit={() => handleSubmit(submitNisab)()}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('zakat.nisab.metal')}
        options={METALS.map((value) => ({ value, label: t(`zakat.nisab.metals.${value}`) }))}
        value={metal}
        onChange={selectMetal}
      />
      <SegmentedControl<Decimal>
        label={t('zakat.nisab.weight')}
        options={NISAB_GRAMS[metal].map((value) => ({
          value,
          label: t('zakat.nisab.grams', { grams: formatDecimal(value, 0, decimalSeparator) }),
        }))}
        value={grams}
        onChange={(value) => setValue('grams', value)}
      />
      <AmountInput
        control={control}
        name="pricePerGram"
        currency={currency}
        label={t(`zakat.nisab.price.${metal}`)}
        hint={t('zakat.nisab.priceHint')}
      />
      <Card>
        <BreakdownRow
          isTotal
          label={t('zakat.fields.nisab')}
          amount={nisab ?? '0'}
          currency={currency}
        />
      </Card>
      <Footnote>{t('zakat.nisab.note')}</Footnote>
    </FormSheet>
  );
}
