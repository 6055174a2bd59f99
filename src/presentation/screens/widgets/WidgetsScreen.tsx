import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { hasLocation } from '../../../core/settings/settingsSchema';
import { WIDGET_PALETTES } from '../../../core/widgets/widgetThemes';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Footnote, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { useWidgetTheme } from './useWidgetTheme';
import { LocatedPreviews, NoLocationPreviews } from './WidgetPreviews';
import { WidgetThemePicker } from './WidgetThemePicker';

export function WidgetsScreen(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const settings = useSettings();
  const [theme, selectTheme] = useWidgetTheme();
  const palette = WIDGET_PALETTES[theme];
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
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
        <WidgetThemePicker value={theme} onChange={selectTheme} />
      </Section>
      <Section label={t('widgets.sections.preview')}>
        {hasLocation(settings) ? (
          <LocatedPreviews settings={settings} palette={palette} />
        ) : (
          <NoLocationPreviews palette={palette} />
        )}
      </Section>
      <Deferred>
        <Section label={t('widgets.sections.instructions')}>
          <Card>
            <Text>{t(`widgets.instructions.${platform}`)}</Text>
          </Card>
          <Footnote>{t('widgets.privacyNote')}</Footnote>
        </Section>
      </Deferred>
    </Screen>
  );
}
