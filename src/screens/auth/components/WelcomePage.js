import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {
  AppText,
  Card,
  KeyboardSafeView,
  ScrollArea,
  ToastSlot,
  Wordmark,
} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';

/** The brand above one card. */
export const WelcomePage = ({children}) => {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const backgroundColor = isDark ? colors.background : colors.header;

  return (
    <KeyboardSafeView style={[styles.fill, {backgroundColor}]}>
      <SafeAreaView style={styles.fill}>
        <ScrollArea contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Wordmark isLarge />
            <AppText color="onHeaderSecondary" align="center">
              {t('auth.tagline')}
            </AppText>
          </View>
          <Card style={styles.card}>{children}</Card>
        </ScrollArea>
        <ToastSlot />
      </SafeAreaView>
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {justifyContent: 'center', gap: spacing.xxl, maxWidth: sizes.dialog},
  brand: {alignItems: 'center', gap: spacing.md},
  card: {
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.header,
  },
});
