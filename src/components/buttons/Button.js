import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {opacities, radii, sizes, spacing} from '~theme';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  main: {fill: 'accent', border: 'accent', text: 'onAccent'},
  primary: {fill: 'primary', border: 'primary', text: 'onPrimary'},
  secondary: {fill: 'card', border: 'outline', text: 'text'},
  danger: {fill: 'danger', border: 'danger', text: 'onDanger'},
  quiet: {fill: 'transparent', border: 'transparent', text: 'primary'},
};

export const Button = ({
  label,
  icon,
  variant = 'primary',
  onPress,
  isBusy,
  isDisabled,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const {handlePress, isPending} = useAsyncPress(onPress);
  const {fill, border, text} = VARIANT_COLORS[variant];
  const showsSpinner = Boolean(isBusy || isPending);

  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled || showsSpinner}
      onPress={handlePress}
      style={[
        styles.button,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}>
      <View style={[styles.content, showsSpinner && styles.hidden]}>
        {icon && <Icon icon={icon} color={text} />}
        <AppText
          variant="button"
          color={text}
          align="center"
          style={styles.label}>
          {label}
        </AppText>
      </View>
      {showsSpinner && (
        <ActivityIndicator
          aria-hidden
          color={colors[text]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: {flexShrink: 1},
  hidden: {opacity: 0},
  disabled: {opacity: opacities.disabled},
});
