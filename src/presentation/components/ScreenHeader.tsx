import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <Text
        role="heading"
        variant="tabTitle"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

interface ScreenHeaderProps extends TabHeaderProps {
  subtitle?: string;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-2 py-2 pe-4 ps-1">
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('common.actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        <Text
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            color="textSecondary"
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
