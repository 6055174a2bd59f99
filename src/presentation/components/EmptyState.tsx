import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconSource } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-4 px-6 py-8">
      <IconTile icon={icon} tone={tone} isLarge />
      <View className="max-w-80 gap-1">
        {title && (
          <Text role="heading" variant="screenTitle" align="center">
            {title}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
