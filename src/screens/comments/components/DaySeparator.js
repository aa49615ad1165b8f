import {StyleSheet, View} from 'react-native';
import {AppText} from '~components';
import {useTheme} from '~context/ThemeContext';
import {sizes, spacing} from '~theme';

export const DaySeparator = ({label}) => {
  const {colors} = useTheme();
  const line = (
    <View style={[styles.line, {backgroundColor: colors.hairline}]} />
  );

  return (
    <View style={styles.separator}>
      {line}
      <AppText variant="captionMedium" color="textSecondary">
        {label}
      </AppText>
      {line}
    </View>
  );
};

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  line: {flex: 1, height: sizes.border},
});
