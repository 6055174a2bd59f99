import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';

export const TONES = {
  primary: { className: 'bg-primary-container', color: 'primary' },
  accent: { className: 'bg-accent-container', color: 'accent' },
  neutral: { className: 'bg-surface-muted', color: 'textSecondary' },
  danger: { className: 'bg-surface-muted', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge = false }: IconTileProps): ReactElement {
  const sizeClassName = isLarge ? 'h-[72px] w-[72px] rounded-sheet' : 'h-11 w-11 rounded-[14px]';
  return (
    <View className={`items-center justify-center ${sizeClassName} ${TONES[tone].className}`}>
      <Icon source={icon} size={isLarge ? 30 : 18} color={TONES[tone].color} />
    </View>
  );
}
