import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';

export const toInvoiceOption = (t, {id, number, date, balance}) => ({
  value: id,
  label: number,
  description: t('receipts.invoiceSummary', {
    date: formatDate(date),
    balance: formatRupees(balance),
  }),
});
