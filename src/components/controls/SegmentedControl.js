import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {opacities, radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {ControlFrame} from './ControlFrame';

export const SegmentedControl = memo(
  ({options, value, onChange, isDisabled, ...frameProps}) => {
    const {colors} = useTheme();

    return (
      <ControlFrame {...frameProps}>
        <View
          role="radiogroup"
          aria-label={frameProps.label}
          style={[
            styles.track,
            {backgroundColor: colors.track},
            isDisabled && styles.disabled,
          ]}>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="radio"
                aria-checked={isSelected}
                disabled={isDisabled}
                onPress={() => onChange(option.value)}
                style={[
                  styles.segment,
                  isSelected && {backgroundColor: colors.primary},
                ]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'text'}
                  align="center">
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ControlFrame>
    );
  },
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - spacing.xxs,
  },
  disabled: {opacity: opacities.disabled},
});
