import {formatInstant} from '@kaambahi/domain/dateFormats';
import Mail from 'lucide-react-native/icons/mail';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWithdrawDeletionRequest} from '~hooks/members/useDeletionRequests';
import {useMemberAccess} from '~hooks/members/useMemberAccess';

/** Shows a pending deletion or invitation, with its action. */
export const MemberNotice = ({member, deletionRequest}) => {
  const {t} = useTranslation();
  const withdrawRequest = useWithdrawDeletionRequest();
  const {resendInvitation} = useMemberAccess(member);

  if (deletionRequest) {
    return (
      <Notice
        tone="warning"
        title={t('deletionRequests.pending')}
        message={t('deletionRequests.dueNotice', {
          time: formatInstant(deletionRequest.eraseAfter),
        })}
        action={{
          label: t('deletionRequests.withdrawal.action'),
          onPress: () => withdrawRequest(deletionRequest),
        }}
      />
    );
  }
  if (member.isInvited) {
    return (
      <Notice
        icon={Mail}
        message={t('members.invitation.pending')}
        action={{
          label: t('members.invitation.resend'),
          onPress: resendInvitation,
        }}
      />
    );
  }
  return null;
};
