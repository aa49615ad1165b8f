import {isDelayed, isUndelivered} from '@kaambahi/domain/emails';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {buildMailPill} from '../mailPill';

/** Says what became of `mail`, and what to do about a failure. */
export const MailNotice = ({mail}) => {
  const {t} = useTranslation();
  const {tone} = buildMailPill(t, mail);

  if (!isUndelivered(mail)) {
    return <Notice tone={tone} message={t(`emails.outcomes.${mail.status}`)} />;
  }
  const advice = t(`emails.failures.${mail.failureReason}.advice`);
  return (
    <Notice
      tone={tone}
      title={t(`emails.failures.${mail.failureReason}.reason`)}
      message={
        isDelayed(mail) ? t('emails.outcomes.delayed', {advice}) : advice
      }
    />
  );
};
