import {useSyncExternalStore} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useFrame} from '~context/FrameContext';
import {subscribeToKeyboard} from './subscribeToKeyboard';

/**
 * The footer that all screens share. It is hidden while the keyboard is open,
 * to leave room for fields, but stays mounted because it may own an open sheet.
 */
export const FrameFooter = () => {
  const {footer} = useFrame();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return <View style={isKeyboardVisible && styles.hidden}>{footer}</View>;
};

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
