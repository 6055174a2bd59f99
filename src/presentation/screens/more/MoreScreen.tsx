import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSettings } from '../../hooks/useSettings';
import { AdhkarTile } from '../adhkar/AdhkarTile';
import { CalendarRow } from '../calendar/CalendarRow';
import { JournalTile } from '../journal/JournalTile';
import { QiblaTile } from '../qibla/QiblaTile';
import { RamadanRow } from '../ramadan/RamadanRow';
import { TasbihTile } from '../tasbih/TasbihTile';
import { ZakatRow } from '../zakat/ZakatRow';

export function MoreScreen(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const { placeName, method } = useSettings();
  const tileRowClassName = useIsCompactLayout() ? 'gap-3' : 'flex-row gap-3';
  return (
    <Screen header={<TabHeader title={t('common.tabs.More')} />}>
      <View className={tileRowClassName}>
        <QiblaTile />
        <AdhkarTile />
      </View>
      <View className={tileRowClassName}>
        <TasbihTile />
        <JournalTile />
      </View>
      <Section label={t('settings.more.throughTheYear')}>
        <ListCard>
          <CalendarRow />
          <RamadanRow />
          <ZakatRow />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon="gear"
          title={t('settings.title')}
          subtitle={[placeName, t(`settings.method.names.${method}`)].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListCard>
    </Screen>
  );
}
