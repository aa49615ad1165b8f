import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useErrorMessage} from '../useErrorMessage';
import {useDocumentActions} from './useDocuments';

/** Returns a function that issues a draft, and asks first if that goes past its contract. It resolves to null if the user declines. */
export function useIssueWithinContract() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const {issueInvoice} = useDocumentActions();

  return async function issueWithinContract(draft, fields) {
    try {
      return await issueInvoice(draft, {...fields, checkContract: true});
    } catch (error) {
      if (error.code !== 'contract_exceeded') {
        throw error;
      }
      const isConfirmed = await dialogs.confirm({
        title: t('contracts.excess.title'),
        message: getErrorMessage(error),
        confirmLabel: t('contracts.excess.confirm'),
        cancelLabel: t('documents.issue.cancel'),
      });
      return isConfirmed ? issueInvoice(draft, fields) : null;
    }
  };
}
