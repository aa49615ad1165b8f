import {
  addClientDependents,
  applyShownSupply,
  buildNewFormValues,
  documentFormSchema,
  pickEditableFields,
  toFormValues,
} from '@kaambahi/domain/documents/form';
import {isBlankLine} from '@kaambahi/domain/documents/formLines';
import {isDraft} from '@kaambahi/domain/documents/status';
import {fillMissingCodes} from '@kaambahi/domain/gst/hsnCodes';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {throwAsLedgerError} from '~services/http/ApiError';
import {useClient} from '../clients/useClients';
import {useShareDocument} from './useDocumentPdf';
import {useDocumentActions} from './useDocuments';
import {useEditForm} from '../forms/useEditForm';
import {useProject} from '../projects/useProjects';
import {useOrganisation} from '../useSession';
import {useToday} from '../useToday';
import {DOCUMENT_TYPES} from './documentTypes';
import {useFormTotals} from './useFormTotals';
import {useSaveAsNewDraft} from './useSaveAsNewDraft';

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
  const organisation = useOrganisation();
  const today = useToday();
  const shareDocument = useShareDocument();
  const {createDraft, updateDocument} = useDocumentActions();
  const saveAsNewDraft = useSaveAsNewDraft();
  const {project: initialProject} = useProject(initialProjectId);
  const form = useEditForm({
    record: draft,
    schema: documentFormSchema,
    toFields: pickEditableFields,
    toValues: toFormValues,
    newValues: buildNewFormValues({
      type,
      organisation,
      today,
      client: initialClient,
      projectId: initialProjectId,
      poNumber: initialProject?.poNumber,
    }),
    createRecord: createDraft,
    updateRecord: (id, changes, {fields}) =>
      updateDocument(id, addClientDependents(changes, fields)),
    async onSubmit(parsedFields, submission) {
      const fields = applyShownSupply(parsedFields, totals);
      const submit = submission.intent === 'issue' ? submitIssue : submitDraft;
      try {
        await submit(fields, submission);
      } catch (error) {
        showDocument(navigation, await saveAsNewDraft(fields, error));
      }
    },
  });
  const {client} = useClient(form.values.clientId);
  const totals = useFormTotals(form.values, client);

  // Only `draft` closes the editor, so that the others return to its Issue button.
  const actionsAfterSave = {
    draft: saved => showDocument(navigation, saved),
    preview: ({id}) => navigation.navigate('DocumentPreview', {id}),
    share: shareDocument,
    recurring: ({id}) => navigation.navigate('RecurringSetup', {invoiceId: id}),
  };

  async function submitDraft(fields, {intent, saveFields}) {
    const saved = await saveFields(fields);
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

  async function submitIssue(typedFields, {saveFields}) {
    const answer = await issueStep.requestMissingCode(typedFields);
    if (!answer) {
      return;
    }
    const fields = answer.hsnSac
      ? applyCode(typedFields, answer.hsnSac)
      : typedFields;
    const {total, currency} = totals;
    if (!(await issueStep.confirmIssue({...fields, total, currency}))) {
      return;
    }
    const saved = await saveFields(fields, {needsReview: true}).catch(
      throwAsLedgerError,
    );
    // It is already issued if only the response to an earlier attempt was lost.
    if (isDraft(saved)) {
      await issueStep.issueDraft({...saved, total});
    }
    showDocument(navigation, saved);
  }

  return {form, totals, client};
}
