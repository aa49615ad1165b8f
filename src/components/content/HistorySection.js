import {formatInstant} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';
import {useTranslation} from '~context/TranslationContext';
import {Section} from './Section';
import {Timeline} from './Timeline';

const ACTION_TONES = {
  issued: 'info',
  cancelled: 'danger',
  payment_recorded: 'success',
  payment_voided: 'warning',
  advance_recorded: 'success',
  excess_recorded: 'success',
  receipt_voided: 'danger',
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
  question_asked: 'warning',
  question_answered: 'success',
  reminded: 'info',
  emailed: 'info',
  irn_recorded: 'success',
  irn_cancellation_stated: 'warning',
  email_failed: 'danger',
};

const getTextContext = ({tds, visitorName}) =>
  tds ? 'tds' : visitorName && 'online';

/** The timeline of a document or a receipt. It is hidden while `entries` load, or if there are none. */
export const HistorySection = ({entries, currency}) => {
  const {t} = useTranslation();

  const toEvent = ({action, details, memberName, createdAt}) => ({
    title: t(`documents.history.actions.${action}`, {
      context: getTextContext(details),
      replace: {
        ...details,
        amount: details.amount && formatMoney(details.amount, currency),
        tds: details.tds && formatMoney(details.tds, currency),
      },
    }),
    caption: [
      memberName ?? details.visitorName ?? t('documents.history.automatic'),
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
