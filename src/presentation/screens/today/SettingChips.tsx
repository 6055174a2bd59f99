import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { MethodSheet } from '../settings/MethodSheet';

interface SettingChipProps {
  icon: string;
  text: string;
  label: string;
  /** Decides which chip gives way when both do not fit. */
  className: string;
  onPress: () => void;
}

function SettingChip({ icon, text, label, className, onPress }: SettingChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-11 justify-center active:opacity-60 ${className}`}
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
  const isCompact = useIsCompactLayout();
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  const method = t(`settings.method.names.${settings.method}`);
  return (
    <View className={`flex-row justify-center gap-x-2 px-1 ${isCompact ? 'flex-wrap' : ''}`}>
      <SettingChip
        icon="location-dot"
        className={isCompact ? 'shrink' : 'max-w-[60%]'}
        text={settings.placeName}
        label={t('today.changeLocation', { placeName: settings.placeName })}
        onPress={() => navigation.navigate('Location')}
      />
      <SettingChip
        icon="mosque"
        className="shrink"
        text={method}
        label={t('today.changeMethod', { method })}
        onPress={() => setIsChoosingMethod(true)}
      />
      {isChoosingMethod && <MethodSheet onClose={() => setIsChoosingMethod(false)} />}
    </View>
  );
}
