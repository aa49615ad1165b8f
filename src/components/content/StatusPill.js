import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, spacing} from '~theme';
import {AppText} from './AppText';

export const StatusPill = ({label, tone = 'neutral'}) => {
  const {colorStyles} = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.pill, colorStyles.toneFills[tone]]}>
        <AppText variant="captionMedium" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Keeps the pill at its text's width inside a column.
  container: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.header,
  },
});
