import {formatDate} from '@kaambahi/domain/dateFormats';
import {getQuoteStatus} from '@kaambahi/domain/documents/quotes';
import {formatMoney} from '@kaambahi/domain/money';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useQuoteActions} from './useQuotes';
import {useLedgerConnection} from '../data/useLedgerConnection';
import {useToday} from '../useToday';

/** The step that numbers a draft proposal. It has the shape that useIssueStep returns. */
export function useSendStep() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const today = useToday();
  const assertConnected = useLedgerConnection();
  const {sendQuote} = useQuoteActions();

  async function confirmIssue({total, currency, validUntil}) {
    assertConnected();
    const hasLapsed =
      getQuoteStatus({status: 'sent', validUntil}, today) === 'expired';
    return dialogs.confirm({
      title: t('proposals.send.title', {total: formatMoney(total, currency)}),
      message: hasLapsed
        ? t('proposals.send.lapsedMessage', {date: formatDate(validUntil)})
        : t('proposals.send.message'),
      confirmLabel: t('proposals.send.confirm'),
      cancelLabel: t('documents.issue.cancel'),
      isDestructive: hasLapsed,
    });
  }

  async function issueDraft(draft) {
    const {number} = await sendQuote(draft);
    dialogs.showToast({message: t('proposals.send.done', {number})});
  }

  return {
    label: t('proposals.send.action'),
    // A proposal is in no tax return.
    requestMissingCode: async () => ({}),
    confirmIssue,
    issueDraft,
  };
}
