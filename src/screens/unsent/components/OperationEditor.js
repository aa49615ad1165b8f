import {useQueueActions} from '~hooks/queue/useQueue';
import {RefusedTaskSheet} from '~screens/tasks/components/RefusedTaskSheet';
import {RefusedEntrySheet} from '~screens/timesheet/components/RefusedEntrySheet';
import {RefusedCommentSheet} from './RefusedCommentSheet';

const SHEETS = {
  tasks: RefusedTaskSheet,
  comments: RefusedCommentSheet,
  timeEntries: RefusedEntrySheet,
};

/** Edits what a refused operation holds, and queues it again. */
export const OperationEditor = ({operation, onClose}) => {
  const {editOperation} = useQueueActions();
  const Sheet = SHEETS[operation.resource];

  return (
    <Sheet
      record={operation.record}
      onSave={changes => editOperation(operation.key, changes)}
      onClose={onClose}
    />
  );
};
