import {useEffect, useRef, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {BOARD_GAP} from './boardLayout';

const SLIDE_MS = 160;

/** Positions its child in a column, and slides when `top` changes. */
export const BoardRow = ({
  top,
  height,
  translateX = 0,
  isHidden,
  isAnimated,
  children,
}) => {
  const [translateY] = useState(() => new Animated.Value(top));
  const previousTopRef = useRef(top);

  useEffect(() => {
    if (previousTopRef.current !== top) {
      previousTopRef.current = top;
      Animated.timing(translateY, {
        toValue: top,
        duration: isAnimated ? SLIDE_MS : 0,
        useNativeDriver: true,
      }).start();
    }
  }, [translateY, top, isAnimated]);

  return (
    <Animated.View
      style={[
        styles.row,
        isHidden && styles.hidden,
        {height, transform: [{translateX}, {translateY}]},
      ]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: {position: 'absolute', top: 0, left: BOARD_GAP, right: BOARD_GAP},
  hidden: {opacity: 0},
});
