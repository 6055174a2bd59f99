import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useFormatters } from '../../hooks/useFormatters';

export function QiblaShortcut(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="compass"
      label={t('qibla.title')}
      onPress={() => navigation.navigate('Qibla')}
    />
  );
}
