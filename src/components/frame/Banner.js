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
    // Extends behind the header, to fill its rounded corners.
    marginTop: -radii.header,
    paddingTop: radii.header + spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  pressable: {minHeight: radii.header + sizes.touchTarget},
  message: {flex: 1},
});
