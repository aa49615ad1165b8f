import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';
import {IconButton} from '../buttons/IconButton';
import {AppText} from '../content/AppText';
import {Footer} from '../frame/Footer';
import {ScrollArea} from '../frame/ScrollArea';
import {Overlay} from './Overlay';
import {ToastSlot} from './ToastSlot';

export const BottomSheet = ({
  isOpen = true,
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  isTall,
  scrollRef,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  if (!isOpen) {
    return null;
  }
  return (
    <Overlay placement="bottom" label={title} onClose={onClose}>
      <View style={[styles.container, {paddingTop: insets.top + spacing.lg}]}>
        <ToastSlot />
        <View
          style={[
            styles.sheet,
            isTall && styles.tall,
            {backgroundColor: colors.card, paddingBottom: insets.bottom},
          ]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="section" role="heading" aria-level={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon={X}
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <ScrollArea ref={scrollRef} contentContainerStyle={styles.content}>
              {children}
            </ScrollArea>
          ) : (
            children
          )}
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.content,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
  },
  tall: {flexGrow: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: {flex: 1, paddingVertical: spacing.xs},
  content: {paddingTop: spacing.sm},
});
