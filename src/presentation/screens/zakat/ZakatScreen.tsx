import { memo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { getCurrencyName } from '../../../core/zakat/currencies';
import type { ZakatFormValues } from '../../../core/zakat/zakatFormSchema';
import { mapAmountFields, type ZakatDraft, type ZakatInput } from '../../../core/zakat/zakatSchema';
import { zakatDraftDocument } from '../../../data/collections/zakat';
import { addZakatEstimate } from '../../../domain/zakat/zakatActions';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PickerField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountFields } from './AmountFields';
import { BreakdownSection } from './BreakdownSection';
import { CurrencySheet } from './CurrencySheet';
import { EstimatesSheet } from './EstimatesSheet';
import { NisabSheet } from './NisabSheet';
import { ResultBar } from './ResultBar';
import { useMoneyFormatters } from './useMoneyFormatters';
import { useZakatForm } from './useZakatForm';

type SheetName = 'currency' | 'nisab' | 'estimates';

const ZakatCalculator = memo(function ZakatCalculator({
  initialDraft,
}: {
  initialDraft: ZakatDraft;
}): ReactElement {
  const { t, language } = useFormatters();
  const { formatAmount } = useMoneyFormatters();
  const showSnackbar = useShowSnackbar();
  const addEstimate = useDomainAction(addZakatEstimate);
  const { control, handleSubmit, getValues, changeValues, currency, schema } =
    useZakatForm(initialDraft);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function changeValuesWithUndo(changes: Partial<ZakatFormValues>, message: string): void {
    const previousValues = getValues();
    changeValues(changes);
    showSnackbar({ message, onUndo: () => changeValues(previousValues) });
  }

  function reuseEstimate(estimate: ZakatInput): void {
    const texts = mapAmountFields((field) =>
      estimate[field] === '0' ? '' : formatAmount(estimate[field], estimate.currency),
    );
    changeValuesWithUndo({ ...texts, currency: estimate.currency }, t('zakat.estimates.reused'));
  }

  async function saveEstimate(validInput: ZakatInput): Promise<void> {
    if (await addEstimate(validInput)) Keyboard.dismiss();
  }

  const estimatesButton = (
    <IconButton
      icon="clock-rotate-left"
      label={t('zakat.estimates.title')}
      onPress={() => setSheetName('estimates')}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('zakat.title')}
          subtitle={t('zakat.subtitle')}
          actions={estimatesButton}
        />
      }
      footer={
        <ResultBar control={control} schema={schema} onSave={() => handleSubmit(saveEstimate)()} />
      }
    >
      <PickerField
        icon="coins"
        label={t('zakat.currency.title')}
        valueText={`${getCurrencyName(currency, language)} · ${currency}`}
        onPress={() => setSheetName('currency')}
      />
      <AmountFields control={control} currency={currency} onOpenSheet={setSheetName} />
      <Deferred>
        <BreakdownSection control={control} schema={schema} />
        <Notice message={t('zakat.disclaimer')} />
        <Button
          variant="text"
          label={t('zakat.clear')}
          onPress={() =>
            changeValuesWithUndo(
              mapAmountFields(() => ''),
              t('zakat.cleared'),
            )
          }
        />
      </Deferred>
      {sheetName === 'currency' && (
        <CurrencySheet
          currency={currency}
          onSelect={(code) => changeValues({ currency: code })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'nisab' && (
        <NisabSheet
          currency={currency}
          onSubmit={(nisab) => changeValues({ nisab: formatAmount(nisab, currency) })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'estimates' && <EstimatesSheet onReuse={reuseEstimate} onClose={closeSheet} />}
    </Screen>
  );
});

export function ZakatScreen(): ReactElement {
  // Every keystroke updates the stored draft, which must not re-render the whole form.
  const [initialDraft] = useState(useDocument(zakatDraftDocument));
  return <ZakatCalculator initialDraft={initialDraft} />;
}
