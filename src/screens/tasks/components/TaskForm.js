import {useNavigation} from '@react-navigation/native';
import {Card, FormPage} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCachedProject} from '~hooks/projects/useProjects';
import {useTaskForm} from '~hooks/tasks/useTaskForm';
import {ProjectField} from '~screens/projects/components/ProjectField';
import {TaskFields} from './TaskFields';

export const TaskForm = ({title, task, presets}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const fixedProjectId = task?.projectId ?? presets.projectId;
  const fixedProject = useCachedProject(fixedProjectId);
  const form = useTaskForm({
    task,
    presets,
    onSaved() {
      dialogs.showToast({message: t('tasks.saved')});
      navigation.goBack();
    },
  });

  function clearUnavailableAssignee(projectId, project) {
    if (!project.memberIds.includes(form.values.assigneeId)) {
      form.setValue('assigneeId', null);
    }
  }

  return (
    <FormPage
      form={form}
      title={title}
      subtitle={fixedProject?.name}
      submitLabel={t('tasks.save')}>
      <Card>
        {!fixedProjectId && (
          <ProjectField name="projectId" onChange={clearUnavailableAssignee} />
        )}
        <TaskFields />
      </Card>
    </FormPage>
  );
};
