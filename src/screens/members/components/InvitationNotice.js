import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import Mail from 'lucide-react-native/icons/mail';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useUndeliveredMails} from '~hooks/emails/useEmails';
import {useMemberAccess} from '~hooks/members/useMemberAccess';

export const InvitationNotice = ({member}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {resendInvitation} = useMemberAccess(member);
  const {records} = useUndeliveredMails({recipient: member.email});
  const undeliveredMail = _.find(records, {kind: 'invitation'});

  if (undeliveredMail) {
    const {id, failureReason} = undeliveredMail;
    return (
      <Notice
        tone="warning"
        title={t('members.invitation.undelivered')}
        message={t('members.invitation.failure', {
          context: failureReason,
          reason: t(`emails.failures.${failureReason}.reason`),
        })}
        action={{
          label: t('emails.retry.action'),
          onPress: () => navigation.navigate('Mail', {id}),
        }}
      />
    );
  }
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
};
