import {FormSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useTaskForm} from '~hooks/tasks/useTaskForm';
import {TaskFields} from './TaskFields';

/** Edits a task that the server refused, before it is sent again. */
export const RefusedTaskSheet = ({record, onSave, onClose}) => {
  const {t} = useTranslation();
  const form = useTaskForm({
    task: record,
    saveChanges: onSave,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('tasks.edit')}
      submitLabel={t('tasks.save')}
      onClose={onClose}>
      <TaskFields />
    </FormSheet>
  );
};
