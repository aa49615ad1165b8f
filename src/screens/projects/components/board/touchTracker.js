/** Tracks the current touch of one view's pan gestures, and the task under it. */
export function createTouchTracker() {
  let task;
  let startEvent;
  let isActive = false;
  let ignoresPress = false;

  // The library measures from activation, which would leave the card behind a fast finger.
  const measureFromTouchStart = event => ({
    ...event,
    translationX: event.absoluteX - startEvent.absoluteX,
    translationY: event.absoluteY - startEvent.absoluteY,
  });

  function reportEvent(callback, event) {
    if (task) {
      callback(task, measureFromTouchStart(event));
    }
  }

  return {
    /** Each callback receives the task that `findTask` returned for the first event, then its own event. */
    buildPanConfig: ({
      findTask,
      onActivate,
      onUpdate,
      onDeactivate,
      ...config
    }) => ({
      ...config,
      disableReanimated: true,
      maxPointers: 1,
      onBegin(event) {
        // A second finger must not replace the card that is moving.
        if (!isActive) {
          startEvent = event;
          task = findTask(event);
        }
      },
      onActivate(event) {
        isActive = true;
        ignoresPress = true;
        reportEvent(onActivate, event);
      },
      onUpdate: event => reportEvent(onUpdate, event),
      onDeactivate(event) {
        isActive = false;
        // Cleared after the release's own press, because a screen reader presses without a gesture.
        requestAnimationFrame(() => {
          ignoresPress = false;
        });
        reportEvent(onDeactivate, event);
      },
    }),

    /** Wraps `onPress`, so that releasing a drag or a swipe does not count as a tap. */
    guardPress: onPress => () => !ignoresPress && onPress(),
  };
}
