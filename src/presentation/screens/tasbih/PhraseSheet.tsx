import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TasbihCounter } from '../../../core/tasbih/tasbihCounters';
import { tasbihPreferencesDocument } from '../../../data/collections/tasbih';
import { updateTasbihPreferences } from '../../../domain/tasbih/updateTasbihPreferences';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { OptionCard } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { LabelSheet } from './LabelSheet';
import { getCounterName, useTasbihCounters } from './useTasbihCounters';

export function PhraseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t, formatInteger } = useFormatters();
  const { counters, selectedCounter } = useTasbihCounters();
  const { pulsesOnEveryTap } = useDocument(tasbihPreferencesDocument);
  const updatePreferences = useDomainAction(updateTasbihPreferences);
  const [draft, setDraft] = useState<{ counter?: TasbihCounter }>();

  function describeCounter({ presetId, count, target }: TasbihCounter): string | undefined {
    if (count === 0) return presetId === 'afterPrayer' ? t('tasbih.sequence') : undefined;
    return t('tasbih.countOfTarget', {
      value: formatInteger(count),
      target: formatInteger(target),
    });
  }

  async function selectCounter(selectedKey: string): Promise<void> {
    if (await updatePreferences({ selectedKey })) onClose();
  }

  if (draft) return <LabelSheet counter={draft.counter} onClose={onClose} />;
  return (
    <Sheet
      title={t('tasbih.phrases.title')}
      onClose={onClose}
      footer={
        <Button
          variant="tonal"
          icon="plus"
          label={t('tasbih.phrases.add')}
          onPress={() => setDraft({})}
        />
      }
    >
      <View role="radiogroup" aria-label={t('tasbih.phrases.title')} className="gap-2">
        {counters.map((counter) => (
          <View key={counter.key} className="flex-row items-center gap-2">
            <View className="flex-1">
              <OptionCard
                isUserText={counter.presetId === null}
                title={getCounterName(t, counter)}
                subtitle={describeCounter(counter)}
                isSelected={counter.key === selectedCounter.key}
                onSelect={() => selectCounter(counter.key)}
              />
            </View>
            {counter.presetId === null && (
              <IconButton
                icon="pen"
                variant="muted"
                label={t('tasbih.phrases.edit', { label: counter.label })}
                onPress={() => setDraft({ counter })}
              />
            )}
          </View>
        ))}
      </View>
      <ListCard>
        <SwitchRow
          title={t('tasbih.phrases.pulse')}
          subtitle={t('tasbih.phrases.pulseHint')}
          value={pulsesOnEveryTap}
          onChange={(value) => updatePreferences({ pulsesOnEveryTap: value })}
        />
      </ListCard>
    </Sheet>
  );
}
