import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { useFormatters } from '../hooks/useFormatters';

export function NewerVersionScreen(): ReactElement {
  const { t } = useFormatters();
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        icon="circle-arrow-up"
        title={t('common.errors.newerVersionTitle')}
        message={t('common.errors.newerVersionMessage')}
      />
    </View>
  );
}
