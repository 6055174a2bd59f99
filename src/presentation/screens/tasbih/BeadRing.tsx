import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { createBeadPath } from './beadPaths';

const CENTER = 160;
const RING_RADIUS = 146;
const DISC_RADIUS = 122;
/** Above this target, one bead stands for more than one count. */
const MAX_BEAD_COUNT = 100;
const MAX_BEAD_RADIUS = 8.5;
/** The part of its share of the circumference that a bead fills. */
const BEAD_FILL_RATIO = 0.72;
const CURRENT_BEAD_SCALE = 1.35;
const MAX_NUMERAL_COUNT = 999;
const MIN_TABLET_WIDTH = 600;

/** Shrinks to the height that its parent leaves. */
export function BeadRing({ count, target }: { count: number; target: number }): ReactElement {
  const { t, formatInteger } = useFormatters();
  const { colors } = useTheme();
  const isTablet = useWindowDimensions().width >= MIN_TABLET_WIDTH;
  const beadCount = Math.min(target, MAX_BEAD_COUNT);
  const { ring, beadRadius, beadPaths } = useMemo(() => {
    const ring = { centerX: CENTER, centerY: CENTER, ringRadius: RING_RADIUS, beadCount };
    const fittingRadius = (BEAD_FILL_RATIO * Math.PI * RING_RADIUS) / beadCount;
    const beadRadius = Math.min(MAX_BEAD_RADIUS, fittingRadius);
    const beadPaths = Array.from({ length: beadCount }, (_, index) =>
      createBeadPath(ring, index, beadRadius),
    );
    return { ring, beadRadius, beadPaths };
  }, [beadCount]);
  const filledCount = Math.floor((Math.min(count, target) * beadCount) / target);
  // Past the target, the enlarged bead keeps moving around the full ring.
  const currentIndex = count > target ? (count - 1) % beadCount : filledCount - 1;

  return (
    <View
      className={`w-full shrink items-center justify-center ${isTablet ? 'h-[480px]' : 'h-80'}`}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${2 * CENTER} ${2 * CENTER}`}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={DISC_RADIUS}
            fill={colors.surface}
            stroke={colors.border}
          />
          <Path d={beadPaths.join('')} fill={colors.border} />
          {filledCount > 0 && (
            <>
              <Path d={beadPaths.slice(0, filledCount).join('')} fill={colors.primary} />
              <Path
                d={createBeadPath(ring, currentIndex, beadRadius * CURRENT_BEAD_SCALE)}
                fill={colors.primary}
              />
            </>
          )}
        </Svg>
      </View>
      <Text
        isTabular
        aria-live="polite"
        variant={count > MAX_NUMERAL_COUNT ? 'display' : 'numeral'}
        maxFontSizeMultiplier={1}
      >
        {formatInteger(count)}
      </Text>
      <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('tasbih.ofTarget', { target: formatInteger(target) })}
      </Text>
    </View>
  );
}
