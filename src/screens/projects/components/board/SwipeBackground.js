import {Animated, StyleSheet} from 'react-native';
import {AppText} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {opacities, radii, spacing} from '~theme';
import {SWIPE_COMMIT_DISTANCE} from './useCardGestures';

/** Names the column that a swipe leads to. It turns solid once releasing would move the card. */
export const SwipeBackground = ({status, swipeX}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const opacity = swipeX.interpolate({
    inputRange: [0, SWIPE_COMMIT_DISTANCE - 1, SWIPE_COMMIT_DISTANCE],
    outputRange: [0, opacities.pressed, 1],
    extrapolate: 'clamp',
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.background,
        {backgroundColor: colors.primary, opacity},
      ]}>
      <AppText variant="strong" color="onPrimary">
        {t(`tasks.statuses.${status}`)}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  background: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
});
