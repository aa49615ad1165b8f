import {countDaysBetween} from '@kaambahi/domain/calendar';
import {getQuoteStatus} from '@kaambahi/domain/documents/quotes';
import {isNotSent} from '@kaambahi/domain/documents/sending';
import {getListedStatus, isOverdue} from '@kaambahi/domain/documents/status';
import {isPositive, isZero} from '@kaambahi/domain/money';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '../useToday';

const STATUS_TONES = {
  draft: 'neutral',
  issued: 'info',
  partially_paid: 'warning',
  paid: 'success',
  overdue: 'danger',
  cancelled: 'neutral',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
  expired: 'warning',
  credited: 'neutral',
  written_off: 'neutral',
  owed: 'warning',
  settled: 'success',
};

function describeDueDate(t, dayCount) {
  if (dayCount === 0) {
    return t('documents.due.today');
  }
  return dayCount > 0
    ? t('documents.due.inDays', {count: dayCount})
    : t('documents.due.daysLate', {count: -dayCount});
}

// Credit or a write-off alone does not make an invoice partially paid.
const getInvoiceStatus = invoice =>
  invoice.status === 'partially_paid' && isZero(invoice.amountPaid)
    ? 'issued'
    : getListedStatus(invoice);

const describeInvoice = (t, invoice, today) => ({
  status: isOverdue(invoice, today) ? 'overdue' : getInvoiceStatus(invoice),
  dueText: isPositive(invoice.balance)
    ? describeDueDate(t, countDaysBetween(today, invoice.dueDate))
    : null,
});

function describeQuote(t, quote, today) {
  const status = getQuoteStatus(quote, today);
  return {
    status,
    dueText:
      status === 'sent' && quote.validUntil
        ? t('proposals.expires', {
            count: countDaysBetween(today, quote.validUntil),
          })
        : null,
  };
}

function describeCreditNote(t, {status, unusedCredit}) {
  const issuedStatus = isPositive(unusedCredit) ? 'owed' : 'settled';
  return {status: status === 'issued' ? issuedStatus : status, dueText: null};
}

const DESCRIBERS = {
  invoice: describeInvoice,
  quote: describeQuote,
  credit_note: describeCreditNote,
};

/** `dueText` is null unless a payment or an answer is awaited. */
export function useDocumentStatus(document) {
  const {t} = useTranslation();
  const today = useToday();
  const {status, dueText} = DESCRIBERS[document.type](t, document, today);

  return {
    pill: {label: t(`documents.status.${status}`), tone: STATUS_TONES[status]},
    dueText,
    sendText: isNotSent(document) ? t('documents.status.notSent') : null,
    dueTone: status === 'overdue' ? 'danger' : undefined,
  };
}
