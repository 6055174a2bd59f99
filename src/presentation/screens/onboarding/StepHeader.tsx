import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_HEADER_FONT_SCALE } from '../../theme/typography';

const STEP_COUNT = 3;

interface StepHeaderProps {
  /** From 1. */
  step: number;
  title: string;
  onBack: () => void;
}

export function StepHeader({ step, title, onBack }: StepHeaderProps): ReactElement {
  const { t } = useFormatters();
  useBackHandler(onBack);
  return (
    <View className="gap-1 pb-3 pt-2">
      <View className="flex-row items-center gap-3 pe-16 ps-1">
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('common.actions.back')}
          onPress={onBack}
        />
        <ProgressBar
          fraction={step / STEP_COUNT}
          label={t('onboarding.step', { step, stepCount: STEP_COUNT })}
          className="flex-1"
        />
      </View>
      <Text
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="px-5"
      >
        {title}
      </Text>
    </View>
  );
}
