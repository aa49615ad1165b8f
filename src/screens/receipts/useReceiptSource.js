import {isAdvanceTaxed} from '@kaambahi/domain/ledger/advances';
import _ from 'lodash';
import {formatMonth} from '@kaambahi/domain/dateFormats';
import {getEarliestUseDate} from '@kaambahi/domain/ledger/onAccount';
import {
  formatMoney,
  isPositive,
  subtractMoney,
  sumMoneyBy,
} from '@kaambahi/domain/money';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useReceiptActions} from '~hooks/receipts/useReceipts';

/** Describes what is left of `receipt` for SourceButtons, or returns null until its details load. */
export function useReceiptSource(receipt) {
  const {t} = useTranslation();
  const {applyReceipt, refundReceipt} = useReceiptActions();
  const {client} = useClient(receipt?.clientId);
  if (!receipt?.items) {
    return null;
  }

  const {id, voucher, items, unapplied, refundable} = receipt;
  const isTaxedAdvance = Boolean(voucher) && isAdvanceTaxed(voucher);
  const unusedTds = subtractMoney(unapplied, refundable);
  return {
    ..._.pick(receipt, ['clientId', 'date', 'currency', 'refundable']),
    available: unapplied,
    summary: t('receipts.left', {
      amount: formatMoney(unapplied, receipt.currency),
    }),
    applyTextKey: 'receipts.apply',
    applyHint: isPositive(unusedTds) && t('receipts.apply.includesTds'),
    offersTds:
      !voucher &&
      (Boolean(client?.tdsRate) || isPositive(sumMoneyBy(items, 'tds'))),
    refundNotice:
      isTaxedAdvance &&
      t('receipts.refundNotice', {month: formatMonth(receipt.returnDate)}),
    getReturnDate: invoiceDate =>
      isTaxedAdvance && getEarliestUseDate(receipt, items, invoiceDate),
    apply: fields => applyReceipt(id, fields),
    refund: fields => refundReceipt(id, fields),
  };
}
