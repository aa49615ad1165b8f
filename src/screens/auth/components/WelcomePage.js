import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText, Card, ScrollArea, Wordmark} from '~components';
import {KeyboardSafeView} from '~components/frame/KeyboardSafeView';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';

/** The brand above one card. */
export const WelcomePage = ({children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <KeyboardSafeView style={[styles.fill, {backgroundColor: colors.header}]}>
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
      </SafeAreaView>
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {justifyContent: 'center', gap: spacing.xxl, maxWidth: sizes.dialog},
  brand: {alignItems: 'center', gap: spacing.md},
  card: {
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.header,
  },
});
