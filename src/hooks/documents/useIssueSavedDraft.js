import {fillMissingCodes} from '@kaambahi/domain/gst/hsnCodes';
import {useDocumentActions} from './useDocuments';

/** Returns a function that takes a saved draft through `issueStep`. */
export function useIssueSavedDraft(issueStep) {
  const {updateDocument} = useDocumentActions();

  return async function issueSavedDraft(draft) {
    const answer = await issueStep.requestMissingCode(draft.lines);
    if (!answer) {
      return;
    }
    const codedDraft = answer.hsnSac
      ? await updateDocument(draft.id, {
          lines: fillMissingCodes(draft.lines, answer.hsnSac),
          expectedVersion: draft.version,
        })
      : draft;
    if (await issueStep.confirmIssue(codedDraft)) {
      await issueStep.issueDraft(codedDraft);
    }
  };
}
