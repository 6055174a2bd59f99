import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { ZakatFormValues } from '../../../core/zakat/zakatFormSchema';
import { ASSET_FIELDS, type AmountField, type ZakatInput } from '../../../core/zakat/zakatSchema';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountInput } from './AmountInput';

/** The asset fields after these start below the first screen of a phone. */
const INITIAL_ASSET_COUNT = 3;

interface AmountFieldsProps {
  control: Control<ZakatFormValues, unknown, ZakatInput>;
  currency: string;
  onOpenSheet: (name: 'nisab') => void;
}

/** Memoised, so that opening a sheet does not re-render the fields. */
export const AmountFields = memo(function AmountFields({
  control,
  currency,
  onOpenSheet,
}: AmountFieldsProps): ReactElement {
  const { t } = useFormatters();
  const renderInput = (field: AmountField): ReactElement => (
    <AmountInput
      key={field}
      control={control}
      name={field}
      currency={currency}
      label={t(`zakat.fields.${field}`)}
      hint={t(`zakat.hints.${field}`)}
      placeholder={field === 'nisab' ? undefined : '0'}
    />
  );
  return (
    <>
      <Section label={t('zakat.sections.nisab')}>
        <Card className="gap-3">
          {renderInput('nisab')}
          <Button
            variant="tonal"
            icon="scale-balanced"
            label={t('zakat.nisab.open')}
            onPress={() => onOpenSheet('nisab')}
          />
        </Card>
      </Section>
      <Section label={t('zakat.sections.assets')}>
        <Card className="gap-4">
          {ASSET_FIELDS.slice(0, INITIAL_ASSET_COUNT).map(renderInput)}
          <Deferred>{ASSET_FIELDS.slice(INITIAL_ASSET_COUNT).map(renderInput)}</Deferred>
        </Card>
      </Section>
      <Deferred>
        <Section label={t('zakat.sections.debts')}>
          <Card>{renderInput('debts')}</Card>
        </Section>
      </Deferred>
    </>
  );
});
