import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/motion';

interface EnterTransitionProps {
  /** How far below its final position the content starts. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in when it mounts. */
export function EnterTransition({
  offsetY = 0,
  style,
  children,
}: EnterTransitionProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
