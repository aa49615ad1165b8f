import {Pressable, StyleSheet, View} from 'react-native';
import {opacities} from '~theme';

/** A button that dims while pressed, or a plain view when `onPress` is absent. */
export const Touchable = ({onPress, style, ...props}) =>
  onPress ? (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  ) : (
    <View {...props} style={style} />
  );

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
});
