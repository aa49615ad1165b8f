import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, sizes, spacing} from '~theme';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {AppText} from '../content/AppText';
import {Overlay} from './Overlay';
import {ToastSlot} from './ToastSlot';

/** `details` is a list of `{label, text}`, shown under the message. */
export const ConfirmDialog = ({
  title,
  message,
  details = [],
  confirmLabel,
  cancelLabel,
  isDestructive,
  isAlert,
  onResolve,
  children,
}) => {
  const {t} = useTranslation();
  const {colors, shadows} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay placement="center" label={title} onClose={() => onResolve(false)}>
      <View
        style={[
          styles.container,
          {marginTop: insets.top, marginBottom: insets.bottom},
        ]}>
        <ToastSlot />
        <View
          style={[
            styles.card,
            {backgroundColor: colors.card, boxShadow: shadows.floating},
          ]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <AppText variant="section" role="heading" aria-level={2}>
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary">{message}</AppText>
            ) : null}
            {details.map(({label, text}) => (
              <View accessible key={label}>
                <AppText variant="bodyMedium">{label}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {text}
                </AppText>
              </View>
            ))}
            {children && <View style={styles.input}>{children}</View>}
          </ScrollView>
          <ButtonRow>
            {!isAlert && (
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onResolve(false)}
              />
            )}
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={
                confirmLabel ?? t(isAlert ? 'common.ok' : 'common.confirm')
              }
              onPress={() => onResolve(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    gap: spacing.xl,
    width: '100%',
    maxWidth: sizes.dialog,
    padding: spacing.xl,
    borderRadius: radii.header,
  },
  input: {marginTop: spacing.sm},
  content: {gap: spacing.sm},
});
