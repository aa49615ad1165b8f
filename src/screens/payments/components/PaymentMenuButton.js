import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  getSettledAmount,
  getUsedAmount,
} from '@kaambahi/domain/ledger/allocations';
import {formatMoney} from '@kaambahi/domain/money';
import {IconButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {usePaymentActions} from '~hooks/payments/usePayments';
import {useUndoAction} from '~hooks/payments/useUndoAction';

/** Unapplies or voids a standing payment. */
export const PaymentMenuButton = ({payment}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const createUndoAction = useUndoAction();
  const {voidPayment, unapplyPayment} = usePaymentActions();
  const amount = formatMoney(payment.amount, payment.currency);
  const amounts = {
    amount: formatMoney(getSettledAmount(payment), payment.currency),
    returned: formatMoney(getUsedAmount(payment), payment.currency),
  };

  const actions = [
    createUndoAction({
      textKey: 'payments.unapply',
      date: payment.date,
      params: amounts,
      icon: Undo2,
      isDestructive: false,
      submitReason: reason => unapplyPayment(payment.id, reason),
    }),
    // A numbered voucher can be voided only as a whole.
    !payment.advanceUse &&
      createUndoAction({
        textKey: 'payments.void',
        date: payment.date,
        params: amounts,
        submitReason: reason => voidPayment(payment.id, reason),
      }),
  ];

  return (
    <IconButton
      icon={EllipsisVertical}
      color="textSecondary"
      label={t('payments.menuLabel', {amount})}
      onPress={() =>
        dialogs.chooseAction({
          title: t('payments.menuTitle', {amount}),
          actions,
        })
      }
    />
  );
};
