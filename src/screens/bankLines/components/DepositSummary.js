import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import {StyleSheet, View} from 'react-native';
import {Amount, AppText, Card, DetailRow, StatusPill} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {useDepositPill} from '~hooks/bankLines/useDepositPill';

export const DepositSummary = ({line}) => {
  const {t} = useTranslation();
  const pill = useDepositPill(line);
  const isPartlyMatched =
    line.status !== 'confirmed' && line.unmatchedAmount !== line.amount;

  return (
    <Card>
      <View style={styles.heading}>
        <Amount variant="title" align="left" value={line.amount} />
        <StatusPill {...pill} />
      </View>
      <AppText selectable variant="caption" color="textSecondary">
        {line.narration}
      </AppText>
      <DetailRow
        label={t('bankLines.received')}
        value={formatDate(line.date)}
      />
      <DetailRow
        label={t('bankLines.fields.reference')}
        value={line.reference}
      />
      <DetailRow label={t('bankLines.client')} value={line.clientName} />
      {isPartlyMatched && (
        <DetailRow
          isStrong
          label={t('bankLines.leftOver')}
          value={formatRupees(line.unmatchedAmount)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
