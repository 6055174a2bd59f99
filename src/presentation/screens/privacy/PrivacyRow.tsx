import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export function PrivacyRow(): ReactElement {
  const { t } = useFormatters();
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="shield-halved"
      title={t('privacy.title')}
      subtitle={t('privacy.subtitle')}
      onPress={() => navigate('Privacy')}
    />
  );
}
