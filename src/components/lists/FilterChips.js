import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';

const Chip = ({option: {label, count, icon}, isSelected, ...buttonProps}) => {
  const {colors} = useTheme();
  const chipColors = isSelected
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.card, borderColor: colors.hairline};

  return (
    <Touchable {...buttonProps} style={styles.target}>
      <View style={[styles.chip, chipColors]}>
        {icon && (
          <Icon
            icon={icon}
            color={isSelected ? 'onPrimary' : 'primary'}
            size={sizes.iconSmall}
          />
        )}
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

const ChipRow = props => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.chips}
    {...props}
  />
);

export const FilterChips = ({options, value, onChange}) => (
  <ChipRow role="radiogroup">
    {options.map((option, index) => (
      <Chip
        key={index}
        role="radio"
        aria-checked={option.value === value}
        option={option}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
);

/** Each of `actions` is `{label, icon, accessibilityLabel, isSelected, onPress}`. */
export const ActionChips = ({actions}) => (
  <ChipRow>
    {actions.map((action, index) => (
      <Chip
        key={index}
        aria-label={action.accessibilityLabel}
        option={action}
        isSelected={action.isSelected}
        onPress={action.onPress}
      />
    ))}
  </ChipRow>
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
