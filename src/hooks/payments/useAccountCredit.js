import _ from 'lodash';
import {useDispatch} from 'react-redux';
import {getAccountCredit} from '@kaambahi/domain/ledger/onAccount';
import {
  formatMoney,
  isPositive,
  minMoney,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {clients} from '~redux/slices/clientsSlice';
import {usePaymentActions} from './usePayments';

/** Returns the actions that settle an invoice from its client's money on account and unused credit. */
export function useAccountCredit() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const dispatch = useDispatch();
  const {applyAccountCredit} = usePaymentActions();

  async function applyCredit(invoice) {
    const {balance} = await applyAccountCredit(invoice.id);
    const amount = formatMoney(
      subtractMoney(invoice.balance, balance),
      invoice.currency,
    );
    dialogs.showToast({message: t('payments.account.done', {amount})});
  }

  async function offerCredit(invoice) {
    // If this fails, the invoice's screen makes the same offer.
    const client = await dispatch(clients.fetchRecord(invoice.clientId)).catch(
      _.noop,
    );
    const credit = client ? getAccountCredit(client) : ZERO;
    const amount = minMoney(credit, invoice.balance);
    const isAccepted =
      isPositive(amount) &&
      (await dialogs.confirm({
        title: t('payments.account.title', {
          amount: formatMoney(amount, invoice.currency),
        }),
        message: t('payments.account.message', {
          name: client.name,
          credit: formatMoney(credit, invoice.currency),
        }),
        confirmLabel: t('payments.account.confirm'),
        cancelLabel: t('payments.account.cancel'),
      }));
    if (isAccepted) {
      await applyCredit(invoice);
    }
  }

  return {applyCredit, offerCredit};
}
