import {lacksExchangeRate} from '@kaambahi/domain/documents/status';
import {
  fillMissingCodes,
  parseReportableCode,
} from '@kaambahi/domain/gst/hsnCodes';
import {formatReadyValue} from '@kaambahi/domain/timeBilling/readyToBill';
import _ from 'lodash';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useLedgerConnection} from '~hooks/data/useLedgerConnection';
import {useDocumentActions} from '~hooks/documents/useDocuments';
import {useConfirmRate, useRatePrompt} from '~hooks/documents/useExchangeRates';
import {getFullCodeOptions} from '~hooks/eInvoices/useEInvoicePrompt';
import {usePortalDetails} from '~hooks/eInvoices/usePortalDetails';
import {useCodeDialog} from '~hooks/gstReturns/useCodePrompt';
import {useTimeBillingActions} from '~hooks/timeBilling/useTimeBilling';
import {useOrganisation} from '~hooks/useSession';

const lacksCode = ({lines}) => !_.every(lines, 'hsnSac');

const getRateKey = ({currency, date}) => `${currency} ${date}`;

export const formatTotal = drafts =>
  formatReadyValue(
    drafts.map(({total, currency}) => ({value: total, currency})),
  );

/** Returns a function that issues and mails the selected drafts of `batch`, after one confirmation. */
export function useIssueDrafts({selectedItems: drafts, runBatch}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {gstin} = useOrganisation();
  const assertConnected = useLedgerConnection();
  const openCodeDialog = useCodeDialog();
  const promptForRate = useRatePrompt();
  const confirmRate = useConfirmRate();
  const {findEInvoiceClient, requestClientDetails} = usePortalDetails();
  const {updateDocument} = useDocumentActions();
  const {issueAndEmail} = useTimeBillingActions();

  /** Asks once for each currency and date. Resolves to the rates by `getRateKey`, or to null on cancel. */
  async function requestMissingRates() {
    const rates = {};
    for (const draft of _.uniqBy(
      drafts.filter(lacksExchangeRate),
      getRateKey,
    )) {
      const exchangeRate = await promptForRate(draft);
      if (!exchangeRate || !(await confirmRate({...draft, exchangeRate}))) {
        return null;
      }
      rates[getRateKey(draft)] = exchangeRate;
    }
    return rates;
  }

  async function confirmRates() {
    for (const draft of drafts) {
      if (!(await confirmRate(draft))) {
        return false;
      }
    }
    return true;
  }

  async function requestPortalDetails(clients) {
    for (const client of _.uniqBy(_.compact(clients), 'id')) {
      if (!(await requestClientDetails(client))) {
        return false;
      }
    }
    return true;
  }

  /** Resolves to the typed code, to '' if none is needed or given, or to null on cancel. */
  function requestMissingCode({needsFullCode}) {
    const count = gstin ? drafts.filter(lacksCode).length : 0;
    return count === 0
      ? ''
      : openCodeDialog({
          title: t('gstReturns.codePrompt.title'),
          message: t('toBill.review.missingCode', {count}),
          skipLabel: t('gstReturns.codePrompt.skip'),
          ...(needsFullCode && getFullCodeOptions(t)),
        });
  }

  function completeDraft(draft, {hsnSac, rates}) {
    const changes = _.pickBy({
      lines:
        hsnSac && lacksCode(draft) && fillMissingCodes(draft.lines, hsnSac),
      exchangeRate: lacksExchangeRate(draft) && rates[getRateKey(draft)],
    });
    return _.isEmpty(changes)
      ? draft
      : updateDocument(draft.id, {...changes, expectedVersion: draft.version});
  }

  return async function issueDrafts() {
    assertConnected();
    const rates = await requestMissingRates();
    if (!rates || !(await confirmRates())) {
      return;
    }
    const eInvoiceClients = await Promise.all(drafts.map(findEInvoiceClient));
    if (!(await requestPortalDetails(eInvoiceClients))) {
      return;
    }
    const codeText = await requestMissingCode({
      needsFullCode: drafts.some(
        (draft, index) => eInvoiceClients[index] && lacksCode(draft),
      ),
    });
    const isConfirmed =
      codeText !== null &&
      (await dialogs.confirm({
        title: t('toBill.review.confirmTitle', {
          count: drafts.length,
          total: formatTotal(drafts),
        }),
        message: t('toBill.review.confirmMessage'),
        confirmLabel: t('toBill.review.confirm'),
        cancelLabel: t('documents.issue.cancel'),
      }));
    if (isConfirmed) {
      const hsnSac = parseReportableCode(codeText);
      await runBatch(async draft =>
        issueAndEmail(await completeDraft(draft, {hsnSac, rates})),
      );
    }
  };
}
