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
import {useProjectActions} from './useProjects';

export function useProjectForm({project, onSaved}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createProject, updateProject} = useProjectActions();
  const member = useCurrentMember();
  const today = useToday();

  const confirmLeaving = () =>
    dialogs.confirm({
      title: t('projects.leave.title'),
      message: t('projects.leave.message', {name: project.name}),
      confirmLabel: t('projects.leave.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });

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
      hourlyRate: '',
    },
    createRecord: createProject,
    updateRecord: updateProject,
    confirmSave: fields =>
      !project || canManageProject(member, fields) || confirmLeaving(),
    onSaved,
  });
}
