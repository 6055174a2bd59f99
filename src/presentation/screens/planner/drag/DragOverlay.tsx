import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedStyle,
  useFrameCallback,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

import type { PlannedTask } from '../../../../core/planner/buildPlannerDay';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { CATEGORY_STYLES } from '../categoryStyles';
import { calculateScrollSpeed } from './calculateScrollSpeed';
import { findDropTarget, type DropTarget, type ViewFrame } from './dropTargets';

export const CONTENT_GUTTER = 16;
const PREVIEW_HEIGHT = 48;
/** Leaves the start of the drop indicator uncovered. */
const PREVIEW_INSET = 40;

export interface DragSession {
  plannedTask: PlannedTask;
  cardFrame: ViewFrame;
  targets: DropTarget[];
  /** The card's center in the viewport at pick-up. */
  startY: number;
  viewportHeight: number;
  maxScrollY: number;
}

interface DragOverlayProps {
  session: DragSession;
  offsetY: SharedValue<number>;
  scrollY: SharedValue<number>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** Draws the lifted task and its drop position, and auto-scrolls, all on the UI thread. */
export function DragOverlay({
  session,
  offsetY,
  scrollY,
  scrollRef,
}: DragOverlayProps): ReactElement {
  const { plannedTask, cardFrame, targets, startY, viewportHeight, maxScrollY } = session;
  const { top, width, height } = cardFrame;
  const { icon, color } = CATEGORY_STYLES[plannedTask.task.category];

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const speed = calculateScrollSpeed(startY, offsetY.get(), viewportHeight);
    if (speed === 0) return;
    const nextScrollY = clamp(scrollY.get() + speed * (timeSincePreviousFrame ?? 0), 0, maxScrollY);
    scrollTo(scrollRef, 0, nextScrollY, false);
  });

  const sourceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: top - scrollY.get() }],
  }));
  const indicatorStyle = useAnimatedStyle(() => {
    const target = findDropTarget(
      targets,
      clamp(startY + offsetY.get(), 0, viewportHeight) + scrollY.get(),
    );
    return {
      opacity: target ? 1 : 0,
      transform: [{ translateY: (target?.indicatorY ?? 0) - scrollY.get() }],
    };
  });
  const previewStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: clamp(
          startY + offsetY.get() - PREVIEW_HEIGHT / 2,
          0,
          viewportHeight - PREVIEW_HEIGHT,
        ),
      },
    ],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.layer, { width, height }, sourceStyle]}>
        <View className="-my-px flex-1 bg-background opacity-70" />
      </Animated.View>
      <Animated.View testID="drop-indicator" style={[styles.layer, { width }, indicatorStyle]}>
        <View className="-mt-[5px] flex-row items-center">
          <View className="-ms-1.5 h-2.5 w-2.5 rounded-full bg-primary" />
          <View className="h-[3px] flex-1 rounded-e-full bg-primary" />
        </View>
      </Animated.View>
      <Animated.View
        style={[
          styles.layer,
          { width: width - PREVIEW_INSET, height: PREVIEW_HEIGHT },
          previewStyle,
        ]}
      >
        <View className="flex-1 flex-row items-center gap-2 rounded-control border-2 border-primary bg-surface px-3.5">
          <Icon source={icon} size={13} color={color} />
          <Text isUserText variant="rowTitle" numberOfLines={1} className="flex-1">
            {plannedTask.task.title}
          </Text>
          <Icon source="grip-lines" size={15} color="primary" />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute', top: 0, end: CONTENT_GUTTER },
});
