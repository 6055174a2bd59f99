import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isHighLatitudeRuleRelevant } from '../../../core/prayer/highLatitude';
import { TIME_NAMES } from '../../../core/prayer/prayerNames';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { formatSignedNumber } from '../../../core/text/formatSignedNumber';
import { getDateParts } from '../../../core/time/isoDate';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SheetRow } from '../../components/SheetRow';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { AsrSheet } from './AsrSheet';
import { HighLatitudeSheet } from './HighLatitudeSheet';
import { HijriAdjustSheet } from './HijriAdjustSheet';
import { MethodSheet } from './MethodSheet';
import { OffsetsSheet } from './OffsetsSheet';

export function PrayerTimeSettings(): ReactElement {
  const { t, formatTimeName, formatHijriDate } = useFormatters();
  const navigation = useNavigation();
  const settings = useSettings();
  const today = useToday();
  const offsetSummary = TIME_NAMES.filter((timeName) => settings.offsets[timeName] !== 0)
    .map(
      (timeName) => `${formatTimeName(timeName)} ${formatSignedNumber(settings.offsets[timeName])}`,
    )
    .join(t('common.listSeparator'));

  return (
    <ListCard>
      <ListRow
        icon="location-dot"
        title={t('location.title')}
        subtitle={hasLocation(settings) ? settings.placeName : t('location.notSet')}
        onPress={() => navigation.navigate('Location')}
      />
      <SheetRow
        icon="mosque"
        title={t('settings.method.title')}
        subtitle={t(`settings.method.names.${settings.method}`)}
        renderSheet={(onClose) => <MethodSheet onClose={onClose} />}
      />
      <SheetRow
        icon="cloud-sun"
        title={t('settings.asr.title')}
        subtitle={t(`settings.asr.names.${settings.asr}`)}
        renderSheet={(onClose) => <AsrSheet onClose={onClose} />}
      />
      {hasLocation(settings) && isHighLatitudeRuleRelevant(settings, getDateParts(today).year) && (
        <SheetRow
          icon="earth-europe"
          title={t('settings.highLatitude.title')}
          subtitle={t(`settings.highLatitude.names.${settings.highLatitudeRule}`)}
          renderSheet={(onClose) => <HighLatitudeSheet onClose={onClose} />}
        />
      )}
      <SheetRow
        icon="sliders"
        title={t('settings.offsets.title')}
        subtitle={offsetSummary || t('settings.offsets.none')}
        renderSheet={(onClose) => <OffsetsSheet onClose={onClose} />}
      />
      <SheetRow
        icon="moon"
        title={t('settings.hijri.title')}
        subtitle={formatHijriDate(today)}
        renderSheet={(onClose) => <HijriAdjustSheet onClose={onClose} />}
      />
    </ListCard>
  );
}
