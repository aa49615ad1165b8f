import {
  buildNewFormValues,
  documentFormSchema,
  toFormValues,
} from '@kaambahi/domain/documents/form';
import {calculateFormTotals} from '@kaambahi/domain/documents/formTotals';
import {isDraft} from '@kaambahi/domain/documents/status';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '~context/DialogContext';
import {useDraftSaver} from '~hooks/useDraftSaver';
import {useErrorMessage} from '~hooks/useErrorMessage';
import {useForm} from '~hooks/useForm';
import {useOrganisation} from '~hooks/useSession';
import {useToday} from '~hooks/useToday';
import {DOCUMENT_TYPES} from '../../documentTypes';

function showDocument(navigation, {id, type}) {
  const previousRoute = _.nth(navigation.getState().routes, -2);
  if (previousRoute?.params?.id === id) {
    navigation.goBack();
  } else {
    navigation.replace(DOCUMENT_TYPES[type].detailScreen, {id});
  }
}

function useFormTotals({lines, discount, discountUnit, placeOfSupply}) {
  const organisation = useOrganisation();

  return useMemo(
    () =>
      calculateFormTotals(
        {lines, discount, discountUnit, placeOfSupply},
        organisation,
      ),
    [lines, discount, discountUnit, placeOfSupply, organisation],
  );
}

/** Holds the editor's values and live totals. It submits with the intent `draft` or `issue`. */
export function useDocumentForm({type, draft, initialClient, issueStep}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const organisation = useOrganisation();
  const today = useToday();
  const {saveDraft, saveDraftToIssue} = useDraftSaver(draft);
  const [initialValues] = useState(() =>
    draft
      ? toFormValues(draft)
      : buildNewFormValues({type, organisation, today, client: initialClient}),
  );
  const form = useForm({
    schema: documentFormSchema,
    initialValues,
    onSubmit: (fields, {intent, markSaved}) =>
      intent === 'issue' ? submitIssue(fields, markSaved) : submitDraft(fields),
  });
  const totals = useFormTotals(form.values);

  async function submitDraft(fields) {
    const saved = await saveDraft(fields);
    if (isDraft(saved)) {
      dialogs.showToast({message: t('documents.editor.draftSaved')});
    }
    showDocument(navigation, saved);
  }

  async function submitIssue(fields, markSaved) {
    if (!(await issueStep.confirmIssue(totals.total))) {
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
