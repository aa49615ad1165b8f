import {StyleSheet} from 'react-native';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {opacities, sizes, spacing} from '~theme';
import {AppText, MAX_FONT_SCALE} from '../content/AppText';
import {Icon} from '../content/Icon';
import {Touchable} from './Touchable';

/** A link-sized button with a full touch target, for headings and notices. */
export const TextButton = ({
  label,
  icon,
  tone,
  isDisabled,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  onPress,
  style,
  ...props
}) => {
  const {handlePress, isPending} = useAsyncPress(onPress);

  return (
    <Touchable
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        (isDisabled || isPending) && styles.disabled,
        style,
      ]}
      {...props}>
      {icon && (
        <Icon icon={icon} size={sizes.iconSmall} color="primary" tone={tone} />
      )}
      <AppText
        variant="strong"
        color="primary"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  label: {flexShrink: 1},
  disabled: {opacity: opacities.disabled},
});
