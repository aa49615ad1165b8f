import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Icon, TONE_ICONS} from '../content/Icon';

const MIN_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 80;
// A pressable toast blocks what it covers, and opens its subject in full.
const MAX_PREVIEW_LINE_COUNT = 3;

/** Sits at the top, where neither the keyboard nor a footer can cover it. */
export const Toast = ({message, tone = 'success', onPress, onHide}) => {
  const {colors, shadows} = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeout = setTimeout(
      onHide,
      Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS),
    );
    return () => clearTimeout(timeout);
  }, [message, onHide]);

  function handlePress() {
    onHide();
    onPress();
  }

  return (
    <View
      role="status"
      style={[
        styles.container,
        !onPress && styles.passive,
        {top: insets.top + spacing.sm},
      ]}>
      <Touchable
        onPress={onPress && handlePress}
        style={[
          styles.toast,
          {
            backgroundColor: colors.card,
            borderColor: colors.hairline,
            boxShadow: shadows.floating,
          },
        ]}>
        <Icon icon={TONE_ICONS[tone]} tone={tone} />
        <AppText
          variant="bodyMedium"
          numberOfLines={onPress ? MAX_PREVIEW_LINE_COUNT : undefined}
          style={styles.message}>
          {message}
        </AppText>
        {onPress && <Icon icon={ChevronRight} />}
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
  },
  passive: {pointerEvents: 'none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.dialog,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  message: {flex: 1},
});
