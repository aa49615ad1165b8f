import {memberSchema} from '@kaambahi/domain/schemas/members';
import _ from 'lodash';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '../forms/useCreateOnce';
import {useRecordForm} from '../forms/useRecordForm';
import {useCurrentMember} from '../useSession';
import {useMemberActions, useMemberName} from './useMembers';

export function useMemberForm({member, onSaved}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const currentMember = useCurrentMember();
  const getMemberName = useMemberName();
  const {inviteMember, resendInvitation, updateMember} = useMemberActions();
  // An invitation that was sent cannot be edited into one for another address.
  const {createOnce} = useCreateOnce(({name, email}) => `${name} · ${email}`);

  const confirmReactivation = (id, {role}) =>
    dialogs.confirm({
      title: t('members.reactivation.title', {name: getMemberName(id)}),
      message: t('members.reactivation.message', {
        role: t(`menu.roles.${role}`),
      }),
      confirmLabel: t('members.reactivation.action'),
    });

  async function inviteOrReactivate(fields) {
    try {
      return await createOnce(id => inviteMember({...fields, id}));
    } catch (error) {
      const id = error.params?.deactivatedMemberId;
      if (!id || !(await confirmReactivation(id, fields))) {
        throw error;
      }
      // A field that was left blank keeps its earlier value.
      const changes = _.omitBy(_.omit(fields, ['id', 'email']), _.isNil);
      const reactivated = await updateMember(id, {...changes, active: true});
      return reactivated.isInvited ? resendInvitation(id) : reactivated;
    }
  }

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
    defaultValues: {
      name: '',
      email: '',
      role: 'member',
      billingRate: '',
      hourlyCost: '',
      hourlyCostFrom: null,
    },
    toFields: record => ({...record, hourlyCostFrom: null}),
    createRecord: inviteOrReactivate,
    updateRecord: updateMember,
    confirmSave,
    onSaved,
  });
}
