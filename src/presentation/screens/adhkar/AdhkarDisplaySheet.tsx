import type { ReactElement } from 'react';

import {
  MAX_ADHKAR_FONT_SIZE,
  MIN_ADHKAR_FONT_SIZE,
} from '../../../core/adhkar/adhkarPreferencesSchema';
import { updateAdhkarPreferences } from '../../../domain/adhkar/updateAdhkarPreferences';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useAdhkarDisplay } from './useAdhkarDisplay';

const FONT_SIZE_STEP = 2;

export function AdhkarDisplaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatters();
  const display = useAdhkarDisplay();
  const updatePreferences = useDomainAction(updateAdhkarPreferences);
  return (
    <Sheet title={t('adhkar.display.title')} onClose={onClose}>
      <ListCard>
        <ListRow
          title={t('adhkar.display.fontSize')}
          trailing={
            <Stepper
              label={t('adhkar.display.fontSize')}
              value={display.fontSize}
              min={MIN_ADHKAR_FONT_SIZE}
              max={MAX_ADHKAR_FONT_SIZE}
              step={FONT_SIZE_STEP}
              onChange={(fontSize) => updatePreferences({ fontSize })}
            />
          }
        />
        <SwitchRow
          title={t('adhkar.display.transliteration')}
          value={display.showsTransliteration}
          onChange={(showsTransliteration) => updatePreferences({ showsTransliteration })}
        />
        <SwitchRow
          title={t('adhkar.display.meaning')}
          value={display.showsMeaning}
          onChange={(showsMeaning) => updatePreferences({ showsMeaning })}
        />
      </ListCard>
    </Sheet>
  );
}
