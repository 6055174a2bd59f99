import type { ReactElement } from 'react';

import { SheetRow } from '../../components/SheetRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { TranslationSheet } from './TranslationOptions';

export function TranslationRow(): ReactElement {
  const { t } = useFormatters();
  const { translationId } = useSettings();
  return (
    <SheetRow
      icon="book-quran"
      title={t('quran.translation.settingTitle')}
      subtitle={t(`quran.translation.names.${translationId}`)}
      renderSheet={(onClose) => <TranslationSheet onClose={onClose} />}
    />
  );
}
