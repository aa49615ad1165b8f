import {formatRupees} from '@kaambahi/domain/money';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '~context/DialogContext';
import {useDocumentActions} from '~hooks/documents/useDocuments';
import {useLedgerConnection} from '~hooks/data/useLedgerConnection';

/** The step that numbers a draft invoice. `total` is the total that the user sees. */
export function useIssueStep() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const assertConnected = useLedgerConnection();
  const {issueInvoice} = useDocumentActions();

  async function confirmIssue({total}) {
    assertConnected();
    return dialogs.confirm({
      title: t('documents.issue.title', {total: formatRupees(total)}),
      message: t('documents.issue.message'),
      confirmLabel: t('documents.issue.confirm'),
      cancelLabel: t('documents.issue.cancel'),
    });
  }

  async function issueDraft(id, total) {
    const {number} = await issueInvoice(id, total);
    dialogs.showToast({message: t('documents.issue.done', {number})});
  }

  return {label: t('documents.issue.action'), confirmIssue, issueDraft};
}
