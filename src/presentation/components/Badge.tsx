import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { TONES, type Tone } from './IconTile';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconSource;
  tone?: Tone;
}

/** A small label that cannot be pressed. */
export function Badge({ label, icon, tone = 'primary' }: BadgeProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View className="shrink flex-row">
      <View
        className={`shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${className}`}
      >
        {icon && <Icon source={icon} size={11} color={color} />}
        <Text variant="caption" weight="semibold" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
