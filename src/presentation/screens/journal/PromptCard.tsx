import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getDailyPromptId } from '../../../core/journal/journalPrompts';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE } from '../../theme/typography';

interface PromptCardProps {
  prompt: string;
  /** Names the card's action. */
  label: string;
  /** False in the editor, where the card does not scroll and must leave room for the text. */
  isLabelVisible?: boolean;
  icon: string;
  onPress: () => void;
}

export function PromptCard({
  prompt,
  label,
  isLabelVisible = false,
  icon,
  onPress,
}: PromptCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${prompt}`}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3 rounded-card bg-accent-container px-4 py-3 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        {isLabelVisible && (
          <Text variant="sectionLabel" color="accent">
            {label}
          </Text>
        )}
        <Text
          isUserText
          variant="rowTitle"
          numberOfLines={isLabelVisible ? undefined : 3}
          maxFontSizeMultiplier={isLabelVisible ? MAX_FONT_SCALE : MAX_HEADER_FONT_SCALE}
        >
          {prompt}
        </Text>
      </View>
      <Icon source={icon} size={14} color="accent" />
    </Pressable>
  );
}

export function DailyPromptCard(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const promptId = getDailyPromptId(useToday());
  return (
    <PromptCard
      isLabelVisible
      icon="pen"
      label={t('journal.dailyPrompt')}
      prompt={t(`journal.prompts.${promptId}`)}
      onPress={() => navigation.navigate('JournalEntry', { promptId })}
    />
  );
}
