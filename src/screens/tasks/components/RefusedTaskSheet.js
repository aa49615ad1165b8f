import {FormSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useTaskForm} from '~hooks/tasks/useTaskForm';
import {TaskFields} from './TaskFields';
import {TaskProjectField} from './TaskProjectField';

/** Edits a task that the server refused, before it is sent again. */
export const RefusedTaskSheet = ({title, record, isNew, onSave, onClose}) => {
  const {t} = useTranslation();
  const form = useTaskForm({
    task: record,
    saveChanges: onSave,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('tasks.save')}
      onClose={onClose}>
      {isNew && <TaskProjectField selectedLabel={record.projectName} />}
      <TaskFields />
    </FormSheet>
  );
};
