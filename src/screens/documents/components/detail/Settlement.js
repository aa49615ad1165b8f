import {listSettlements} from '@kaambahi/domain/documents/balance';
import {formatMoney, subtractMoney, ZERO} from '@kaambahi/domain/money';
import {StyleSheet, View} from 'react-native';
import {AppText, DetailRow, Divider, ProgressBar} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

const PaymentProgress = ({invoice}) => {
  const {t} = useTranslation();
  const {amountPaid, total} = invoice;
  const label = t('documents.totals.receivedOfTotal', {
    received: formatMoney(amountPaid, invoice.currency),
    total: formatMoney(total, invoice.currency),
  });

  return (
    <View style={styles.column}>
      <ProgressBar
        tone="success"
        label={label}
        fraction={Number(amountPaid) / Number(total)}
      />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
};

/** How the total became the balance: a bar for payments alone, and otherwise a row for each part. */
export const Settlement = ({invoice}) => {
  const {t} = useTranslation();
  const settlements = listSettlements(invoice);

  if (settlements.length === 0) {
    return null;
  }
  if (settlements.every(({kind}) => kind === 'received')) {
    return <PaymentProgress invoice={invoice} />;
  }
  return (
    <>
      <Divider />
      <View style={styles.column}>
        <DetailRow
          label={t('documents.settlement.invoiced')}
          value={formatMoney(invoice.total, invoice.currency)}
        />
        {settlements.map(({kind, amount}) => (
          <DetailRow
            key={kind}
            label={t(`documents.settlement.${kind}`)}
            value={formatMoney(subtractMoney(ZERO, amount), invoice.currency)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  column: {gap: spacing.xs},
});
