import {
  buildNewFormValues,
  documentFormSchema,
  toFormValues,
} from '@kaambahi/domain/documents/form';
import {isBlankLine} from '@kaambahi/domain/documents/formLines';
import {isDraft} from '@kaambahi/domain/documents/status';
import {fillMissingCodes} from '@kaambahi/domain/gst/hsnCodes';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {useState} from 'react';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useShareDocument} from './useDocumentPdf';
import {useDraftSaver} from './useDraftSaver';
import {useErrorMessage} from '../useErrorMessage';
import {useForm} from '../forms/useForm';
import {useOrganisation} from '../useSession';
import {useToday} from '../useToday';
import {DOCUMENT_TYPES} from './documentTypes';
import {useFormTotals} from './useFormTotals';

function showDocument(navigation, {id, type}) {
  const previousRoute = _.nth(navigation.getState().routes, -2);
  if (previousRoute?.params?.id === id) {
    navigation.goBack();
  } else {
    navigation.replace(DOCUMENT_TYPES[type].detailScreen, {id});
  }
}

/** Holds the editor's values and live totals. It submits with the intent `issue`, or one of `actionsAfterSave`. */
export function useDocumentForm({
  type,
  draft,
  initialClient,
  initialProjectId,
  issueStep,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const organisation = useOrganisation();
  const today = useToday();
  const shareDocument = useShareDocument();
  const {saveDraft, saveDraftToIssue} = useDraftSaver(draft);
  const [initialValues] = useState(() =>
    draft
      ? toFormValues(draft)
      : buildNewFormValues({
          type,
          organisation,
          today,
          client: initialClient,
          projectId: initialProjectId,
        }),
  );
  const form = useForm({
    schema: documentFormSchema,
    initialValues,
    onSubmit: (fields, submission) =>
      submission.intent === 'issue'
        ? submitIssue(fields, submission)
        : submitDraft(fields, submission),
  });
  const totals = useFormTotals(form.values);

  // Only `draft` closes the editor, so that the others return to its Issue button.
  const actionsAfterSave = {
    draft: saved => showDocument(navigation, saved),
    preview: ({id}) => navigation.navigate('DocumentPreview', {id}),
    share: shareDocument,
    recurring: ({id}) => navigation.navigate('RecurringSetup', {invoiceId: id}),
  };

  async function submitDraft(fields, {intent, markSaved}) {
    const saved = await saveDraft(fields);
    markSaved();
    if (isDraft(saved)) {
      dialogs.showToast({message: t('documents.editor.draftSaved')});
    }
    await actionsAfterSave[intent](saved);
  }

  // The form gets the code too, so that it survives a declined or failed issue.
  function applyCode(fields, hsnSac) {
    const formLines = _.reject(form.values.lines, isBlankLine);
    form.setValue('lines', fillMissingCodes(formLines, hsnSac));
    return {...fields, lines: fillMissingCodes(fields.lines, hsnSac)};
  }

  async function submitIssue(typedFields, {markSaved}) {
    const answer = await issueStep.requestMissingCode(typedFields.lines);
    if (!answer) {
      return;
    }
    const fields = answer.hsnSac
      ? applyCode(typedFields, answer.hsnSac)
      : typedFields;
    if (!(await issueStep.confirmIssue({...fields, total: totals.total}))) {
      return;
    }
    const saved = await saveDraftToIssue(fields);
    markSaved();
    // It is already issued if only the response to an earlier attempt was lost.
    if (isDraft(saved)) {
      await issueStep.issueDraft(saved.id, totals.total).catch(warnIfChanged);
    }
    showDocument(navigation, saved);
  }

  // This form cannot show another user's edit, but the document's screen does.
  function warnIfChanged(error) {
    if (error.code !== 'document_changed') {
      throw error;
    }
    dialogs.showToast({message: getErrorMessage(error), tone: 'warning'});
  }

  return {form, totals};
}
