import {formatInstant} from '@kaambahi/domain/dateFormats';
import {formatRupees} from '@kaambahi/domain/money';
import {Section, Timeline} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentHistory} from '~hooks/documents/useDocuments';

const ACTION_TONES = {
  issued: 'info',
  cancelled: 'danger',
  payment_recorded: 'success',
  payment_voided: 'warning',
  credit_note_issued: 'info',
  credit_note_cancelled: 'danger',
  credit_recorded: 'success',
  credit_voided: 'warning',
  refund_recorded: 'success',
  refund_voided: 'warning',
  write_off_recorded: 'warning',
  write_off_voided: 'warning',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
  expired: 'warning',
  reminded: 'info',
  emailed: 'info',
  email_failed: 'danger',
};

export const DocumentHistory = ({documentId}) => {
  const {t} = useTranslation();
  const entries = useDocumentHistory(documentId);

  const toEvent = ({action, details, memberName, createdAt}) => ({
    title: t(`documents.history.actions.${action}`, {
      context: details.tds && 'tds',
      replace: {
        ...details,
        amount: details.amount && formatRupees(details.amount),
        tds: details.tds && formatRupees(details.tds),
      },
    }),
    caption: [
      memberName ?? t('documents.history.automatic'),
      formatInstant(createdAt),
    ].join(' · '),
    note: details.reason,
    tone: ACTION_TONES[action] ?? 'neutral',
  });

  return entries?.length > 0 ? (
    <Section title={t('documents.history.title')}>
      <Timeline events={entries.map(toEvent).reverse()} />
    </Section>
  ) : null;
};
