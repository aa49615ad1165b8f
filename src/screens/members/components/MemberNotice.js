import {formatInstant} from '@kaambahi/domain/dateFormats';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWithdrawDeletionRequest} from '~hooks/members/useDeletionRequests';
import {InvitationNotice} from './InvitationNotice';

/** Shows a pending deletion or invitation, with its action. */
export const MemberNotice = ({member, deletionRequest}) => {
  const {t} = useTranslation();
  const withdrawRequest = useWithdrawDeletionRequest();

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
  return member.isInvited ? <InvitationNotice member={member} /> : null;
};
