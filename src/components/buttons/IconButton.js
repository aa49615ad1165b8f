import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {opacities, radii, sizes, spacing} from '~theme';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';
import {Touchable} from './Touchable';

const MAX_BADGE_COUNT = 9;

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'text',
  isMain,
  isDisabled,
  isRepeatable,
  badgeCount,
}) => {
  const {colors} = useTheme();
  const {handlePress, isPending} = useAsyncPress(onPress);
  const accentFill = {backgroundColor: colors.accent};

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={handlePress}
      style={[
        styles.button,
        isMain && accentFill,
        (isDisabled || isPending) && styles.disabled,
      ]}>
      <Icon
        icon={icon}
        size={sizes.iconLarge}
        color={isMain ? 'onAccent' : color}
      />
      {badgeCount > 0 && (
        <View style={[styles.badge, accentFill]}>
          <AppText
            variant="captionMedium"
            color="onAccent"
            align="center"
            allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
  },
  disabled: {opacity: opacities.disabled},
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    minWidth: sizes.iconSmall,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
});
