import {memberSchema} from '@kaambahi/domain/schemas/members';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecordForm} from '../forms/useRecordForm';
import {useCurrentMember} from '../useSession';
import {useMemberActions} from './useMembers';

export function useMemberForm({member, onSaved}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const currentMember = useCurrentMember();
  const {inviteMember, updateMember} = useMemberActions();

  function confirmSave({role}) {
    const isOwnDemotion = member?.id === currentMember.id && role !== 'admin';
    return (
      !isOwnDemotion ||
      dialogs.confirm({
        title: t('members.demotion.title'),
        message: t('members.demotion.message'),
        confirmLabel: t('members.demotion.confirm'),
        isDestructive: true,
      })
    );
  }

  return useRecordForm({
    record: member,
    schema: memberSchema,
    defaultValues: {name: '', email: '', role: 'member', hourlyCost: ''},
    createRecord: inviteMember,
    updateRecord: updateMember,
    confirmSave,
    onSaved,
  });
}
