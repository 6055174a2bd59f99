import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  /** Omit it if adjacent text states the same value. */
  label?: string;
  className?: string;
}

export function ProgressBar({ fraction, label, className = '' }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-1.5 overflow-hidden rounded-full bg-border ${className}`}
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
