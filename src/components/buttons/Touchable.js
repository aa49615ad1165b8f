import {Pressable, StyleSheet, View} from 'react-native';
import {useTapGuard} from '~context/TapGuardContext';
import {opacities} from '~theme';

/**
 * The base of every button, or a plain view when `onPress` is absent. A double
 * tap presses it once, unless it `isRepeatable`, as an arrow or a stepper is.
 */
export const Touchable = ({
  onPress,
  isRepeatable,
  style,
  pressedStyle = styles.pressed,
  ...props
}) => {
  const guardTap = useTapGuard();

  return onPress ? (
    <Pressable
      role="button"
      {...props}
      onPress={() => (isRepeatable ? onPress() : guardTap(onPress))}
      style={({pressed}) => [style, pressed && pressedStyle]}
    />
  ) : (
    <View {...props} style={style} />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
});
