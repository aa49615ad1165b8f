import {
  pickDraftChanges,
  pickEditableFields,
} from '@kaambahi/domain/documents/form';
import _ from 'lodash';
import {useState} from 'react';
import {throwAsLedgerError} from '~services/http/ApiError';
import {useRecordId} from '../data/useRecordId';
import {useDocumentActions} from './useDocuments';

function createDraftSaver({id, draft, createDraft, updateDocument}) {
  // The fields that the server is known to hold. Undefined before the first save.
  let savedFields;

  function sendChanges(fields) {
    const changes = pickDraftChanges(savedFields ?? {}, fields);
    // If the response is lost, these fields are unknown and must be sent again.
    savedFields = _.omit(savedFields, Object.keys(changes));
    return updateDocument(id, changes);
  }

  async function sendNewDraft(fields) {
    try {
      return await createDraft({...fields, id});
    } catch (error) {
      // An earlier attempt with other values was saved, but its response was lost.
      if (error.code === 'duplicate_record') {
        return sendChanges(fields);
      }
      throw error;
    }
  }

  async function saveDraft(fields) {
    savedFields ??= draft && pickEditableFields(draft);
    const saved = await (savedFields
      ? sendChanges(fields)
      : sendNewDraft(fields));
    savedFields = fields;
    return saved;
  }

  const saveDraftToIssue = fields =>
    saveDraft(fields).catch(throwAsLedgerError);

  return {saveDraft, saveDraftToIssue};
}

/** Saves one editor's values to one draft, however often it is submitted. `draft` is undefined for a new one. */
export function useDraftSaver(draft) {
  const newId = useRecordId();
  const actions = useDocumentActions();

  return useState(() =>
    createDraftSaver({...actions, draft, id: draft?.id ?? newId}),
  )[0];
}
