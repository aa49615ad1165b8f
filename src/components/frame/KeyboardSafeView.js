import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * A full-window view that ends above the keyboard. Android needs the padding
 * too, because an edge-to-edge window is not resized. The offset lets the
 * content's bottom inset slide under the keyboard.
 */
export const KeyboardSafeView = props => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      {...props}
    />
  );
};
