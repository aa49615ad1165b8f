import {formatInstant} from '@kaambahi/domain/dateFormats';
import {
  getCancellationDeadline,
  isIrnFinal,
  isIrnPending,
} from '@kaambahi/domain/eInvoices/requirement';
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FileMinus from 'lucide-react-native/icons/file-minus';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/**
 * Returns a function that applies the portal's 24 hours to a cancellation. It resolves to null
 * to stop, or else to the confirmation's `message` with any warning, and the request's `fields`.
 */
export function useIrnCancellation() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  const offerAlternatives = ({id, type, number}, deadline) =>
    dialogs.chooseAction({
      title: t('eInvoices.cancel.finalTitle'),
      message: t(
        type === 'invoice'
          ? 'refusals.irn_final'
          : 'refusals.credit_note_irn_final',
        {number, deadline},
      ),
      actions: [
        type === 'invoice' && {
          icon: FileMinus,
          label: t('creditNotes.action'),
          description: t('creditNotes.description'),
          onPress: () => navigation.navigate('NewCreditNote', {invoiceId: id}),
        },
        {
          value: 'cancelledOnPortal',
          icon: Ban,
          label: t('eInvoices.cancel.alreadyCancelled'),
          description: t('eInvoices.cancel.alreadyCancelledHint'),
        },
      ].filter(Boolean),
    });

  return async function checkIrnCancellation(document, message) {
    const addWarning = warning => ({message: `${warning}\n\n${message}`});
    if (!document.eInvoice) {
      return isIrnPending(document)
        ? addWarning(t('eInvoices.cancel.pending'))
        : {message};
    }
    const deadline = formatInstant(getCancellationDeadline(document.eInvoice));
    if (!isIrnFinal(document, new Date().toISOString())) {
      return addWarning(t('eInvoices.cancel.registered', {deadline}));
    }
    const choice = await offerAlternatives(document, deadline);
    return choice && {message, fields: {isIrnCancelled: true}};
  };
}
