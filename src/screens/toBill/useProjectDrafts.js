import _ from 'lodash';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {useToday} from '~hooks/useToday';

const isProjectDraft = ({projectId, stageIndex}) =>
  Boolean(projectId) || _.isNumber(stageIndex);

/** Returns the drafts of projects and stages that can be issued today. */
export function useProjectDrafts() {
  const {records, request} = useDocumentList(
    {type: 'invoice', status: 'draft', to: useToday(), detailed: true},
    {loadsAllPages: true},
  );
  return {drafts: records.filter(isProjectDraft), request};
}
