import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFormatters } from '../hooks/useFormatters';
import { EmptyState } from './EmptyState';

/** Stands in for anything that needs prayer times. `message` says what the location is for. */
export function NoLocationState({ message }: { message?: string }): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="location-dot"
      title={t('common.noLocation.title')}
      message={message ?? t('common.noLocation.message')}
      action={{
        label: t('common.noLocation.action'),
        onPress: () => navigation.navigate('Location'),
      }}
    />
  );
}
