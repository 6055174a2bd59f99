import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import type { Dhikr } from '../../../data/content/adhkar/Dhikr';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { findDhikrName, formatDhikrSources } from './describeDhikr';
import { DhikrText } from './DhikrText';

interface DhikrCardProps {
  dhikr: Dhikr;
  index: number;
  count: number;
  /** Resolves to whether the count was saved. */
  onChangeCount: (dhikr: Dhikr, delta: 1 | -1) => Promise<boolean>;
  onFinish: (index: number) => void;
}

function CountProgress({ count, repeat }: { count: number; repeat: number }): ReactElement {
  const { t } = useFormatters();
  const isFinished = count >= repeat;
  return (
    <View
      className={`min-h-11 flex-1 flex-row items-center justify-center gap-2 overflow-hidden rounded-full border ${isFinished ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
    >
      {isFinished ? (
        <Icon source="check" size={14} color="onPrimary" />
      ) : (
        <View
          className="absolute bottom-0 start-0 top-0 bg-primary-container"
          style={{ width: `${(count / repeat) * 100}%` }}
        />
      )}
      <Text isTabular variant="rowTitle" weight="bold" color={isFinished ? 'onPrimary' : 'primary'}>
        {t('adhkar.countOfRepeat', { value: count, repeat })}
      </Text>
    </View>
  );
}

export const DhikrCard = memo(function DhikrCard({
  dhikr,
  index,
  count,
  onChangeCount,
  onFinish,
}: DhikrCardProps): ReactElement {
  const { t } = useFormatters();
  const position = index + 1;
  const remainingCount = dhikr.repeat - count;

  async function changeCount(delta: 1 | -1): Promise<void> {
    if (!(await onChangeCount(dhikr, delta))) return;
    // A live region would also speak when the list recycles this card for another dhikr.
    const value = Math.min(dhikr.repeat, count + delta);
    AccessibilityInfo.announceForAccessibility(
      t('adhkar.countOfRepeat', { value, repeat: dhikr.repeat }),
    );
    if (delta === remainingCount) onFinish(index);
  }

  return (
    <View className="px-4 pb-3">
      <Pressable
        role="button"
        testID={`dhikr-${dhikr.id}`}
        onPress={() => changeCount(1)}
        className={`gap-2 rounded-card border bg-surface p-4 active:bg-primary-container ${remainingCount === 0 ? 'border-primary' : 'border-border'}`}
      >
        <View className="flex-row items-center gap-2">
          <Badge label={String(position)} tone="neutral" />
          <Text weight="semibold" className="flex-1">
            {findDhikrName(t, dhikr.id)}
          </Text>
          {/* The count of a long dhikr is below the screen's edge, so the badge counts down too. */}
          <Badge
            icon={remainingCount === 0 ? 'check' : undefined}
            label={
              count > 0 && remainingCount > 0
                ? t('adhkar.remaining', { remainingCount })
                : t('adhkar.repeat', { count: dhikr.repeat })
            }
          />
        </View>
        <DhikrText dhikr={dhikr} />
        <Text variant="caption" color="textSecondary">
          {formatDhikrSources(t, dhikr)}
        </Text>
        <View className="flex-row pe-[52px] pt-1">
          <CountProgress count={count} repeat={dhikr.repeat} />
        </View>
      </Pressable>
      {/* A sibling above the card, because a control must not contain another. */}
      <View className="absolute bottom-[29px] end-[33px]">
        <IconButton
          icon="minus"
          variant="muted"
          label={t('adhkar.decrement', { position })}
          isDisabled={count === 0}
          onPress={() => changeCount(-1)}
        />
      </View>
    </View>
  );
});
