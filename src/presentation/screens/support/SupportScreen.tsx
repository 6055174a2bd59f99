import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Footnote } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { PurchaseControls } from './PurchaseControls';

export function SupportScreen(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const { supporter } = useSettings();
  return (
    <Screen header={<ScreenHeader title={t('support.title')} />}>
      <View aria-live="polite">
        <EmptyState
          icon={supporter ? 'heart' : 'hand-holding-heart'}
          tone={supporter ? 'accent' : 'primary'}
          title={t(supporter ? 'support.thanksHeading' : 'support.heading')}
          message={t(supporter ? 'support.thanksMessage' : 'support.message')}
        />
      </View>
      <ListCard>
        <ListRow
          icon="palette"
          title={t('support.benefits.themes.title')}
          subtitle={t('support.benefits.themes.subtitle')}
        />
        <ListRow
          icon="heart"
          tone="accent"
          title={t('support.benefits.mark.title')}
          subtitle={t('support.benefits.mark.subtitle')}
        />
      </ListCard>
      <Footnote>{t('support.freeNote')}</Footnote>
      <View className="grow justify-end gap-2 pt-2">
        {supporter ? (
          <Button
            variant="tonal"
            label={t('support.chooseTheme')}
            onPress={() => navigation.navigate('Widgets')}
          />
        ) : (
          <PurchaseControls />
        )}
      </View>
    </Screen>
  );
}
