import type { TFunction } from 'i18next';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  getMethodAngles,
  RAMADAN_ISHA_INTERVAL_MINUTES,
  type MethodSettings,
} from '../../../core/prayer/methodParameters';
import { suggestMethods } from '../../../core/prayer/suggestMethods';
import {
  CALCULATION_METHODS,
  MAX_CUSTOM_ANGLE,
  MIN_CUSTOM_ANGLE,
} from '../../../core/settings/settingsSchema';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { ListCard } from '../../components/Card';
import { OptionCard } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { StepperRow } from './StepperRow';
import { TimesPreview } from './TimesPreview';

const CUSTOM_ANGLE_FIELDS = [
  { field: 'customFajrAngle', labelKey: 'settings.method.fajrAngle' },
  { field: 'customIshaAngle', labelKey: 'settings.method.ishaAngle' },
] as const;

export function describeMethod(t: TFunction, settings: MethodSettings): string {
  if (settings.method === 'MOONSIGHTING_COMMITTEE') return t('settings.method.seasonal');
  const { fajrAngle, ishaAngle, ishaIntervalMinutes } = getMethodAngles(settings);
  if (ishaAngle !== null) return t('settings.method.angles', { fajrAngle, ishaAngle });
  const description = t('settings.method.angleAndInterval', {
    fajrAngle,
    minutes: ishaIntervalMinutes,
  });
  return settings.method === 'SAUDI_ARABIA'
    ? t('settings.method.ramadanInterval', { description, minutes: RAMADAN_ISHA_INTERVAL_MINUTES })
    : description;
}

function CustomAngles(): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  const saveSettings = useDomainAction(updateSettings);
  return (
    <ListCard>
      {CUSTOM_ANGLE_FIELDS.map(({ field, labelKey }) => (
        <StepperRow
          key={field}
          label={t(labelKey)}
          value={settings[field]}
          valueText={`${settings[field]}°`}
          min={MIN_CUSTOM_ANGLE}
          max={MAX_CUSTOM_ANGLE}
          step={0.5}
          onChange={(angle) => saveSettings({ [field]: angle })}
        />
      ))}
    </ListCard>
  );
}

export function MethodSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  const saveSettings = useDomainAction(updateSettings);
  const suggestedMethod = settings.countryCode ? suggestMethods(settings.countryCode).method : null;
  // Fixed when the sheet opens, so that a card does not move under the finger.
  const [methods] = useState(() => [
    ...new Set([settings.method, suggestedMethod ?? settings.method, ...CALCULATION_METHODS]),
  ]);
  return (
    <Sheet
      title={t('settings.method.title')}
      onClose={onClose}
      footer={<TimesPreview settings={settings} />}
    >
      <View className="gap-2">
        {methods.map((method) => (
          <Fragment key={method}>
            <OptionCard
              title={t(`settings.method.names.${method}`)}
              subtitle={describeMethod(t, { ...settings, method })}
              badge={method === suggestedMethod ? t('settings.suggested') : undefined}
              isSelected={method === settings.method}
              onSelect={() => saveSettings({ method })}
            />
            {method === 'CUSTOM' && settings.method === 'CUSTOM' && <CustomAngles />}
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
