import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { IsoDate } from '../../../core/time/isoDate';
import { intentionCollection } from '../../../data/collections/today';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { IntentionSheet } from './IntentionSheet';

export function IntentionCard(): ReactElement {
  const { t } = useFormatters();
  const today = useToday();
  const intentions = useRecords(intentionCollection, { start: today, end: today });
  // The sheet keeps the date on which it opened, also if midnight passes meanwhile.
  const [draft, setDraft] = useState<{ date: IsoDate; initialText: string }>();
  const text = intentions?.[0]?.text;
  const visibleText = intentions ? (text ?? t('today.intention.prompt')) : ' ';
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('today.intention.title')}, ${visibleText}`}
        disabled={!intentions}
        onPress={() => setDraft({ date: today, initialText: text ?? '' })}
        className="flex-row items-center gap-4 rounded-card bg-accent-container px-4 py-3 active:opacity-70"
      >
        <Icon source="feather" size={18} color="accent" />
        <View className="flex-1">
          <Text variant="sectionLabel" color="accent">
            {t('today.intention.title')}
          </Text>
          <Text isUserText color={text ? 'text' : 'textSecondary'}>
            {visibleText}
          </Text>
        </View>
      </Pressable>
      {draft && <IntentionSheet {...draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}
