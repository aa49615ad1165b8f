import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppText, TextButton} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useProjectUnbilledTime} from '~hooks/timeBilling/useTimeBilling';
import {spacing} from '~theme';
import {getBillingLabel} from '../readyLabels';

/** The value of the project's unbilled hours, if any. Mount it for finance roles only. */
export const BillTimeBar = ({project}) => {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const navigation = useNavigation();
  const {unbilled} = useProjectUnbilledTime(project.id);

  if (!project.clientId || !unbilled || !isPositive(unbilled.value)) {
    return null;
  }
  return (
    <View style={[styles.bar, {backgroundColor: tones.info.tint}]}>
      <AppText tone="info" style={styles.value}>
        {t('timeBilling.ready.bar', {
          value: formatMoney(unbilled.value, project.currency),
        })}
      </AppText>
      <TextButton
        tone="info"
        label={getBillingLabel(t, unbilled)}
        onPress={() => navigation.navigate('BillTime', {projectId: project.id})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  value: {flex: 1, paddingVertical: spacing.xs},
});
