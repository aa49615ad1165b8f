import _ from 'lodash';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {AppText, Icon, Touchable} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {estimateMinTextWidth, radii, spacing, textVariants} from '~theme';

// Four tiles fit a card on a 320-point screen, and wrap with larger system text.
const MIN_TILE_WIDTH = 56;

const ActionTile = ({icon, label, onPress}) => {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {handlePress, isPending} = useAsyncPress(onPress);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={handlePress}
      style={[
        styles.tile,
        {
          flexBasis: MIN_TILE_WIDTH * fontScale,
          minWidth: estimateMinTextWidth(
            label,
            textVariants.captionMedium.fontSize,
          ),
          backgroundColor: colors.pressed,
        },
      ]}>
      <View style={[styles.content, isPending && styles.hidden]}>
        <Icon icon={icon} color="primary" />
        <AppText variant="captionMedium" align="center">
          {label}
        </AppText>
      </View>
      {isPending && (
        <ActivityIndicator
          aria-hidden
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

/** A record's frequent actions, side by side. Falsy `actions` are skipped. */
export const ActionStrip = ({actions}) => (
  <View style={styles.strip}>
    {_.compact(actions).map(action => (
      <ActionTile key={action.label} {...action} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  content: {alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxs},
  hidden: {opacity: 0},
});
