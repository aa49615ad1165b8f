import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes} from '~theme';

export const Divider = memo(() => {
  const {colorStyles} = useTheme();

  return <View style={[styles.line, colorStyles.fills.hairline]} />;
});

const styles = StyleSheet.create({
  line: {height: sizes.border},
});
