import type { ReactElement } from 'react';

import { HIGH_LATITUDE_RULES } from '../../../core/settings/settingsSchema';
import { Footnote } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { SettingOptions } from './SettingOptions';
import { TimesPreview } from './TimesPreview';

export function HighLatitudeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatters();
  const settings = useSettings();
  return (
    <Sheet
      title={t('settings.highLatitude.title')}
      onClose={onClose}
      footer={<TimesPreview settings={settings} />}
    >
      <Footnote>{t('settings.highLatitude.message')}</Footnote>
      <SettingOptions
        field="highLatitudeRule"
        values={HIGH_LATITUDE_RULES}
        getOption={(rule) => ({
          title: t(`settings.highLatitude.names.${rule}`),
          subtitle: t(`settings.highLatitude.descriptions.${rule}`),
        })}
      />
    </Sheet>
  );
}
