import {formatDate, formatMonth} from '@kaambahi/domain/dateFormats';
import {getCancellationBlocker} from '@kaambahi/domain/documents/balance';
import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentActions} from './useDocuments';
import {useIrnCancellation} from '../eInvoices/useIrnCancellation';
import {useCreateOnce} from '../forms/useCreateOnce';
import {useReasonPrompt} from '../forms/useReasonPrompt';
import {useFiledCheck} from '../gstReturns/useGstReturns';
import {useClosedMonths} from '../monthEnd/useClosedMonths';
import {useDependents} from '../useDependents';

/** Returns the menu actions that cancel `invoice`, or none unless it is issued. */
export function useCancelActions(invoice, issuedCreditNotes) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const loadDependents = useDependents();
  const promptForReason = useReasonPrompt();
  const checkIrnCancellation = useIrnCancellation();
  const checkIsFiled = useFiledCheck();
  const {isClosed, alertUncancellable} = useClosedMonths();
  const {cancelInvoice, reviseInvoice} = useDocumentActions();
  const {createOnce} = useCreateOnce();

  if (!ISSUED_STATUSES.includes(invoice?.status)) {
    return [];
  }
  const {id, number} = invoice;

  async function confirmCancellation({action, ...options}, submitReason) {
    // First, so that nobody voids the payments of an invoice that cannot be cancelled.
    if (isClosed(invoice.date)) {
      return alertUncancellable(invoice);
    }
    if (!invoice.isImported && (await checkIsFiled(invoice.date))) {
      return dialogs.alert({
        title: t('gstReturns.locked.title', {month: formatMonth(invoice.date)}),
        message: t('gstReturns.locked.invoice'),
      });
    }
    const irnCheck = await checkIrnCancellation(invoice, options.message);
    if (!irnCheck) {
      return;
    }
    const refusalCode = getCancellationBlocker(invoice, {
      // An imported invoice's amountPaid can predate the import, so the server decides.
      hasPayments: !invoice.isImported && isPositive(invoice.amountPaid),
      hasCreditNotes: issuedCreditNotes.length > 0,
    });
    if (refusalCode) {
      return dialogs.alert({
        title: t('documents.cancel.blocked'),
        message: t(`refusals.${refusalCode}`, {number}),
      });
    }
    const dependents = await loadDependents(action, id);
    return promptForReason(
      {
        title: t('documents.cancel.title', {number}),
        label: t('documents.cancel.reason'),
        placeholder: t('common.form.optional'),
        cancelLabel: t('documents.cancel.keep'),
        details: dependents.details,
        ...options,
        message: irnCheck.message,
      },
      reason => submitReason({...irnCheck.fields, reason}, dependents),
    );
  }

  async function submitCancellation(fields, dependents) {
    await cancelInvoice(id, fields);
    dialogs.showToast({message: t('documents.cancel.done', {number})});
    await dependents.offerPause();
  }

  async function submitRevision(fields) {
    const draft = await createOnce(draftId =>
      reviseInvoice(id, {...fields, id: draftId}),
    );
    dialogs.showToast({message: t('documents.cancel.done', {number})});
    navigation.navigate('DocumentEditor', {id: draft.id, type: draft.type});
  }

  return [
    !invoice.isImported && {
      label: t('documents.revise.action'),
      description: t('documents.revise.description'),
      icon: FilePen,
      onPress: () =>
        confirmCancellation(
          {
            action: 'reviseInvoice',
            message: t('documents.revise.message', {
              date: formatDate(invoice.date),
            }),
            confirmLabel: t('documents.revise.action'),
          },
          submitRevision,
        ),
    },
    {
      label: t('documents.cancel.action'),
      icon: Ban,
      isDestructive: true,
      onPress: () =>
        confirmCancellation(
          {
            action: 'cancelInvoice',
            message: t('documents.cancel.message'),
            confirmLabel: t('documents.cancel.action'),
          },
          submitCancellation,
        ),
    },
  ];
}
