import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { PRIVACY_SECTIONS } from './privacySections';

export function PrivacyScreen(): ReactElement {
  const { t } = useFormatters();
  const { navigate } = useNavigation();
  const currentPlatform = Platform.OS === 'ios' ? 'ios' : 'android';
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <Card className="items-center gap-2 py-6">
        <IconTile isLarge icon="shield-halved" />
        <Text role="heading" variant="screenTitle" align="center" className="pt-2">
          {t('privacy.headline')}
        </Text>
        <Text align="center">{t('privacy.summary')}</Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t(`privacy.${currentPlatform}Proof`)}
        </Text>
      </Card>
      {PRIVACY_SECTIONS.map((section) => (
        <Section key={section.name} label={t(`privacy.sections.${section.name}`)}>
          <ListCard>
            {section.items
              .filter(({ platform = currentPlatform }) => platform === currentPlatform)
              .map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone="neutral"
                  title={t(`privacy.items.${name}.title`)}
                  subtitle={t(`privacy.items.${name}.text`)}
                />
              ))}
          </ListCard>
        </Section>
      ))}
      <Button variant="tonal" label={t('privacy.manageData')} onPress={() => navigate('Backup')} />
    </Screen>
  );
}
