import {formatInstant} from '@kaambahi/domain/dateFormats';
import {formatEmailList} from '@kaambahi/domain/schemas/emailList';
import {AppText, Card, DetailRow, Divider, StatusPill} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {buildMailPill} from '../mailPill';

/** `recipientField` replaces the rows that show the addresses. */
export const MailSummary = ({mail, recipientField}) => {
  const {t} = useTranslation();

  return (
    <Card>
      <AppText variant="strong">{mail.subject}</AppText>
      {recipientField ?? (
        <>
          <DetailRow label={t('emails.to')} value={mail.recipient} />
          <DetailRow label={t('emails.cc')} value={formatEmailList(mail.cc)} />
        </>
      )}
      <DetailRow
        label={t('emails.status')}
        value={<StatusPill {...buildMailPill(t, mail)} />}
      />
      <DetailRow
        label={t('emails.queuedAt')}
        value={formatInstant(mail.createdAt)}
      />
      {mail.failureDetail ? (
        <>
          <Divider />
          <AppText selectable variant="caption" color="textSecondary">
            {mail.failureDetail}
          </AppText>
        </>
      ) : null}
    </Card>
  );
};
