import {projectSchema} from '@kaambahi/domain/schemas/projects';
import {useRecordForm} from '../forms/useRecordForm';
import {useCurrentMember} from '../useSession';
import {useToday} from '../useToday';
import {useProjectActions} from './useProjects';

export function useProjectForm({project, onSaved}) {
  const {createProject, updateProject} = useProjectActions();
  const member = useCurrentMember();
  const today = useToday();

  return useRecordForm({
    record: project,
    schema: projectSchema,
    defaultValues: {
      name: '',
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
    onSaved,
  });
}
