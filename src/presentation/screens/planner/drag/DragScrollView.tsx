import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type HostInstance } from 'react-native';
import Animated, {
  clamp,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import type { PlannedTask, PlannerDay } from '../../../../core/planner/buildPlannerDay';
import type { Interval } from '../../../../core/planner/taskSchema';
import { useShowSnackbar } from '../../../components/Snackbar';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useTaskActions } from '../taskActions';
import { DragContext, type DragController } from './DragContext';
import { CONTENT_GUTTER, DragOverlay, type DragSession } from './DragOverlay';
import { findDropTarget, listDropTargets, type ViewFrame } from './dropTargets';
import { EMPTY_FRAME, measureView } from './measureView';
import { useInitialScroll } from './useInitialScroll';

interface DragScrollViewProps {
  day: PlannerDay;
  /** The interval to scroll to at first. Undefined scrolls to the top. */
  initialInterval: Interval | undefined;
  /** While true, `initialInterval` is kept at the top as the content grows. */
  isContentPartial: boolean;
  children: ReactNode;
}

/** The scrolling day, in which tasks can be dragged by their handles. */
export function DragScrollView({
  day,
  initialInterval,
  isContentPartial,
  children,
}: DragScrollViewProps): ReactElement {
  const { t } = useFormatters();
  const { hapticFeedback } = useServices();
  const { moveTask } = useTaskActions();
  const showSnackbar = useShowSnackbar();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const contentRef = useRef<HostInstance>(null);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollY.set(contentOffset.y),
  );
  const startPointerY = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [views] = useState(() => new Map<string, HostInstance>());
  const [session, setSession] = useState<DragSession>();
  const pendingSession = useRef<Promise<DragSession>>(undefined);
  const heights = useRef({ viewport: 0, content: 0 });
  const onScrollBeginDrag = useInitialScroll({
    date: day.date,
    scrollRef,
    isContentPartial,
    measureTarget: () =>
      measureView(initialInterval && views.get(initialInterval), contentRef.current),
  });

  // Read through a ref, so that a change of tasks does not re-render every handle.
  const dayRef = useRef(day);
  useLayoutEffect(() => {
    dayRef.current = day;
  }, [day]);

  // A change of date unmounts the dragged handle, which then reports no end.
  useLayoutEffect(
    () => () => {
      pendingSession.current = undefined;
      setSession(undefined);
    },
    [day.date],
  );

  const controller = useMemo<DragController>(() => {
    async function createSession(plannedTask: PlannedTask): Promise<DragSession> {
      const frames = new Map(
        await Promise.all(
          [...views].map(
            async ([key, view]) => [key, await measureView(view, contentRef.current)] as const,
          ),
        ),
      );
      const getFrame = (key: string): ViewFrame => frames.get(key) ?? EMPTY_FRAME;
      // A handle is as tall as its card, and an interval's header is as wide.
      const cardFrame = {
        ...getFrame(plannedTask.task.id),
        width: getFrame(plannedTask.interval).width,
      };
      const { viewport, content } = heights.current;
      return {
        plannedTask,
        cardFrame,
        targets: listDropTargets(dayRef.current, plannedTask, getFrame),
        startY: cardFrame.top + cardFrame.height / 2 - scrollY.get(),
        viewportHeight: viewport,
        maxScrollY: Math.max(0, content - viewport),
      };
    }

    function dropTask({
      plannedTask,
      targets,
      startY,
      viewportHeight,
      cardFrame,
    }: DragSession): void {
      const contentY = clamp(startY + offsetY.get(), 0, viewportHeight) + scrollY.get();
      const moveTarget = findDropTarget(targets, contentY)?.moveTarget;
      const hasLeftCard = contentY < cardFrame.top || contentY > cardFrame.top + cardFrame.height;
      if (moveTarget) moveTask(plannedTask, moveTarget);
      else if (hasLeftCard && plannedTask.startMs !== undefined) {
        showSnackbar({ message: t('planner.notices.keepsTimeOrder') });
      }
    }

    return {
      views,
      startPointerY,
      offsetY,
      isDragging: () => pendingSession.current !== undefined,
      startDrag(plannedTask) {
        hapticFeedback.pulse('medium');
        pendingSession.current = createSession(plannedTask);
        void pendingSession.current.then(setSession);
      },
      // A short drag can end before its measurements arrive.
      endDrag: (isCanceled) =>
        void pendingSession.current?.then((endedSession) => {
          setSession(undefined);
          setTimeout(() => (pendingSession.current = undefined));
          if (!isCanceled) dropTask(endedSession);
        }),
    };
  }, [views, startPointerY, offsetY, scrollY, hapticFeedback, moveTask, showSnackbar, t]);

  return (
    <DragContext value={controller}>
      <View className="flex-1">
        <Animated.ScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          onLayout={({ nativeEvent }) => (heights.current.viewport = nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => (heights.current.content = height)}
          onScrollBeginDrag={onScrollBeginDrag}
        >
          <View
            ref={contentRef}
            collapsable={false}
            className="pb-6"
            style={{ paddingHorizontal: CONTENT_GUTTER }}
          >
            {children}
          </View>
        </Animated.ScrollView>
        {session && <DragOverlay {...{ session, offsetY, scrollY, scrollRef }} />}
      </View>
    </DragContext>
  );
}
