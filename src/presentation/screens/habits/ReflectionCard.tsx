import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { ReflectionSheet, type WeekReflection } from './ReflectionSheet';

export function ReflectionCard(reflection: WeekReflection): ReactElement {
  const { t } = useFormatters();
  // The sheet keeps the week in which it opened, also if a link changes `reflection` meanwhile.
  const [draft, setDraft] = useState<WeekReflection>();
  const label = t('habits.reflection.field');
  const visibleText = reflection.text || t('habits.reflection.prompt');
  return (
    <Section label={label}>
      <Pressable
        role="button"
        aria-label={`${label}, ${visibleText}`}
        onPress={() => setDraft(reflection)}
        className="min-h-24 flex-row gap-3 rounded-card bg-accent-container p-4 active:opacity-70"
      >
        <Text
          isUserText={reflection.text !== ''}
          color={reflection.text ? 'text' : 'textSecondary'}
          className="flex-1"
        >
          {visibleText}
        </Text>
        <View className="pt-1">
          <Icon source="pen" size={14} color="accent" />
        </View>
      </Pressable>
      {draft && <ReflectionSheet {...draft} onClose={() => setDraft(undefined)} />}
    </Section>
  );
}
