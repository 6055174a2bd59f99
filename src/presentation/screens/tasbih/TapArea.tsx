import type { ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

import { getCurrentStep, type TasbihCounter } from '../../../core/tasbih/tasbihCounters';
import { countTasbihTap } from '../../../domain/tasbih/countTasbihTap';
import { Text } from '../../components/Text';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { BeadRing } from './BeadRing';
import { PhraseHeading } from './PhraseHeading';

/** It is not inside a scroll view, which would cancel a tap that slides. */
export function TapArea({ counter }: { counter: TasbihCounter }): ReactElement {
  const { t } = useFormatters();
  const countTap = useDomainAction(countTasbihTap);
  const { phraseId, count, target } = getCurrentStep(counter);
  const finishedKey = counter.presetId === 'afterPrayer' ? 'sequenceFinished' : 'targetReached';
  const isFinished = count >= target;

  // Pressable reports touches that overlap in time as one press, so each further finger is
  // counted here. The children take no touches, so every touch inside has the same target.
  function countOverlappingTouch({ nativeEvent }: GestureResponderEvent): void {
    const touches = Array.from(nativeEvent.touches);
    if (touches.filter((touch) => touch.target === nativeEvent.target).length > 1) {
      void countTap(counter.key);
    }
  }

  return (
    <Pressable
      role="button"
      testID="tasbih-tap-area"
      onPress={() => countTap(counter.key)}
      onTouchStart={countOverlappingTouch}
      className="flex-1 px-4 active:opacity-80"
    >
      <View className="flex-1 items-center justify-evenly gap-2" style={{ pointerEvents: 'none' }}>
        <PhraseHeading phraseId={phraseId} label={counter.label} />
        <BeadRing count={count} target={target} />
        <Text
          variant="caption"
          color={isFinished ? 'primary' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {t(`tasbih.${isFinished ? finishedKey : 'hint'}`)}
        </Text>
      </View>
    </Pressable>
  );
}
