import {toPlainLine} from '@kaambahi/domain/timeBilling/timeLines';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '../forms/useCreateOnce';
import {useDocumentActions} from './useDocuments';

const REASONS_BY_CODE = {document_not_draft: 'numbered', not_found: 'deleted'};

/**
 * Returns `saveAsNewDraft(fields, error)`. If `error` says that the edited draft was numbered or
 * deleted, it offers to keep `fields` and resolves to the new draft. Otherwise it rethrows.
 */
export function useSaveAsNewDraft() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createOnce} = useCreateOnce(({clientName}) => clientName);
  const {createDraft} = useDocumentActions();

  return async function saveAsNewDraft(fields, error) {
    const reason = REASONS_BY_CODE[error.code];
    const isConfirmed =
      reason &&
      (await dialogs.confirm({
        title: t(`documents.editor.saveAsNew.${reason}`, error.params),
        message: t('documents.editor.saveAsNew.message'),
        confirmLabel: t('documents.editor.saveAsNew.confirm'),
      }));
    if (!isConfirmed) {
      throw error;
    }
    const lines = fields.lines.map(toPlainLine);
    return createOnce(id => createDraft({...fields, lines, id}));
  };
}
