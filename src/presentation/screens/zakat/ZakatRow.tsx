import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export function ZakatRow(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="hand-holding-heart"
      title={t('zakat.title')}
      subtitle={t('zakat.subtitle')}
      onPress={() => navigation.navigate('Zakat')}
    />
  );
}
