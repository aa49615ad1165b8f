import {isNotSent} from '@kaambahi/domain/documents/sending';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentActions} from './useDocuments';

/** Returns a function to call once a document's PDF or link has left by the share sheet. */
export function useRecordShare() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {updateSendStatus} = useDocumentActions();

  const showFailure = () =>
    dialogs.showToast({
      message: t('documents.sending.notRecorded'),
      tone: 'warning',
    });

  return function recordShare(document) {
    if (isNotSent(document)) {
      // Not awaited, because sharing works offline.
      updateSendStatus(document.id, 'shared').catch(showFailure);
    }
  };
}
