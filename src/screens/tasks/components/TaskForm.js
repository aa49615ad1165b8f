import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {Card, FormPage} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useProjectAccess} from '~hooks/projects/useProjectAccess';
import {useCachedProject} from '~hooks/projects/useProjects';
import {useTaskForm} from '~hooks/tasks/useTaskForm';
import {TaskFields} from './TaskFields';
import {TaskProjectField} from './TaskProjectField';

/** Returns null unless the member can change the project's members. */
function useAddMemberAction(projectId) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canManage} = useProjectAccess(useCachedProject(projectId));
  const action = useMemo(
    () => ({
      label: t('tasks.addMember'),
      onPress: () => navigation.navigate('ProjectEditor', {id: projectId}),
    }),
    [navigation, projectId, t],
  );
  return canManage ? action : null;
}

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
  const addMemberAction = useAddMemberAction(form.values.projectId);

  return (
    <FormPage
      form={form}
      title={title}
      subtitle={fixedProject?.name}
      submitLabel={t('tasks.save')}>
      <Card>
        {!fixedProjectId && <TaskProjectField />}
        <TaskFields addMemberAction={addMemberAction} />
      </Card>
    </FormPage>
  );
};
