import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { version } from '../../../../package.json';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export function AboutRow(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="circle-info"
      title={t('about.title')}
      subtitle={t('about.version', { version })}
      onPress={() => navigation.navigate('About')}
    />
  );
}
