import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes} from '~theme';

export const Divider = memo(() => {
  const {colors} = useTheme();

  return <View style={[styles.line, {backgroundColor: colors.hairline}]} />;
});

const styles = StyleSheet.create({
  line: {height: sizes.border},
});
