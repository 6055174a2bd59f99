import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  getCurrencyName,
  getDefaultCurrency,
  searchCurrencies,
} from '../../../core/zakat/currencies';
import { EmptyState } from '../../components/EmptyState';
import { OptionCard } from '../../components/OptionCard';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';

const SUGGESTED_CURRENCIES = 'USD EUR GBP SAR AED EGP IDR MYR PKR TRY'.split(' ');
const MAX_VISIBLE_CURRENCY_COUNT = 15;

interface CurrencySheetProps {
  currency: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ currency, onSelect, onClose }: CurrencySheetProps): ReactElement {
  const { t, language } = useFormatters();
  const { currencyCode } = useLocalePreferences();
  const [query, setQuery] = useState('');
  const codes =
    query.trim() === ''
      ? [...new Set([currency, getDefaultCurrency(currencyCode), ...SUGGESTED_CURRENCIES])]
      : searchCurrencies(query).slice(0, MAX_VISIBLE_CURRENCY_COUNT);

  return (
    <Sheet title={t('zakat.currency.title')} subtitle={t('zakat.currency.note')} onClose={onClose}>
      <SearchField
        label={t('zakat.currency.search')}
        placeholder={t('zakat.currency.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      {codes.length === 0 && <EmptyState icon="coins" message={t('zakat.currency.noResults')} />}
      <View className="gap-2">
        {codes.map((code) => (
          <OptionCard
            key={code}
            title={getCurrencyName(code, language)}
            subtitle={code}
            isSelected={code === currency}
            onSelect={() => {
              onSelect(code);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
