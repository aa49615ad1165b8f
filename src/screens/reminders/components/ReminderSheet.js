import {useNavigation} from '@react-navigation/native';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {BottomSheet, EmptyState, RequestState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePaymentActions} from '~hooks/payments/usePayments';
import {useReminderPreview} from '~hooks/reminders/useReminders';
import {ReminderForm} from './ReminderForm';

/** Reminds a client of the invoice `invoiceId`, or without one of all that is overdue. */
export const ReminderSheet = ({clientId, invoiceId, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {applyAccountCredit} = usePaymentActions();
  const {preview, request} = useReminderPreview({clientId, invoiceId});

  if (preview?.invoiceCount > 0) {
    return (
      <ReminderForm
        clientId={clientId}
        invoiceId={invoiceId}
        preview={preview}
        onClose={onClose}
      />
    );
  }
  const reviewAction = {
    label: t('reminders.reviewPayment'),
    icon: ListChecks,
    onPress() {
      onClose();
      navigation.navigate(
        preview.hasReportedPayment ? 'PaymentReports' : 'Deposits',
      );
    },
  };
  const applyAction = {
    label: t('reminders.applyCredit'),
    icon: Check,
    async onPress() {
      for (const id of preview.coveredInvoiceIds) {
        await applyAccountCredit(id);
      }
      onClose();
    },
  };

  function getEmptyState() {
    if (preview.heldCount > 0) {
      return {
        icon: Hourglass,
        message: t('reminders.allHeld'),
        action: reviewAction,
      };
    }
    if (preview.hasPendingIrn) {
      return {icon: Hourglass, message: t('refusals.reminder_irn_pending')};
    }
    return preview.coveredInvoiceIds.length > 0
      ? {
          icon: PiggyBank,
          message: t('reminders.allCovered'),
          action: applyAction,
        }
      : {icon: CircleCheck, message: t('reminders.allPaid')};
  }

  return (
    <BottomSheet
      title={t('reminders.title')}
      subtitle={preview?.clientName}
      onClose={onClose}>
      {preview ? (
        <EmptyState isCompact {...getEmptyState()} />
      ) : (
        <RequestState request={request} />
      )}
    </BottomSheet>
  );
};
