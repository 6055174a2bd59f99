import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { IconButton } from './IconButton';
import { TONES, type Tone } from './IconTile';
import { Text } from './Text';

export interface NoticeProps {
  message: string;
  icon?: IconSource;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A candidate for Today's notice area. */
export interface NoticeItem extends NoticeProps {
  id: string;
}

/** One sentence, with at most one action. */
export function Notice({
  message,
  icon = 'circle-info',
  tone = 'neutral',
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useFormatters();
  return (
    <View className={`flex-row gap-3 rounded-control ps-4 ${TONES[tone].className}`}>
      <View className="h-[46px] w-4 items-center justify-center">
        <Icon source={icon} color={TONES[tone].color} />
      </View>
      <View
        className={`flex-1 items-start pt-3 ${action ? '' : 'pb-3'} ${onDismiss ? '' : 'pe-4'}`}
      >
        <Text aria-live="polite">{message}</Text>
        {action && <Button variant="text" className="-ms-1" {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="xmark"
          variant="plain"
          color="textSecondary"
          label={t('common.actions.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
