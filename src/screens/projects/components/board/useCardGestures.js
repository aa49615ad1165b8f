import {getNextStatus} from '@kaambahi/domain/projects/status';
import {useCallback, useMemo, useState} from 'react';
import {Animated} from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import {createTouchTracker} from './touchTracker';

export const SWIPE_COMMIT_DISTANCE = 112;

const LONG_PRESS_MS = 300;
const SWIPE_START_DISTANCE = 16;
// Below both platforms' scroll thresholds, so that the grip wins against its column.
const GRIP_START_DISTANCE = 6;

const toPanCallbacks = dragHandlers => ({
  onActivate: dragHandlers.startDrag,
  onUpdate: dragHandlers.updateDrag,
  onDeactivate: dragHandlers.endDrag,
});

export function useGripGesture(task, dragHandlers) {
  const [tracker] = useState(createTouchTracker);
  const gesture = usePanGesture(
    tracker.buildPanConfig({
      ...toPanCallbacks(dragHandlers),
      findTask: () => task,
      minDistance: GRIP_START_DISTANCE,
    }),
  );

  return {gesture, guardPress: tracker.guardPress};
}

function useLongPressGesture({tracker, findTask, isEditable, dragHandlers}) {
  const config = useMemo(
    () =>
      tracker.buildPanConfig({
        ...toPanCallbacks(dragHandlers),
        findTask,
        enabled: isEditable,
        activateAfterLongPress: LONG_PRESS_MS,
      }),
    [tracker, findTask, isEditable, dragHandlers],
  );

  return usePanGesture(config);
}

/** `swipe` is `{taskId, translateX}` until the card has returned or left. */
function useSwipeGesture({tracker, findTask, isEditable, status, moveTask}) {
  const [swipe, setSwipe] = useState(null);

  const config = useMemo(() => {
    const nextStatus = getNextStatus(status);
    const translateX = new Animated.Value(0);

    return tracker.buildPanConfig({
      findTask,
      enabled: isEditable && nextStatus !== undefined,
      activeOffsetX: SWIPE_START_DISTANCE,
      failOffsetY: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
      onActivate(task) {
        // Stops the previous card's spring, whose end would clear this swipe.
        translateX.setValue(0);
        setSwipe({taskId: task.id, translateX});
      },
      onUpdate: (task, {translationX}) =>
        translateX.setValue(Math.max(0, translationX)),
      async onDeactivate(task, {translationX, canceled}) {
        if (!canceled && translationX >= SWIPE_COMMIT_DISTANCE) {
          await moveTask(task, {status: nextStatus});
        }
        Animated.spring(translateX, {
          toValue: 0,
          overshootClamping: true,
          useNativeDriver: true,
        }).start(({finished}) => finished && setSwipe(null));
      },
    });
  }, [tracker, findTask, isEditable, status, moveTask]);

  return {swipe, swipeGesture: usePanGesture(config)};
}

/** Returns one gesture that holds or swipes any of a column's cards, so that a card is cheap to mount. */
export function useColumnGestures(column) {
  const {status, dragHandlers} = column;
  const [tracker] = useState(createTouchTracker);
  const findTask = useCallback(
    ({y}) => dragHandlers.findTaskAt(status, y),
    [dragHandlers, status],
  );
  const options = {...column, tracker, findTask};
  const longPressGesture = useLongPressGesture(options);
  const {swipe, swipeGesture} = useSwipeGesture(options);
  const gesture = useCompetingGestures(longPressGesture, swipeGesture);

  return {gesture, swipe, guardPress: tracker.guardPress};
}
