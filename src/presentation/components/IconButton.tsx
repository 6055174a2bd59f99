import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { Icon, type IconSource } from './Icon';

const VARIANTS = {
  surface: { className: 'border border-border bg-surface', color: 'text' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tonal: { className: 'bg-primary-container', color: 'primary' },
  muted: { className: 'bg-surface-muted', color: 'text' },
  plain: { className: '', color: 'text' },
} as const;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isOutlined,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon source={icon} color={color ?? VARIANTS[variant].color} isOutlined={isOutlined} />
    </Pressable>
  );
}
