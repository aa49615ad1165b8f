import {useFormGetter} from '~context/FormContext';
import {ProjectField} from '~screens/fields/ProjectField';

/** Picks a new task's project. */
export const TaskProjectField = ({selectedLabel}) => {
  const getForm = useFormGetter();

  function clearUnavailableAssignee(projectId, project) {
    const {values, setValue} = getForm();
    if (!project.memberIds.includes(values.assigneeId)) {
      setValue('assigneeId', null);
    }
  }

  return (
    <ProjectField
      name="projectId"
      selectedLabel={selectedLabel}
      onChange={clearUnavailableAssignee}
    />
  );
};
