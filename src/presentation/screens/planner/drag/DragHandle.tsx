import { memo, useDeferredValue, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTaskActions, type TaskItem } from '../taskActions';
import { useDragController, useMeasuredView } from './DragContext';

/** Below the 8 to 10 points at which a scroll view takes the touch on Android and iOS. */
const ACTIVATION_DISTANCE = 5;

interface DragHandleProps {
  item: TaskItem;
}

function DragDetector({
  item,
  children,
}: DragHandleProps & { children: ReactElement }): ReactElement {
  const { startPointerY, offsetY, startDrag, endDrag } = useDragController();
  const pickUpTask = (): void => startDrag(item);

  // `absoluteY` is used because the handle's own coordinates shift during auto-scroll.
  const gesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: ({ absoluteY }) => {
      'worklet';
      startPointerY.set(absoluteY);
    },
    onActivate: ({ absoluteY }) => {
      'worklet';
      offsetY.set(absoluteY - startPointerY.get());
      scheduleOnRN(pickUpTask);
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      offsetY.set(absoluteY - startPointerY.get());
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(endDrag, canceled);
    },
  });

  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

const HandleButton = memo(function HandleButton({
  item,
  isDraggable,
}: DragHandleProps & { isDraggable: boolean }): ReactElement {
  const { t } = useFormatters();
  const { runTaskAction } = useTaskActions();
  const { isDragging } = useDragController();
  const viewRef = useMeasuredView(item.task.id);
  const button = (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={t('planner.task.options', { title: item.task.title })}
      accessibilityHint={t('planner.task.optionsHint')}
      onPress={() => !isDragging() && runTaskAction('openMenu', item)}
      className="w-11 items-center justify-center active:bg-surface-muted"
    >
      <Icon source="grip-lines" size={15} color="outline" />
    </Pressable>
  );
  return isDraggable ? <DragDetector item={item}>{button}</DragDetector> : button;
});

/** A tap opens the task's menu and a vertical pan drags it. The rest of the card scrolls. */
export function DragHandle({ item }: DragHandleProps): ReactElement {
  // A gesture handler draws nothing and is slow to create or update, so both follow the paint.
  const paintedItem = useDeferredValue<TaskItem | null>(item, null);
  return <HandleButton item={paintedItem ?? item} isDraggable={paintedItem !== null} />;
}
