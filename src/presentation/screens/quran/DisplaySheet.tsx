import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TEXT_SCALE } from '../../../core/quran/readerPreferencesSchema';
import { readerPreferencesDocument } from '../../../data/collections/quran';
import { setTextScale } from '../../../domain/quran/setTextScale';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { TranslationOptions } from './TranslationOptions';

export function DisplaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatters();
  const { textScalePercent } = useDocument(readerPreferencesDocument);
  const saveTextScale = useDomainAction(setTextScale);
  return (
    <Sheet title={t('quran.reader.display')} onClose={onClose}>
      <View className="flex-row flex-wrap items-center justify-between gap-2 ps-1">
        <Text variant="rowTitle">{t('quran.reader.textSize')}</Text>
        <Stepper
          label={t('quran.reader.textSize')}
          value={textScalePercent}
          valueText={t('quran.reader.percent', { percent: textScalePercent })}
          min={TEXT_SCALE.min}
          max={TEXT_SCALE.max}
          step={TEXT_SCALE.step}
          onChange={saveTextScale}
        />
      </View>
      <Section label={t('quran.translation.title')}>
        <TranslationOptions />
      </Section>
    </Sheet>
  );
}
