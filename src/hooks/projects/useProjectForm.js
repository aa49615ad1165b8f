import {canManageProject} from '@kaambahi/domain/projects/access';
import {
  newProjectSchema,
  projectSchema,
} from '@kaambahi/domain/schemas/projects';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecordForm} from '../forms/useRecordForm';
import {useCurrentMember} from '../useSession';
import {useToday} from '../useToday';
import {useProjectDependents} from './useProjectDependents';
import {useProjectActions} from './useProjects';

export function useProjectForm({project, onSaved}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createProject, updateProject} = useProjectActions();
  const member = useCurrentMember();
  const today = useToday();
  const {confirmChanges, offerPause} = useProjectDependents(project);

  const confirmLeaving = () =>
    dialogs.confirm({
      title: t('projects.leave.title'),
      message: t('projects.leave.message', {name: project.name}),
      confirmLabel: t('projects.leave.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });

  async function confirmSave(fields) {
    const isLeaving = project && !canManageProject(member, fields);
    if (isLeaving && !(await confirmLeaving())) {
      return false;
    }
    return confirmChanges(fields);
  }

  return useRecordForm({
    record: project,
    schema: project ? projectSchema : newProjectSchema,
    defaultValues: {
      name: '',
      templateProjectId: null,
      clientId: null,
      status: 'active',
      memberIds: [member.id],
      startDate: today,
      endDate: null,
      budgetHours: '',
      billingType: 'hourly',
      includedHours: '',
      billableFrom: null,
      hourlyRate: '',
      poNumber: '',
    },
    createRecord: createProject,
    updateRecord: updateProject,
    confirmSave,
    async onSaved(saved) {
      onSaved(saved);
      await offerPause();
    },
  });
}
