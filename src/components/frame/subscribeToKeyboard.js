import {Keyboard} from 'react-native';

export function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
    Keyboard.addListener(event, onChange),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}
