import type { ReactElement } from 'react';

import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../../../core/settings/settingsSchema';
import { Footnote } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { SettingOptions } from './SettingOptions';

const THEME_ICONS = { system: 'mobile-screen', light: 'sun', dark: 'moon' };

export function ThemeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatters();
  return (
    <Sheet title={t('settings.theme.title')} onClose={onClose}>
      <SettingOptions
        field="theme"
        values={THEME_PREFERENCES}
        getOption={(theme) => ({
          title: t(`settings.theme.names.${theme}`),
          icon: THEME_ICONS[theme],
        })}
      />
    </Sheet>
  );
}

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatters();
  return (
    <Sheet title={t('settings.language.title')} onClose={onClose}>
      <SettingOptions
        field="language"
        values={LANGUAGE_PREFERENCES}
        getOption={(language) => ({ title: t(`settings.language.names.${language}`) })}
      />
      <Footnote>{t('settings.language.message')}</Footnote>
    </Sheet>
  );
}
