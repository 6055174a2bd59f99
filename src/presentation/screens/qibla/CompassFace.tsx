import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '../../../core/prayer/solarPosition';
import { useTheme } from '../../theme/ThemeProvider';

/** Draws the ticks from radius 95 inward, in a view box whose dial has radius 100. */
function createTickPath(stepDegrees: number, innerRadius: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const angle = index * stepDegrees * RADIANS_PER_DEGREE;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(95)}L${formatPoint(innerRadius)}`;
  }).join('');
}

const MINOR_TICK_PATH = createTickPath(5, 91);
const MAJOR_TICK_PATH = createTickPath(30, 87);

interface CompassFaceProps {
  size: number;
  /** Null hides the needle. */
  needleDegrees: number | null;
  isAligned: boolean;
}

/** The dial and needle, with true north at the top. */
export function CompassFace({ size, needleDegrees, isAligned }: CompassFaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-101 -101 202 202" style={StyleSheet.absoluteFill}>
      <Circle
        r={100}
        fill={colors.surface}
        stroke={isAligned ? colors.primary : colors.border}
        strokeWidth={isAligned ? 1.5 : 0.75}
      />
      <Path d={MINOR_TICK_PATH} stroke={colors.border} strokeWidth={1} strokeLinecap="round" />
      <Path d={MAJOR_TICK_PATH} stroke={colors.outline} strokeWidth={1.2} strokeLinecap="round" />
      <Circle r={56} fill={isAligned ? colors.primaryContainer : colors.surfaceMuted} />
      {needleDegrees !== null && (
        <G transform={`rotate(${needleDegrees.toFixed(2)})`}>
          <Path d="M0 -54L10 0H-10Z" fill={colors.primary} />
          <Path d="M0 35L10 0H-10Z" fill={colors.outline} opacity={0.55} />
          <Circle r={4.5} fill={colors.surface} stroke={colors.primary} strokeWidth={2} />
        </G>
      )}
    </Svg>
  );
}
