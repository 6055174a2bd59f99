import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that is an action and not a choice. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
  icon?: IconSource;
  iconColor?: ColorToken;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'radio',
  icon,
  iconColor = 'textSecondary',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const visibleIcon = isSelected ? 'check' : icon;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-4 py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary-container' : 'border-outline bg-surface'}`}
    >
      {visibleIcon && (
        <Icon source={visibleIcon} size={13} color={isSelected ? 'primary' : iconColor} />
      )}
      <Text weight="semibold" color={isSelected ? 'primary' : 'text'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
