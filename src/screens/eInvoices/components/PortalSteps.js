import {StyleSheet, View} from 'react-native';
import {AppText, Card} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

const STEP_KEYS = ['export', 'upload', 'import'];

export const PortalSteps = ({unlistedCount}) => {
  const {t} = useTranslation();

  return (
    <Card>
      <AppText color="textSecondary">{t('eInvoices.explanation')}</AppText>
      {STEP_KEYS.map((key, index) => (
        <View key={key} style={styles.step}>
          <AppText variant="strong" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{t(`eInvoices.steps.${key}`)}</AppText>
        </View>
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('eInvoices.unlisted', {count: unlistedCount})}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: spacing.sm},
  number: {minWidth: spacing.md},
  text: {flex: 1},
});
