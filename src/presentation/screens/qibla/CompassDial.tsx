import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { calculateTurnDegrees } from '../../../core/qibla/angles';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { TextVariant } from '../../theme/typography';
import { CompassFace } from './CompassFace';

const CARDINAL_DEGREES = [
  ['north', 0],
  ['east', 90],
  ['south', 180],
  ['west', 270],
] as const;
const MIN_SIZE = 220;
const MAX_SIZE = 520;
/** Fractions of the dial's size. */
const MARKER_ORBIT = 0.358;
const MARKER_SIZE = 0.135;
/** A cardinal label closer than this to the Qibla would lie partly under the Kaaba marker. */
const MARKER_CLEARANCE_DEGREES = 18;

/** The Arabic labels are whole words, and must fit between the ticks and the inner circle. */
function getLabelVariant(size: number, isArabic: boolean): TextVariant {
  if (size >= 440) return isArabic ? 'screenTitle' : 'headline';
  if (!isArabic) return 'body';
  return size >= 300 ? 'caption' : 'small';
}

interface DialProps {
  headingDegrees: SharedValue<number>;
  bearingDegrees: number;
}

/** Keeps its content upright at `bearingDegrees`. It uses only transforms, which RTL does not mirror. */
function DialMarker({
  headingDegrees,
  bearingDegrees,
  radius,
  children,
}: DialProps & { radius: number; children: ReactNode }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const degrees = bearingDegrees - headingDegrees.get();
    return {
      transform: [
        { rotate: `${degrees}deg` },
        { translateY: -radius },
        { rotate: `${-degrees}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.marker, animatedStyle]}>{children}</Animated.View>;
}

export function CompassDial({
  headingDegrees,
  bearingDegrees,
  hasHeading,
  isAligned,
}: DialProps & { hasHeading: boolean; isAligned: boolean }): ReactElement {
  const { t, language } = useFormatters();
  const { width, height } = useWindowDimensions();
  const size = Math.max(MIN_SIZE, Math.min(width - 64, height * 0.42, MAX_SIZE));
  const markerProps = { headingDegrees, radius: size * MARKER_ORBIT };
  const visibleCardinals = CARDINAL_DEGREES.filter(
    ([, degrees]) =>
      Math.abs(calculateTurnDegrees(degrees, bearingDegrees)) > MARKER_CLEARANCE_DEGREES,
  );
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDegrees.get()}deg` }],
  }));

  return (
    <View accessible role="img" aria-label={t('qibla.compass')} className="items-center">
      <Icon source="caret-down" size={20} color={isAligned ? 'primary' : 'textSecondary'} />
      <View
        testID="compass-dial"
        className="items-center justify-center"
        style={{ width: size, height: size }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
          <CompassFace
            size={size}
            needleDegrees={hasHeading ? bearingDegrees : null}
            isAligned={isAligned}
          />
        </Animated.View>
        {hasHeading &&
          visibleCardinals.map(([name, degrees]) => (
            <DialMarker key={name} {...markerProps} bearingDegrees={degrees}>
              <Text
                variant={getLabelVariant(size, language === 'ar')}
                weight="bold"
                color={name === 'north' ? 'danger' : 'textSecondary'}
                maxFontSizeMultiplier={1.2}
              >
                {t(`qibla.cardinals.${name}`)}
              </Text>
            </DialMarker>
          ))}
        {hasHeading && (
          <DialMarker {...markerProps} bearingDegrees={bearingDegrees}>
            <View
              testID="kaaba-marker"
              className="items-center justify-center rounded-full bg-primary"
              style={{ width: size * MARKER_SIZE, height: size * MARKER_SIZE }}
            >
              <Icon source="kaaba" size={(size * MARKER_SIZE) / 2.2} color="onPrimary" />
            </View>
          </DialMarker>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute' } });
