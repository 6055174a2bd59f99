import { use, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RevealErrorContext } from './ErrorScrollView';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  isLabelHidden?: boolean;
}

/** A label above any form control, and its hint or error beneath. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden = false,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const revealError = use(RevealErrorContext);
  const errorView = useRef<ComponentRef<typeof View>>(null);
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View
          ref={errorView}
          onLayout={() => errorView.current && revealError?.(errorView.current)}
          className="flex-row items-center gap-1.5"
        >
          <Icon source="circle-exclamation" size={13} color="danger" />
          <Text role="alert" variant="caption" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
