import _ from 'lodash';
import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TapGuardContext} from '~context/TapGuardContext';
import {sizes} from '~theme';

// Android's double-tap timeout of 300 ms, plus the duration of the first touch.
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = sizes.touchTarget / 2;

const isDoubleTap = (first, second) =>
  second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
  Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
    DOUBLE_TAP_DISTANCE;

/** Keeps a second tap from views that react natively: text fields, switches and web views. */
const TouchBlocker = ({touch}) => (
  <View style={styles.blockerLayer}>
    <View
      collapsable={false}
      style={[
        styles.blocker,
        {
          left: touch.pageX - DOUBLE_TAP_DISTANCE,
          top: touch.pageY - DOUBLE_TAP_DISTANCE,
        },
      ]}
    />
  </View>
);

/**
 * Makes a double tap act once. It compares positions on the screen, because
 * the first tap may put another control under the finger. Mount it at the root.
 */
export const TapGuard = ({children}) => {
  const currentTouchRef = useRef(null);
  const acceptedTouchRef = useRef(null);
  const [blockedTouch, setBlockedTouch] = useState(null);

  function recordTouch({nativeEvent}) {
    currentTouchRef.current = _.pick(nativeEvent, [
      'pageX',
      'pageY',
      'timestamp',
    ]);
    return false;
  }

  const guardTap = useCallback(action => {
    // Null for a press by a screen reader or a keyboard.
    const touch = currentTouchRef.current;
    const previousTouch = acceptedTouchRef.current;
    currentTouchRef.current = null;
    if (touch && previousTouch && isDoubleTap(previousTouch, touch)) {
      return;
    }
    acceptedTouchRef.current = touch;
    setBlockedTouch(touch);
    action();
  }, []);

  useEffect(() => {
    if (!blockedTouch) {
      return undefined;
    }
    const timeout = setTimeout(setBlockedTouch, DOUBLE_TAP_INTERVAL_MS, null);
    return () => clearTimeout(timeout);
  }, [blockedTouch]);

  return (
    <TapGuardContext value={guardTap}>
      <View style={styles.app} onStartShouldSetResponderCapture={recordTouch}>
        {children}
      </View>
      {blockedTouch && <TouchBlocker touch={blockedTouch} />}
    </TapGuardContext>
  );
};

const styles = StyleSheet.create({
  app: {flex: 1},
  blockerLayer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_DISTANCE,
    height: 2 * DOUBLE_TAP_DISTANCE,
  },
});
