import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes, spacing} from '~theme';
import {Divider} from '../content/Divider';

export const Footer = ({children}) => {
  const {colors} = useTheme();

  return (
    <View style={{backgroundColor: colors.card}}>
      <Divider />
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.content,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
