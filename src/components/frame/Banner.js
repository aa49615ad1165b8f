import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Icon, TONE_ICONS} from '../content/Icon';

/** A one-line status under the header, such as being offline. */
export const Banner = ({message, tone = 'neutral', icon, onPress}) => {
  const {tones} = useTheme();

  return (
    <Touchable
      aria-live="polite"
      onPress={onPress}
      style={[
        styles.banner,
        onPress && styles.pressable,
        {backgroundColor: tones[tone].tint},
      ]}>
      <Icon
        icon={icon ?? TONE_ICONS[tone]}
        tone={tone}
        size={sizes.iconSmall}
      />
      <AppText variant="captionMedium" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {onPress && (
        <Icon icon={ChevronRight} tone={tone} size={sizes.iconSmall} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  pressable: {minHeight: sizes.touchTarget},
  message: {flex: 1},
});
