import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateZakat } from '../../../core/zakat/calculateZakat';
import { AMOUNT_FIELDS, type ZakatInput } from '../../../core/zakat/zakatSchema';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useEstimates } from './useEstimates';
import { useMoneyFormatters } from './useMoneyFormatters';
import { useZakatInput, type ZakatInputSource } from './useZakatInput';

/** The bar shares the screen with the keyboard, so its text grows less than the form's. */
const MAX_BAR_FONT_SCALE = 1.3;
const MAX_HEADLINE_LENGTH = 14;

function ResultText({ input }: { input: ZakatInput }): ReactElement {
  const { t } = useFormatters();
  const { formatMoney } = useMoneyFormatters();
  const { isDue, result } = calculateZakat(input);
  const amountText = formatMoney(result, input.currency);
  return (
    <>
      <Text
        variant="caption"
        weight="semibold"
        color="primary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t(isDue ? 'zakat.result.due' : 'zakat.result.belowNisab')}
      </Text>
      <Text
        variant={amountText.length > MAX_HEADLINE_LENGTH ? 'time' : 'headline'}
        weight="extrabold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {amountText}
      </Text>
    </>
  );
}

export function ResultBar({
  onSave,
  ...source
}: ZakatInputSource & { onSave: () => void }): ReactElement {
  const { t } = useFormatters();
  const { input, isOnlyNisabMissing } = useZakatInput(source);
  const today = useToday();
  const isSaved = useEstimates().some(
    ({ estimate, date }) =>
      date === today &&
      estimate.currency === input?.currency &&
      AMOUNT_FIELDS.every((field) => estimate[field] === input[field]),
  );
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-primary-container p-2.5 ps-4">
      <View accessible role="status" aria-live="polite" className="flex-1">
        {input ? (
          <ResultText input={input} />
        ) : (
          <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(isOnlyNisabMissing ? 'zakat.result.needsNisab' : 'zakat.result.needsCorrection')}
          </Text>
        )}
      </View>
      <Button
        label={t(isSaved ? 'zakat.result.saved' : 'common.actions.save')}
        icon={isSaved ? 'check' : undefined}
        isDisabled={isSaved}
        onPress={onSave}
      />
    </View>
  );
}
