import {getQuoteStatus} from '@kaambahi/domain/documents/quotes';
import {isNotSent, SEND_FIELDS} from '@kaambahi/domain/documents/sending';
import {
  getListedStatus,
  isOverdue,
  ISSUED_STATUSES,
} from '@kaambahi/domain/documents/status';
import {documentListing} from '@kaambahi/domain/listings/documents';
import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {selectPage} from './table.js';

const SUMMARY_FIELDS = [
  'id',
  'orgId',
  'type',
  'status',
  'outcome',
  'number',
  'clientId',
  'clientName',
  'date',
  'dueDate',
  'subtotal',
  'total',
  'amountPaid',
  'amountTds',
  'amountAdjusted',
  'amountWrittenOff',
  'balance',
  'unusedCredit',
  'projectId',
  'validUntil',
  'recurringId',
  'sourceQuoteId',
  'replacesId',
  'version',
  'isImported',
  'originalInvoiceId',
  'originalInvoice',
  'supplyType',
  'currency',
  'exchangeRate',
  'totalInr',
  'balanceInr',
  'unusedCreditInr',
  'reportSign',
  'irnStatus',
  'poNumber',
  'title',
  'stages',
  'stageIndex',
  ...SEND_FIELDS,
];

const BALANCE_FIELDS = [
  'status',
  'outcome',
  'amountPaid',
  'amountTds',
  'amountAdjusted',
  'amountWrittenOff',
  'balance',
  'balanceInr',
  'unusedCredit',
  'unusedCreditInr',
  'reportSign',
  'pdfUrl',
];

export const addCreditedTaxable = (documents, invoice) => ({
  ...invoice,
  creditedTaxable: sumMoneyBy(
    documents.list({originalInvoiceId: invoice.id, status: 'issued'}),
    'subtotal',
  ),
});

export function createDocumentStores(getTable) {
  const documents = getTable('documents');
  const counters = getTable('counters');

  function getReplacementFields({id, clientId, status, replacesId}) {
    const replaced = replacesId && documents.find({id: replacesId, clientId});
    const replacement =
      status === 'cancelled' ? documents.find({replacesId: id}) : null;
    return {
      replacedNumber: replaced?.number ?? null,
      replacementId: replacement?.id ?? null,
      replacementNumber: replacement?.number ?? null,
    };
  }

  const listDocuments = match =>
    documents.list(match).map(({importId, ...document}) => ({
      ...document,
      ...getReplacementFields(document),
      clientName:
        document.buyer?.name ??
        getTable('clients').find({id: document.clientId}).name,
    }));
  const listSummaries = (match, today) =>
    listDocuments(match).map(document => ({
      ..._.pick(document, SUMMARY_FIELDS),
      overdue: isOverdue(document, today),
    }));
  const findDocument = (orgId, id) => listDocuments({orgId, id})[0] ?? null;
  const updateDocument = document =>
    documents.update({id: document.id}, document);

  return {
    documents: {
      find: findDocument,
      lock: findDocument,
      findSummary: (orgId, id) => listSummaries({orgId, id})[0] ?? null,
      lockSummaries: (orgId, ids) =>
        ids
          .flatMap(id => listSummaries({orgId, id}))
          .map(invoice => addCreditedTaxable(documents, invoice)),
      listSettledInvoices: (orgId, filter) =>
        selectPage(
          documentListing,
          listSummaries({orgId, status: 'paid'}),
          filter,
        ),
      listByIds: (orgId, ids) => ids.flatMap(id => listDocuments({orgId, id})),
      lockDrafts: orgId => listDocuments({orgId, status: 'draft'}),
      lockLapsedQuotes: (orgId, today) =>
        listDocuments({orgId, status: 'sent'}).filter(
          quote => getQuoteStatus(quote, today) === 'expired',
        ),
      lockInvoicesOfQuote: (orgId, sourceQuoteId) =>
        _.reject(listDocuments({orgId, sourceQuoteId}), {status: 'cancelled'}),
      lockCreditNotes: (orgId, originalInvoiceId) =>
        listDocuments({orgId, originalInvoiceId, status: 'issued'}),
      list: (orgId, filter, today) =>
        selectPage(documentListing, listSummaries({orgId}, today), filter),
      listLatestRates: orgId =>
        _(documents.list({orgId, type: 'invoice'}))
          .filter(
            ({exchangeRate, status}) =>
              exchangeRate && ISSUED_STATUSES.includes(status),
          )
          .orderBy(['currency', 'date', 'id'], ['asc', 'desc', 'desc'])
          .uniqBy('currency')
          .map(invoice => _.pick(invoice, ['currency', 'exchangeRate', 'date']))
          .value(),
      countByStatus: (orgId, type) =>
        _.map(
          _.countBy(documents.list({orgId, type}), getListedStatus),
          (documentCount, status) => ({status, documentCount}),
        ),
      countPending(orgId, type, today) {
        const rows = listSummaries({orgId, type}, today);
        return {
          unpaid: rows.filter(row => isPositive(row.balance)).length,
          overdue: _.filter(rows, 'overdue').length,
          notSent: rows.filter(isNotSent).length,
        };
      },
      insert: documents.insert,
      updateDraft: updateDocument,
      updateState: updateDocument,
      updateLateFields: ({id, poNumber, stages}) =>
        documents.update({id}, {poNumber, stages}),
      updateSendStatus: document =>
        documents.update({id: document.id}, _.pick(document, SEND_FIELDS)),
      updateBalance: document =>
        documents.update({id: document.id}, _.pick(document, BALANCE_FIELDS)),
      remove(orgId, id) {
        getTable('recurringRules').update(
          {templateDocId: id},
          {templateDocId: null},
        );
        return documents.remove({orgId, id});
      },
    },

    counters: {
      list: orgId => counters.list({orgId}),
      takeSequence(series) {
        const sequence = counters.find(series)?.nextSequence ?? 1;
        counters.replace(series, {
          ...series,
          nextSequence: sequence + 1,
          hasStarted: true,
        });
        return sequence;
      },
      lock: ({orgId, type, financialYear}) =>
        counters.find({orgId, type, financialYear}),
      saveNextSequence: ({nextSequence, chosenSequence, ...series}) =>
        counters.replace(series, {
          ...series,
          hasStarted: false,
          ...counters.find(series),
          ..._.pickBy({nextSequence, chosenSequence}),
        }),
    },
  };
}
