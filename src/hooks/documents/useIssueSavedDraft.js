import {fillMissingCodes} from '@kaambahi/domain/gst/hsnCodes';
import {useDocumentActions} from './useDocuments';

/** Returns a function that saves the answer of `requestMissingCode` in a draft. It resolves to that draft, or to null if the user backs out. */
export function useCodedDraft(requestMissingCode) {
  const {updateDocument} = useDocumentActions();

  return async function addMissingCode(draft) {
    const answer = await requestMissingCode(draft);
    if (!answer) {
      return null;
    }
    return answer.hsnSac
      ? updateDocument(draft.id, {
          lines: fillMissingCodes(draft.lines, answer.hsnSac),
          expectedVersion: draft.version,
        })
      : draft;
  };
}

/** Returns a function that takes a saved draft through `issueStep`. */
export function useIssueSavedDraft(issueStep) {
  const addMissingCode = useCodedDraft(issueStep.requestMissingCode);

  return async function issueSavedDraft(draft) {
    const codedDraft = await addMissingCode(draft);
    if (codedDraft && (await issueStep.confirmIssue(codedDraft))) {
      await issueStep.issueDraft(codedDraft);
    }
  };
}
