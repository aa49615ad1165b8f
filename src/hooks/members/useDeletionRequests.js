import {WITHDRAWAL_DAYS} from '@kaambahi/domain/members/erasure';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {
  deletionActions,
  pendingDeletionRequests,
} from '~redux/actions/deletionActions';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useDependents} from '../useDependents';
import {useCreateOnce} from '../forms/useCreateOnce';
import {useSessionActions} from '../useSession';

export function usePendingDeletionRequests() {
  const {data, request} = useQuery(pendingDeletionRequests);
  return {deletionRequests: data ?? [], request};
}

/** `subject` is 'own' or 'other'. Requesting one's own deletion signs out instead of calling `onRequested`. */
export function useRequestDeletion({member, subject, onRequested}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const loadDependents = useDependents();
  const {requestDeletion} = useActions(deletionActions);
  const {signOut} = useSessionActions();
  const {createOnce} = useCreateOnce();

  return async () => {
    const dependents =
      subject === 'own'
        ? null
        : await loadDependents('deactivateMember', member.id);
    const isConfirmed = await dialogs.confirm({
      title: t(`deletionRequests.${subject}.question`, {name: member.name}),
      message: t(`deletionRequests.${subject}.warning`, {
        days: WITHDRAWAL_DAYS,
      }),
      details: dependents?.details,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await createOnce(id => requestDeletion({id, memberId: member.id}));
    if (subject === 'own') {
      await signOut({discardsQueue: true});
    } else {
      dialogs.showToast({message: t('deletionRequests.requested')});
      onRequested();
    }
  };
}

export function useWithdrawDeletionRequest() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {withdrawDeletionRequest} = useActions(deletionActions);

  return async ({id, wasActive}) => {
    const isConfirmed = await dialogs.confirm({
      title: t('deletionRequests.withdrawal.title'),
      message: t(
        wasActive
          ? 'deletionRequests.withdrawal.reactivates'
          : 'deletionRequests.withdrawal.staysDeactivated',
      ),
      confirmLabel: t('deletionRequests.withdrawal.confirm'),
    });
    if (isConfirmed) {
      await withdrawDeletionRequest(id);
      dialogs.showToast({message: t('deletionRequests.withdrawal.done')});
    }
  };
}
