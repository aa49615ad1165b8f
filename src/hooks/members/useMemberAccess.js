import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDependents} from '../useDependents';
import {useMemberActions} from './useMembers';

/** Returns the actions that give or end `member`'s access, each with its dialog and toast. */
export function useMemberAccess(member) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const loadDependents = useDependents();
  const actions = useMemberActions();
  const {id, name, email} = member;

  return {
    async resendInvitation() {
      await actions.resendInvitation(id);
      dialogs.showToast({message: t('members.invitation.queued', {email})});
    },

    /** Resolves to false if the user cancels. */
    async deactivateMember() {
      const dependents = await loadDependents('deactivateMember', id);
      const isConfirmed = await dialogs.confirm({
        title: t('members.deactivation.title', {name}),
        message: t('members.deactivation.message'),
        details: dependents.details,
        confirmLabel: t('members.deactivation.action'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await actions.updateMember(id, {active: false});
        dialogs.showToast({message: t('members.deactivation.done', {name})});
      }
      return isConfirmed;
    },

    async reactivateMember() {
      await actions.updateMember(id, {active: true});
      dialogs.showToast({message: t('members.reactivation.done', {name})});
    },
  };
}
