import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { isRtlLanguage } from '../../../core/i18n/languages';
import { TIME_NAMES } from '../../../core/prayer/prayerNames';
import { useLanguage } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';

const HEIGHT = 116;
const MAX_WIDTH = 420;
/** The screen's gutters, and the card's border and padding. */
const HORIZONTAL_INSET = 50;
const MARGIN = 18;
const SEGMENT_COUNT = 48;
/** The horizontal position of each of the six times, from 0 to 1. Dhuhr is at the top. */
const TIME_FRACTIONS = [0, 0.15, 0.5, 0.68, 0.85, 1];
const LAST_TIME_INDEX = TIME_NAMES.length - 1;

function getProgressFraction(progress: number): number {
  const index = Math.floor(progress);
  const start = TIME_FRACTIONS[index] ?? 1;
  const end = TIME_FRACTIONS[index + 1] ?? 1;
  return start + (end - start) * (progress - index);
}

/** `progress` comes from `calculateDayProgress`. The sun is drawn from Fajr until Isha. */
export function SunArc({ progress }: { progress: number | null }): ReactElement {
  const { colors } = useTheme();
  const isRtl = isRtlLanguage(useLanguage());
  const width = Math.min(useWindowDimensions().width - HORIZONTAL_INSET, MAX_WIDTH);
  const elapsedFraction = getProgressFraction(progress ?? 0);

  function getPoint(fraction: number): { cx: number; cy: number } {
    return {
      cx: MARGIN + (isRtl ? 1 - fraction : fraction) * (width - 2 * MARGIN),
      cy: HEIGHT - MARGIN - Math.sin(fraction * Math.PI) * (HEIGHT - 2 * MARGIN),
    };
  }

  function getPolylinePoints(start: number, end: number): string {
    return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
      const { cx, cy } = getPoint(start + ((end - start) * index) / SEGMENT_COUNT);
      return `${cx.toFixed(2)},${cy.toFixed(2)}`;
    }).join(' ');
  }

  return (
    <View aria-hidden className="items-center">
      <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round">
        <Polyline
          points={getPolylinePoints(elapsedFraction, 1)}
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeDasharray="1.5 6"
        />
        <Polyline
          points={getPolylinePoints(0, elapsedFraction)}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
        {TIME_FRACTIONS.map((fraction, index) => {
          const hasBegun = progress !== null && progress >= index;
          return (
            <Circle
              key={fraction}
              {...getPoint(fraction)}
              r={4.25}
              fill={hasBegun ? colors.primary : colors.surface}
              stroke={hasBegun ? colors.primary : colors.outline}
              strokeWidth={1.5}
            />
          );
        })}
        {progress !== null && progress < LAST_TIME_INDEX && (
          <>
            <Circle {...getPoint(elapsedFraction)} r={15} fill={colors.sun} opacity={0.25} />
            <Circle {...getPoint(elapsedFraction)} r={8.5} fill={colors.sun} />
          </>
        )}
      </Svg>
    </View>
  );
}
