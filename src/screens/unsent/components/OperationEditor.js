import {useTranslation} from '~context/TranslationContext';
import {useCanSaveAsNew, useQueueActions} from '~hooks/queue/useQueue';
import {CommentSheet} from '~screens/comments/components/CommentSheet';
import {ChecklistItemSheet} from '~screens/tasks/components/checklist/ChecklistItemSheet';
import {RefusedTaskSheet} from '~screens/tasks/components/RefusedTaskSheet';
import {RefusedEntrySheet} from '~screens/timesheet/components/RefusedEntrySheet';

const EDITORS = {
  tasks: {Sheet: RefusedTaskSheet, titleKey: 'tasks.edit'},
  checklistItems: {Sheet: ChecklistItemSheet, titleKey: 'tasks.checklist.edit'},
  comments: {Sheet: CommentSheet, titleKey: 'unsent.editComment'},
  timeEntries: {Sheet: RefusedEntrySheet, titleKey: 'time.sheet.saved.title'},
};

/** Edits what a refused operation holds, and queues it again. */
export const OperationEditor = ({operation, onClose}) => {
  const {t} = useTranslation();
  const {editOperation, saveOperationAsNew} = useQueueActions();
  const savesAsNew = useCanSaveAsNew(operation);
  const saveOperation = savesAsNew ? saveOperationAsNew : editOperation;
  const {Sheet, titleKey} = EDITORS[operation.resource];

  return (
    <Sheet
      title={t(savesAsNew ? 'unsent.saveAsNew' : titleKey)}
      record={operation.record}
      isNew={savesAsNew || operation.method === 'create'}
      onSave={changes => saveOperation(operation.key, changes)}
      onClose={onClose}
    />
  );
};
