import {assertPoNumberGiven} from '@kaambahi/domain/documents/poNumbers';
import {assertReadyToIssue} from '@kaambahi/domain/documents/status';
import {formatMoney} from '@kaambahi/domain/money';
import _ from 'lodash';
import {useStore} from 'react-redux';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {clients} from '~redux/slices/clientsSlice';
import {useOrganisation} from '../useSession';
import {useIssueWithinContract} from './useIssueWithinContract';
import {useLedgerConnection} from '../data/useLedgerConnection';
import {useCodePrompt} from '../gstReturns/useCodePrompt';
import {useIssueWarning} from '../gstReturns/useIssueWarning';
import {useAccountCredit} from '../payments/useAccountCredit';
import {useRuleUpdateQuestion} from '../recurring/useRuleUpdateQuestion';
import {useConfirmRate} from './useExchangeRates';

/** The step that numbers a draft invoice. `draft` has the version and the total that the user sees. */
export function useIssueStep() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const assertConnected = useLedgerConnection();
  const getIssueWarning = useIssueWarning();
  const promptForCode = useCodePrompt();
  const {offerCredit} = useAccountCredit();
  const askAboutRule = useRuleUpdateQuestion();
  const organisation = useOrganisation();
  const confirmRate = useConfirmRate();
  const issueInvoice = useIssueWithinContract();
  const store = useStore();

  async function requestMissingCode(draft) {
    assertConnected();
    return promptForCode(draft);
  }

  async function confirmIssue(draft) {
    assertConnected();
    assertReadyToIssue(draft, organisation);
    const client = clients.selectEntities(store.getState())[draft.clientId];
    if (client) {
      assertPoNumberGiven(draft, client);
    }
    if (!(await confirmRate(draft))) {
      return false;
    }
    const warning = getIssueWarning(draft);
    const paragraphs = [
      warning && t('documents.issue.warning', warning),
      t('documents.issue.message'),
    ];
    return dialogs.confirm({
      title: t('documents.issue.title', {
        total: formatMoney(draft.total, draft.currency),
      }),
      message: _.compact(paragraphs).join('\n\n'),
      confirmLabel: t('documents.issue.confirm'),
      cancelLabel: t('documents.issue.cancel'),
    });
  }

  async function issueDraft(draft) {
    const answer = await askAboutRule(draft);
    if (!answer) {
      return;
    }
    const invoice = await issueInvoice(draft, answer);
    if (!invoice) {
      return;
    }
    dialogs.showToast({
      message: t('documents.issue.done', {number: invoice.number}),
    });
    await offerCredit(invoice);
  }

  return {
    label: t('documents.issue.action'),
    requestMissingCode,
    confirmIssue,
    issueDraft,
  };
}
