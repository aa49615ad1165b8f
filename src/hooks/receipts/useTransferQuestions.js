import {isForeign} from '@kaambahi/domain/currencies';
import {getReceiptRate} from '@kaambahi/domain/ledger/remittancePreview';
import _ from 'lodash';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {
  assertAnotherPart,
  mayIdentifyTransfer,
} from '@kaambahi/domain/ledger/references';
import {addMoney, formatMoney, sumMoneyBy} from '@kaambahi/domain/money';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useConfirmRate} from '../documents/useExchangeRates';
import {useReceiptActions} from './useReceipts';

/** Returns the questions to ask before money is recorded. Each resolves to true if the user goes on. */
export function useTransferQuestions() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {listTransferParts} = useReceiptActions();
  const confirmRate = useConfirmRate();

  const confirmExchange = transfer =>
    !isForeign(transfer) ||
    !transfer.receivedInr ||
    confirmRate({...transfer, exchangeRate: getReceiptRate(transfer)});

  function confirmDate(date, invoices) {
    const invoice = invoices.find(candidate => candidate.date > date);
    return (
      !invoice ||
      dialogs.confirm({
        title: t('payments.early.title'),
        message: t('payments.early.message', {
          date: formatDate(date),
          number: invoice.number,
          invoiceDate: formatDate(invoice.date),
        }),
        confirmLabel: t('payments.early.confirm'),
        cancelLabel: t('payments.goBack'),
      })
    );
  }

  /** Throws the server's refusal if `transfer` cannot be another part. */
  async function confirmAnotherPart(transfer) {
    const {id, replacesId, clientId, reference, amount} = transfer;
    if (!mayIdentifyTransfer(reference)) {
      return true;
    }
    const receipts = await listTransferParts(clientId, reference);
    const parts = _.reject(receipts, {id: replacesId});
    // The server answers a retry with what it saved.
    if (parts.length === 0 || _.some(parts, {id})) {
      return true;
    }
    assertAnotherPart(transfer, receipts);
    const recorded = sumMoneyBy(parts, 'amount');
    return dialogs.confirm({
      title: t('payments.anotherPart.title'),
      message: t('payments.anotherPart.message', {
        recorded: formatMoney(recorded, transfer.currency),
        reference,
        total: formatMoney(addMoney(recorded, amount), transfer.currency),
      }),
      confirmLabel: t('payments.anotherPart.confirm'),
      cancelLabel: t('payments.goBack'),
    });
  }

  return {confirmExchange, confirmDate, confirmAnotherPart};
}
