import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_TARGETS } from '../../../core/tasbih/tasbihSchema';
import { updateCounter } from '../../../domain/tasbih/updateCounter';
import { Chip } from '../../components/Chip';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { TargetSheet } from './TargetSheet';

interface TargetChipsProps {
  counterKey: string;
  target: number;
}

export const TargetChips = memo(function TargetChips({
  counterKey,
  target,
}: TargetChipsProps): ReactElement {
  const { t, formatInteger } = useFormatters();
  const changeCounter = useDomainAction(updateCounter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = !COMMON_TARGETS.includes(target);

  function saveTarget(nextTarget: number): Promise<boolean> {
    return changeCounter(counterKey, () => ({ target: nextTarget }));
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('tasbih.target.title')}
      className="flex-row flex-wrap justify-center gap-2"
    >
      {COMMON_TARGETS.map((option) => (
        <Chip
          key={option}
          label={String(option)}
          isSelected={option === target}
          onPress={() => saveTarget(option)}
        />
      ))}
      <Chip
        label={
          isCustom
            ? t('tasbih.target.customValue', { target: formatInteger(target) })
            : t('tasbih.target.custom')
        }
        isSelected={isCustom}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TargetSheet
          initialText={isCustom ? String(target) : ''}
          onSave={saveTarget}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});
