import {useImperativeHandle} from 'react';
import {View} from 'react-native';

export const postMessage = jest.fn();

export const WebView = ({ref, ...props}) => {
  useImperativeHandle(ref, () => ({postMessage}));
  return <View {...props} />;
};
