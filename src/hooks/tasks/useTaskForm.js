import {taskSchema} from '@kaambahi/domain/schemas/tasks';
import {useRecordForm} from '../forms/useRecordForm';
import {useTaskActions} from './useTasks';

/** `presets` fill in a new task. `saveChanges(changes)` replaces the usual update. */
export function useTaskForm({task, presets = {}, saveChanges, onSaved}) {
  const {createTask, updateTask} = useTaskActions();
  const {projectId = null, assigneeId = null, status = 'todo'} = presets;

  return useRecordForm({
    record: task,
    schema: taskSchema,
    defaultValues: {
      projectId,
      title: '',
      description: '',
      assigneeId,
      dueDate: null,
      priority: 'normal',
      status,
    },
    createRecord: createTask,
    updateRecord: saveChanges
      ? (id, changes) => saveChanges(changes)
      : updateTask,
    onSaved,
  });
}
