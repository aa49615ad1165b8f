import {StyleSheet, View} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {useFieldMessage} from '~hooks/useErrorMessage';
import {AppText} from '../content/AppText';

/** Puts a label above a control, and its error or hint below. */
export const ControlFrame = ({
  label,
  isOptional,
  hint,
  error,
  containerRef,
  children,
}) => {
  const {t} = useTranslation();
  const getFieldMessage = useFieldMessage();

  return (
    <View ref={containerRef} collapsable={false} style={styles.frame}>
      {label ? (
        <View style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" color="textSecondary">
              {t('common.form.optional')}
            </AppText>
          )}
        </View>
      ) : null}
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger">
          {getFieldMessage(error)}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {gap: spacing.xs},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: {flexGrow: 1, maxWidth: '100%'},
});
