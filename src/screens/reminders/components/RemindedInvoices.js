import {
  formatMoney,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoneyBy,
} from '@kaambahi/domain/money';
import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {AppText, DetailRow, Divider} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {radii, spacing} from '~theme';

const VISIBLE_INVOICE_COUNT = 3;

export const RemindedInvoices = ({preview}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {invoices, invoiceCount, balance, pdfCount, hasPaymentLinks} = preview;
  const visibleInvoices = invoices.slice(0, VISIBLE_INVOICE_COUNT);
  const hiddenCount = invoiceCount - visibleInvoices.length;
  const hasCredit = isPositive(preview.coveredAmount);
  const enclosures = _.compact([
    pdfCount > 0 && t('reminders.pdfs', {count: pdfCount}),
    hasPaymentLinks
      ? t('reminders.links', {count: invoices.length})
      : t('reminders.noLinks'),
  ]);

  return (
    <View style={[styles.panel, {backgroundColor: colors.background}]}>
      {visibleInvoices.map(invoice => (
        <DetailRow
          key={invoice.id}
          label={invoice.number}
          value={formatMoney(invoice.balance, preview.currency)}
        />
      ))}
      {hiddenCount > 0 && (
        <DetailRow
          label={t('reminders.more', {count: hiddenCount})}
          value={formatMoney(
            subtractMoney(balance, sumMoneyBy(visibleInvoices, 'balance')),
            preview.currency,
          )}
        />
      )}
      {hasCredit && (
        <DetailRow
          label={t('receipts.onAccount')}
          value={formatMoney(
            negateMoney(preview.coveredAmount),
            preview.currency,
          )}
        />
      )}
      <Divider />
      {(invoiceCount > 1 || hasCredit) && (
        <DetailRow
          isStrong
          label={t('reminders.total')}
          value={formatMoney(
            subtractMoney(balance, preview.coveredAmount),
            preview.currency,
          )}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {enclosures.join(' ')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {gap: spacing.sm, padding: spacing.md, borderRadius: radii.card},
});
