import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useToast} from '~context/ToastContext';
import {useIsNarrowerThan} from '~hooks/useIsNarrowerThan';
import {isTextLarge, radii, sizes, spacing} from '~theme';
import {TextButton} from '../buttons/TextButton';
import {AppText} from '../content/AppText';
import {Icon, TONE_ICONS} from '../content/Icon';
import {useIsScreenFocused} from './useIsScreenFocused';

// A toast with an action may quote a long title.
const MAX_PREVIEW_LINE_COUNT = 4;
// A toast does not scroll, so larger text would push a long message off a small screen.
const MAX_TOAST_FONT_SCALE = 1.5;
// On a narrower screen, the action moves below a message that needs the whole width.
const MIN_WIDTH_FOR_ONE_ROW = 320;

const Toast = ({message, tone = 'success', action}) => {
  const {tones} = useTheme();
  const isFocused = useIsScreenFocused();
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_ONE_ROW);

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
        <View style={[styles.content, isNarrow && styles.wrapping]}>
          <AppText
            variant="bodyMedium"
            numberOfLines={action && MAX_PREVIEW_LINE_COUNT}
            maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
            style={[styles.message, !isNarrow && styles.besideAction]}>
            {message}
          </AppText>
          {action && (
            <TextButton
              tone={tone}
              maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
              {...action}
            />
          )}
        </View>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  wrapping: {flexWrap: 'wrap'},
  besideAction: {flexBasis: 0},
  message: {flexGrow: 1, maxWidth: '100%', marginVertical: spacing.sm},
});
