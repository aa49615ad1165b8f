import {AGEING_BUCKETS, getBucketDueRange} from '@kaambahi/domain/ageing';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, ProgressBar, Section, Touchable} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useOpenUnpaidInvoices} from '~hooks/receivables/useOpenUnpaidInvoices';
import {spacing} from '~theme';

const BUCKET_COLOR_NAMES = {
  notDue: 'info',
  days0to30: 'accent',
  days31to60: 'accent',
  days61to90: 'danger',
  over90: 'danger',
};

const AgeingBar = ({summary, bucket}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const openUnpaidInvoices = useOpenUnpaidInvoices();
  const balance = summary.ageing[bucket];
  const label = t(`receivables.figures.${bucket}`);
  const title =
    bucket === 'notDue' ? label : t('receivables.ageing.overdueBy', {label});

  return (
    <Touchable
      accessible
      style={styles.row}
      onPress={() =>
        openUnpaidInvoices(title, getBucketDueRange(bucket, summary.date))
      }>
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{label}</AppText>
        <Amount value={balance} />
      </View>
      <ProgressBar
        fraction={Number(balance) / Number(summary.outstanding)}
        fillColor={colors[BUCKET_COLOR_NAMES[bucket]]}
        label={t('receivables.ageing.share')}
      />
    </Touchable>
  );
};

export const AgeingBars = ({summary}) => {
  const {t} = useTranslation();

  return (
    <Section isList title={t('receivables.ageing.title')}>
      {AGEING_BUCKETS.map(bucket => (
        <AgeingBar key={bucket} summary={summary} bucket={bucket} />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
