import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDependents} from '../useDependents';
import {useProjectActions} from './useProjects';

export function useProjectArchiving(project) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const loadDependents = useDependents();
  const {updateProject} = useProjectActions();

  async function saveStatus(status, messageKey) {
    await updateProject(project.id, {status});
    dialogs.showToast({message: t(messageKey)});
  }

  return {
    async archiveProject() {
      const dependents = await loadDependents('archiveProject', project.id);
      const isConfirmed = await dialogs.confirm({
        title: t('projects.archive.title'),
        message: t('projects.archive.message', {name: project.name}),
        details: dependents.details,
        confirmLabel: t('projects.archive.confirm'),
      });
      if (isConfirmed) {
        await saveStatus('archived', 'projects.archive.done');
        await dependents.offerPause();
      }
    },
    restoreProject: () =>
      saveStatus(
        project.statusBeforeArchive ?? 'active',
        'projects.restore.done',
      ),
  };
}
