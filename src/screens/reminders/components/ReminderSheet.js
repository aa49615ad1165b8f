import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {BottomSheet, EmptyState, RequestState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useReminderPreview} from '~hooks/reminders/useReminders';
import {ReminderForm} from './ReminderForm';

/** Reminds a client of the invoice `invoiceId`, or without one of all that is overdue. */
export const ReminderSheet = ({clientId, invoiceId, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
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
  const emptyState =
    preview?.heldCount > 0
      ? {icon: Hourglass, message: t('reminders.allHeld'), action: reviewAction}
      : {icon: CircleCheck, message: t('reminders.allPaid')};

  return (
    <BottomSheet
      title={t('reminders.title')}
      subtitle={preview?.clientName}
      onClose={onClose}>
      {preview ? (
        <EmptyState isCompact {...emptyState} />
      ) : (
        <RequestState request={request} />
      )}
    </BottomSheet>
  );
};
