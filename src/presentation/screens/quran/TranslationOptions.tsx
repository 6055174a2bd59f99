import type { ReactElement } from 'react';

import { TRANSLATION_IDS } from '../../../core/settings/settingsSchema';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { SettingOptions } from '../settings/SettingOptions';

export function TranslationOptions(): ReactElement {
  const { t } = useFormatters();
  return (
    <SettingOptions
      field="translationId"
      values={TRANSLATION_IDS}
      getOption={(translationId) => ({
        title: t(`quran.translation.names.${translationId}`),
        subtitle: t(`quran.translation.descriptions.${translationId}`),
      })}
    />
  );
}

export function TranslationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatters();
  return (
    <Sheet title={t('quran.translation.title')} onClose={onClose}>
      <TranslationOptions />
    </Sheet>
  );
}
