import {getNextStatus} from '@kaambahi/domain/projects/status';
import {useRef, useState} from 'react';
import {Animated} from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';

export const SWIPE_COMMIT_DISTANCE = 112;

const LONG_PRESS_MS = 300;
const SWIPE_START_DISTANCE = 16;
// Below both platforms' scroll thresholds, so that the grip wins against its column.
const GRIP_START_DISTANCE = 6;

export function useCardGestures({task, isEditable, dragHandlers, moveTask}) {
  const [swipeX] = useState(() => new Animated.Value(0));
  const touchStartRef = useRef(null);
  const hasActivatedRef = useRef(false);
  const nextStatus = getNextStatus(task.status);

  // The library measures from activation, which would leave the card behind a fast finger.
  const measureFromTouchStart = event => ({
    ...event,
    translationX: event.absoluteX - touchStartRef.current.absoluteX,
    translationY: event.absoluteY - touchStartRef.current.absoluteY,
  });
  const buildConfig = ({onActivate, onUpdate, onDeactivate, ...config}) => ({
    disableReanimated: true,
    enabled: isEditable,
    onBegin({absoluteX, absoluteY}) {
      touchStartRef.current = {absoluteX, absoluteY};
    },
    onActivate(event) {
      hasActivatedRef.current = true;
      onActivate?.(measureFromTouchStart(event));
    },
    onUpdate: event => onUpdate(measureFromTouchStart(event)),
    onDeactivate(event) {
      // Cleared after the release's own press, because a screen reader presses without a gesture.
      requestAnimationFrame(() => {
        hasActivatedRef.current = false;
      });
      onDeactivate(measureFromTouchStart(event));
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
