import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AFTER_PRAYER_STEPS } from '../../../core/tasbih/tasbihCounters';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

/** The three parts of the after-prayer sequence. `count` is the total of all three. */
export function SequenceProgress({ count }: { count: number }): ReactElement {
  const { t } = useFormatters();
  return (
    <View className="min-h-[52px] flex-row items-center gap-2">
      {AFTER_PRAYER_STEPS.map(({ phraseId, start, target }) => (
        <View key={phraseId} className="flex-1 gap-1.5">
          <ProgressBar fraction={(count - start) / target} />
          <Text
            variant="caption"
            color={count >= start ? 'primary' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {t(`tasbih.presets.${phraseId}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
