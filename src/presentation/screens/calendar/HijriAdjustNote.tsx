import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { HijriAdjustSheet } from '../settings/HijriAdjustSheet';

/** Says that dates can differ with local sighting, and opens the adjustment. */
export function HijriAdjustNote(): ReactElement {
  const { t } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="items-start">
      <Footnote>{t('calendar.sightingNote')}</Footnote>
      <Button variant="text" label={t('calendar.adjustDate')} onPress={() => setIsOpen(true)} />
      {isOpen && <HijriAdjustSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}
