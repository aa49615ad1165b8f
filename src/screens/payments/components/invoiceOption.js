import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';

export const toInvoiceOption = (t, {id, number, date, balance, currency}) => ({
  value: id,
  label: number,
  description: t('receipts.invoiceSummary', {
    date: formatDate(date),
    balance: formatMoney(balance, currency),
  }),
});
