import {taskReassignmentSchema} from '@kaambahi/domain/schemas/members';
import {FormSheet, SelectField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useActiveMembers, useMemberActions} from '~hooks/members/useMembers';
import {useForm} from '~hooks/forms/useForm';

export const ReassignmentSheet = ({member, openTaskCount, onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {reassignOpenTasks} = useMemberActions();
  const options = useActiveMembers()
    .filter(({id}) => id !== member.id)
    .map(({id, name, role}) => ({
      value: id,
      label: name,
      description: t(`menu.roles.${role}`),
    }));
  const form = useForm({
    schema: taskReassignmentSchema,
    initialValues: {assigneeId: null},
    async onSubmit(fields) {
      const {count} = await reassignOpenTasks(member.id, fields);
      dialogs.showToast({message: t('members.tasks.done', {count})});
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('members.tasks.action')}
      subtitle={t('members.tasks.summary', {
        name: member.name,
        count: openTaskCount,
      })}
      submitLabel={t('members.tasks.submit')}
      onClose={onClose}>
      <SelectField
        name="assigneeId"
        label={t('members.tasks.assignee')}
        hint={t('members.tasks.assigneeHint')}
        options={options}
      />
    </FormSheet>
  );
};
