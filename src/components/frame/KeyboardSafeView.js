import {useSyncExternalStore} from 'react';
import {Keyboard, KeyboardAvoidingView, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {subscribeToKeyboard} from './subscribeToKeyboard';

// Android subtracts the bottom inset, so a floating keyboard's height is negative.
const getKeyboardHeight = () => Math.max(Keyboard.metrics()?.height ?? 0, 0);

// KeyboardAvoidingView misses a keyboard that is open when it mounts, because
// Android sends no event when the focus moves, as from a web view to a prompt.
const AndroidKeyboardSafeView = ({style, ...props}) => {
  const paddingBottom = useSyncExternalStore(
    subscribeToKeyboard,
    getKeyboardHeight,
  );
  return <View {...props} style={[style, {paddingBottom}]} />;
};

const IosKeyboardSafeView = props => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      {...props}
    />
  );
};

/**
 * A full-window view that ends above the keyboard, with the content's bottom
 * inset under it. Android needs it too, because an edge-to-edge window is not resized.
 */
export const KeyboardSafeView =
  Platform.OS === 'android' ? AndroidKeyboardSafeView : IosKeyboardSafeView;
