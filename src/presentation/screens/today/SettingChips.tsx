import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { MethodSheet } from '../settings/MethodSheet';

interface SettingChipProps {
  icon: string;
  text: string;
  label: string;
  onPress: () => void;
}

function SettingChip({ icon, text, label, onPress }: SettingChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 shrink justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-surface px-3 py-1">
        <Icon source={icon} size={12} color="textSecondary" />
        <Text
          variant="caption"
          weight="semibold"
          color="textSecondary"
          numberOfLines={1}
          className="shrink"
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

/** Shows which location and method the times are for, and opens each for change. */
export function SettingChips({ settings }: { settings: LocatedSettings }): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  const method = t(`settings.method.names.${settings.method}`);
  return (
    <View className="flex-row justify-center gap-2 px-1">
      <SettingChip
        icon="location-dot"
        text={settings.placeName}
        label={t('today.changeLocation', { placeName: settings.placeName })}
        onPress={() => navigation.navigate('Location')}
      />
      <SettingChip
        icon="mosque"
        text={method}
        label={t('today.changeMethod', { method })}
        onPress={() => setIsChoosingMethod(true)}
      />
      {isChoosingMethod && <MethodSheet onClose={() => setIsChoosingMethod(false)} />}
    </View>
  );
}
