import {useEffect, useMemo, useState} from 'react';
import {
  Animated,
  BackHandler,
  Easing,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {KeyboardSafeView} from '../frame/KeyboardSafeView';

const OPENING = {toValue: 1, duration: 240, easing: Easing.out(Easing.cubic)};
const CLOSING = {toValue: 0, duration: 160, easing: Easing.in(Easing.quad)};

function getTransitionStyle(placement, progress, windowHeight) {
  const interpolateFrom = offset =>
    progress.interpolate({inputRange: [0, 1], outputRange: [offset, 0]});

  switch (placement) {
    case 'bottom':
      return {transform: [{translateY: interpolateFrom(windowHeight)}]};
    case 'left':
      return {transform: [{translateX: interpolateFrom(-sizes.sideMenu)}]};
    default:
      return {opacity: progress};
  }
}

export const OverlayLayer = ({layer, isTop, isAnimated, onClosed}) => {
  const {id, label, placement, content, isClosing, onClose} = layer;
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const [progress] = useState(() => new Animated.Value(0));
  const transitionStyle = useMemo(
    () => getTransitionStyle(placement, progress, height),
    [height, placement, progress],
  );

  useEffect(() => {
    const animation = Animated.timing(progress, {
      ...(isClosing ? CLOSING : OPENING),
      ...(!isAnimated && {duration: 0}),
      useNativeDriver: true,
    });
    animation.start(({finished}) => finished && isClosing && onClosed(id));
    return () => animation.stop();
  }, [id, isAnimated, isClosing, onClosed, progress]);

  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isTop, onClose]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isTop}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[styles.layer, isClosing && styles.closing]}>
      <Animated.View
        style={[
          styles.layer,
          {backgroundColor: colors.scrim, opacity: progress},
        ]}>
        {/* A dialog needs an answer: a stray tap must not discard a prompt's text. */}
        {isTop && placement !== 'center' && (
          <Touchable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={styles.scrim}
          />
        )}
      </Animated.View>
      <KeyboardSafeView style={styles.passThrough}>
        <Animated.View style={[styles.passThrough, transitionStyle]}>
          {content}
        </Animated.View>
      </KeyboardSafeView>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, overflow: 'hidden'},
  // Its owner is unmounted, so its controls must not act.
  closing: {pointerEvents: 'box-only'},
  scrim: {flex: 1},
  passThrough: {flex: 1, pointerEvents: 'box-none'},
});
