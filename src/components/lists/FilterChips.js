import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';

const Chip = ({option: {label, count}, isSelected, onPress}) => {
  const {colors} = useTheme();
  const chipColors = isSelected
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.card, borderColor: colors.hairline};

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, chipColors]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
        {Number.isFinite(count) && (
          <AppText
            variant="caption"
            color={isSelected ? 'onPrimary' : 'textSecondary'}>
            {count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

export const FilterChips = ({options, value, onChange}) => (
  <ScrollView
    horizontal
    role="radiogroup"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.chips}>
    {options.map((option, index) => (
      <Chip
        key={index}
        option={option}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  // Extends over the gutters, so that chips scroll to the screen's edge.
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  target: {justifyContent: 'center', minHeight: sizes.touchTarget},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: sizes.border,
  },
});
