import {formatRupees} from '@kaambahi/domain/money';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useTranslation} from 'react-i18next';
import {IconButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {usePaymentActions} from '~hooks/usePayments';
import {useReasonPrompt} from '~hooks/useReasonPrompt';
import {PaymentSummary} from './PaymentSummary';

/** A payment on its invoice's screen, where it can be voided. */
export const InvoicePaymentRow = ({payment}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const {voidPayment} = usePaymentActions();
  const amount = formatRupees(payment.amount);

  async function submitVoid(reason) {
    await voidPayment(payment.id, reason);
    dialogs.showToast({message: t('payments.void.done')});
  }

  const confirmVoid = () =>
    promptForReason(
      {
        title: t('payments.void.title'),
        message: t('payments.void.message', {amount}),
        label: t('payments.void.reason'),
        confirmLabel: t('payments.void.action'),
        isRequired: true,
      },
      submitVoid,
    );

  const openMenu = () =>
    dialogs.chooseAction({
      title: t('payments.menuTitle', {amount}),
      actions: [
        {
          label: t('payments.void.action'),
          icon: Ban,
          isDestructive: true,
          onPress: confirmVoid,
        },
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
