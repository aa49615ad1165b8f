import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from './AppText';
import {Divider} from './Divider';

export const Tabs = ({options, value, onChange}) => {
  const {colors} = useTheme();

  return (
    <View>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.tab,
                {
                  borderBottomColor: isSelected
                    ? colors.primary
                    : colors.transparent,
                },
              ]}>
              <AppText
                variant="bodyMedium"
                color={isSelected ? 'primary' : 'textSecondary'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <Divider />
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: sizes.indicator,
  },
});
