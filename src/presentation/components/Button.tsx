import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const FILLED_CLASS_NAME = 'min-h-[52px] px-5 py-2';
const VARIANTS = {
  primary: { className: `${FILLED_CLASS_NAME} bg-primary`, color: 'onPrimary' },
  tonal: { className: `${FILLED_CLASS_NAME} bg-primary-container`, color: 'primary' },
  outline: { className: `${FILLED_CLASS_NAME} border border-outline`, color: 'text' },
  danger: { className: `${FILLED_CLASS_NAME} border border-danger`, color: 'danger' },
  text: { className: 'min-h-11 min-w-11 px-1', color: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  /** For screen readers, where `label` is ambiguous out of context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isText = variant === 'text';
  // A filled button's label wraps at large text sizes, which would strand the icon at the edge.
  const isCompact = useIsCompactLayout();
  const hasIcon = !isBusy && (isText || !isCompact);
  const color = isDisabled ? 'textSecondary' : VARIANTS[variant].color;
  const variantClassName =
    isDisabled && !isText ? `${FILLED_CLASS_NAME} bg-surface-muted` : VARIANTS[variant].className;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control active:opacity-70 ${variantClassName} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && hasIcon && <Icon source={icon} size={isText ? 13 : 16} color={color} />}
      <Text
        variant={isText ? 'body' : 'rowTitle'}
        weight={isText ? 'semibold' : 'bold'}
        color={color}
        align={isText ? 'start' : 'center'}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
