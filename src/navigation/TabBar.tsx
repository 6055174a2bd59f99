import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../presentation/components/Icon';
import { Text } from '../presentation/components/Text';
import { useFormatters } from '../presentation/hooks/useFormatters';
import type { TabParams } from '../presentation/routeParams';

const TAB_ICONS: Record<keyof TabParams, string> = {
  Today: 'mosque',
  Planner: 'list-check',
  Habits: 'seedling',
  Quran: 'book-quran',
  More: 'ellipsis',
};

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onSelect: (name: keyof TabParams) => void;
}

function TabButton({ name, isSelected, onSelect }: TabButtonProps): ReactElement {
  const label = useFormatters().t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      className="min-h-14 flex-1 items-center justify-center gap-1 pb-1.5 pt-2.5 active:opacity-60"
    >
      <Icon source={TAB_ICONS[name]} size={20} color={color} />
      <Text
        variant="small"
        weight={isSelected ? 'bold' : 'semibold'}
        color={color}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}
