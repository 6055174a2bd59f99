import type { ReactElement } from 'react';

import { suggestMethods } from '../../../core/prayer/suggestMethods';
import { ASR_METHODS } from '../../../core/settings/settingsSchema';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { SettingOptions } from './SettingOptions';
import { TimesPreview } from './TimesPreview';

export function AsrOptions(): ReactElement {
  const { t } = useFormatters();
  const { countryCode } = useSettings();
  // Standard is also the suggestion wherever practice is mixed, so only Hanafi gets a badge.
  const isHanafiUsual = suggestMethods(countryCode).asr === 'HANAFI';
  return (
    <SettingOptions
      field="asr"
      values={ASR_METHODS}
      getOption={(asr) => ({
        title: t(`settings.asr.names.${asr}`),
        subtitle: t(`settings.asr.descriptions.${asr}`),
        badge: asr === 'HANAFI' && isHanafiUsual ? t('settings.suggested') : undefined,
      })}
    />
  );
}

export function AsrSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  return (
    <Sheet
      title={t('settings.asr.title')}
      onClose={onClose}
      footer={<TimesPreview settings={settings} />}
    >
      <AsrOptions />
    </Sheet>
  );
}
