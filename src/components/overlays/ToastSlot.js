import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useToast} from '~context/ToastContext';
import {isTextLarge, radii, sizes, spacing} from '~theme';
import {TextButton} from '../buttons/TextButton';
import {AppText} from '../content/AppText';
import {Icon, TONE_ICONS} from '../content/Icon';
import {useIsScreenFocused} from './useIsScreenFocused';

// A toast with an action may quote a long title.
const MAX_PREVIEW_LINE_COUNT = 3;

const Toast = ({message, tone = 'success', action}) => {
  const {tones} = useTheme();
  const isFocused = useIsScreenFocused();

  if (!isFocused) {
    return null;
  }
  return (
    <View role="status" style={styles.container}>
      <View
        style={[
          styles.toast,
          {backgroundColor: tones[tone].tint, borderColor: tones[tone].text},
        ]}>
        {!isTextLarge() && <Icon icon={TONE_ICONS[tone]} tone={tone} />}
        <AppText
          variant="bodyMedium"
          numberOfLines={action && MAX_PREVIEW_LINE_COUNT}
          style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton tone={tone} {...action} />}
      </View>
    </View>
  );
};

/**
 * Shows the current toast. It takes its own space in the layout of a page or
 * an overlay, so that it never covers a control.
 */
export const ToastSlot = () => {
  const toast = useToast();

  return toast && <Toast {...toast} />;
};

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content,
    padding: spacing.sm,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  message: {flex: 1, marginVertical: spacing.sm},
});
