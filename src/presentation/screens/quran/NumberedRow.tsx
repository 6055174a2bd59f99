import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../components/Text';

interface NumberedRowProps {
  number: number;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress: () => void;
}

/** A row of the surah list or the juz list. */
export function NumberedRow({
  number,
  title,
  subtitle,
  trailing,
  children,
  onPress,
}: NumberedRowProps): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()} className="px-4 active:bg-surface-muted">
      <View className="min-h-[68px] flex-row items-center gap-3 border-b border-border py-2">
        <View className="min-h-10 min-w-10 items-center justify-center rounded-[14px] bg-primary-container px-1">
          <Text variant="time" color="primary" isTabular>
            {number}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {children}
        </View>
        {trailing}
      </View>
    </Pressable>
  );
}
