import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {IconButton} from '../buttons/IconButton';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';
import {ControlFrame} from './ControlFrame';
import {InputBorder} from './InputBorder';

/** Looks like an input, shows the chosen `text`, and opens a picker. */
export const PickerButton = ({
  text,
  placeholder,
  icon = ChevronDown,
  isDisabled,
  onPress,
  onClear,
  ...frameProps
}) => {
  const {t} = useTranslation();
  const {label, error, hint} = frameProps;
  const shownText = text || (placeholder ?? t('common.form.choose'));
  const canClear = Boolean(text && onClear && !isDisabled);

  return (
    <ControlFrame {...frameProps}>
      <InputBorder isInvalid={Boolean(error)} isDisabled={isDisabled}>
        <Touchable
          aria-label={t('common.form.labelledValue', {label, value: shownText})}
          accessibilityHint={error ?? hint}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.button, canClear && styles.besideClear]}>
          <AppText
            variant="input"
            color={text && !isDisabled ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.text}>
            {shownText}
          </AppText>
          {!canClear && <Icon icon={icon} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            label={t('common.form.clear', {label})}
            color="textSecondary"
            onPress={onClear}
          />
        )}
      </InputBorder>
    </ControlFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  besideClear: {paddingRight: 0},
  text: {flex: 1},
});
