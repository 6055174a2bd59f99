import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { hasLocation } from '../../../core/settings/settingsSchema';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Footnote, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { LocatedPreviews, NoLocationPreviews } from './WidgetPreviews';
import { WidgetThemePicker } from './WidgetThemePicker';

export function WidgetsScreen(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const settings = useSettings();
  return (
    <Screen header={<ScreenHeader title={t('widgets.title')} />}>
      {!hasLocation(settings) && (
        <Notice
          icon="location-dot"
          message={t('common.noLocation.message')}
          action={{
            label: t('common.noLocation.action'),
            onPress: () => navigation.navigate('Location'),
          }}
        />
      )}
      <Section label={t('widgets.sections.theme')}>
        <WidgetThemePicker />
      </Section>
      <Section label={t('widgets.sections.preview')}>
        {hasLocation(settings) ? <LocatedPreviews settings={settings} /> : <NoLocationPreviews />}
      </Section>
      <Section label={t('widgets.sections.instructions')}>
        <Card>
          <Text>{t(`widgets.instructions.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}</Text>
        </Card>
        <Footnote>{t('widgets.privacyNote')}</Footnote>
      </Section>
    </Screen>
  );
}
