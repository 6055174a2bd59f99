import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TONES } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

// `Icon` does not mirror the rotate glyphs, which is correct for a physical direction.
const APPEARANCES = {
  WAITING: { icon: 'compass', tone: 'neutral' },
  TURN_LEFT: { icon: 'rotate-left', tone: 'neutral' },
  TURN_RIGHT: { icon: 'rotate-right', tone: 'neutral' },
  ALIGNED: { icon: 'circle-check', tone: 'primary' },
  APPROXIMATE: { icon: 'circle-question', tone: 'accent' },
} as const;

export function GuidancePill({ status }: { status: keyof typeof APPEARANCES }): ReactElement {
  const { t } = useFormatters();
  const { icon, tone } = APPEARANCES[status];
  const { className, color } = TONES[tone];
  const message = t(`qibla.guidance.${status}`);

  // iOS has no live regions, and a screen reader user cannot follow the needle.
  useEffect(() => {
    if (status !== 'WAITING') AccessibilityInfo.announceForAccessibility(message);
  }, [status, message]);

  return (
    <View
      className={`min-h-11 max-w-full flex-row items-center gap-2 self-center rounded-full px-5 py-2 ${className}`}
    >
      <Icon source={icon} color={color} />
      <Text variant="rowTitle" color={tone === 'neutral' ? 'text' : color} className="shrink">
        {message}
      </Text>
    </View>
  );
}
