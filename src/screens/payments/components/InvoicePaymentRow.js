import {addMoney, formatRupees} from '@kaambahi/domain/money';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {IconButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {usePaymentActions} from '~hooks/payments/usePayments';
import {useReasonPrompt} from '~hooks/forms/useReasonPrompt';
import {PaymentSummary} from './PaymentSummary';

/** A payment on its invoice's screen, where it can be voided. */
export const InvoicePaymentRow = ({payment}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const {voidPayment, voidReceipt} = usePaymentActions();
  const amount = formatRupees(payment.amount);

  const createVoidAction = (textKey, sendVoid) => ({
    label: t(`${textKey}.action`),
    icon: Ban,
    isDestructive: true,
    onPress: () =>
      promptForReason(
        {
          title: t(`${textKey}.title`),
          message: t(`${textKey}.message`, {
            amount: formatRupees(addMoney(payment.amount, payment.tds)),
          }),
          label: t('payments.void.reason'),
          confirmLabel: t(`${textKey}.action`),
          isRequired: true,
        },
        async reason => {
          await sendVoid(reason);
          dialogs.showToast({message: t(`${textKey}.done`)});
        },
      ),
  });

  const openMenu = () =>
    dialogs.chooseAction({
      title: t('payments.menuTitle', {amount}),
      actions: [
        createVoidAction('payments.void', reason =>
          voidPayment(payment.id, reason),
        ),
        payment.receiptId &&
          createVoidAction('payments.voidReceipt', reason =>
            voidReceipt(payment.receiptId, reason),
          ),
      ],
    });

  return (
    <PaymentSummary
      payment={payment}
      subtitle={payment.voidReason ?? payment.reference}
      trailing={
        !payment.voidedAt && (
          <IconButton
            icon={EllipsisVertical}
            color="textSecondary"
            label={t('payments.menuLabel', {amount})}
            onPress={openMenu}
          />
        )
      }
    />
  );
};
