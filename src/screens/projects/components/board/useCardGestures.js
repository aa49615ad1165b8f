import {getNextStatus} from '@kaambahi/domain/projects/status';
import {useRef, useState} from 'react';
import {Animated} from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';

export const SWIPE_COMMIT_DISTANCE = 104;

const LONG_PRESS_MS = 300;
const SWIPE_START_DISTANCE = 16;
// Below both platforms' scroll thresholds, so that the grip wins against its column.
const GRIP_START_DISTANCE = 6;

export function useCardGestures({task, isEditable, dragHandlers, moveTask}) {
  const [swipeX] = useState(() => new Animated.Value(0));
  const hasActivatedRef = useRef(false);
  const nextStatus = getNextStatus(task.status);

  const buildConfig = ({onActivate, ...config}) => ({
    disableReanimated: true,
    enabled: isEditable,
    onBegin() {
      hasActivatedRef.current = false;
    },
    onActivate(event) {
      hasActivatedRef.current = true;
      onActivate?.(event);
    },
    ...config,
  });
  const dragConfig = buildConfig({
    onActivate: event => dragHandlers.startDrag(task, event),
    onUpdate: event => dragHandlers.updateDrag(task, event),
    onDeactivate: event => dragHandlers.endDrag(task, event),
  });

  const gripGesture = usePanGesture({
    ...dragConfig,
    minDistance: GRIP_START_DISTANCE,
  });
  const longPressGesture = usePanGesture({
    ...dragConfig,
    activateAfterLongPress: LONG_PRESS_MS,
  });
  const swipeGesture = usePanGesture(
    buildConfig({
      enabled: isEditable && nextStatus !== undefined,
      activeOffsetX: SWIPE_START_DISTANCE,
      failOffsetY: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
      onUpdate: ({translationX}) => swipeX.setValue(Math.max(0, translationX)),
      async onDeactivate({translationX, canceled}) {
        if (!canceled && translationX >= SWIPE_COMMIT_DISTANCE) {
          await moveTask(task, {status: nextStatus});
        }
        Animated.spring(swipeX, {
          toValue: 0,
          overshootClamping: true,
          useNativeDriver: true,
        }).start();
      },
    }),
  );

  return {
    swipeX,
    gripGesture,
    cardGesture: useCompetingGestures(longPressGesture, swipeGesture),
    /** Wraps `onPress`, so that releasing a drag or a swipe does not count as a tap. */
    guardPress: onPress => () => !hasActivatedRef.current && onPress(),
  };
}
