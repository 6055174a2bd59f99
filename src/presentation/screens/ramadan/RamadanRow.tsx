import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';

export function RamadanRow(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const { ramadanMode } = useSettings();
  return (
    <ListRow
      icon="moon"
      tone="accent"
      title={t('ramadan.title')}
      subtitle={t(ramadanMode ? 'ramadan.mode.on' : 'ramadan.mode.off')}
      onPress={() => navigation.navigate('Ramadan')}
    />
  );
}
