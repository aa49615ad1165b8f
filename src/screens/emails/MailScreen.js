import {isUndelivered} from '@kaambahi/domain/emails';
import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMail} from '~hooks/emails/useEmails';
import {useMarkRecordRead} from '~hooks/notifications/useMarkRecordRead';
import {MailNotice} from './components/MailNotice';
import {MailSummary} from './components/MailSummary';
import {RetryMailPage} from './components/RetryMailPage';

export const MailScreen = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {mail, request} = useMail(id);
  useMarkRecordRead(id);

  if (mail && isUndelivered(mail)) {
    return <RetryMailPage mail={mail} request={request} />;
  }
  return (
    <Page isCompact title={t('emails.detailTitle')} request={request}>
      <MailNotice mail={mail} />
      <MailSummary mail={mail} />
    </Page>
  );
};
