import {matchesRange} from '@kaambahi/domain/listings/listing';
import _ from 'lodash';

export function createGstReturnStores(getTable) {
  const documents = getTable('documents');
  const filedMonths = getTable('filedMonths');
  const returnCodes = getTable('returnCodes');
  const exportedMonths = getTable('exportedMonths');

  const findInvoice = ({originalInvoiceId}) =>
    originalInvoiceId && documents.find({id: originalInvoiceId});

  const listDocuments = (orgId, {from, to}) =>
    _(documents.list({orgId}))
      .filter(({type}) => ['invoice', 'credit_note'].includes(type))
      .filter(({number, date}) => number && matchesRange(date, from, to))
      .map(document => ({
        ...document,
        sellerGstin: document.seller?.gstin ?? null,
        buyerGstin: document.buyer?.gstin ?? null,
        buyerName: document.buyer?.name ?? null,
        buyerStateCode: document.buyer?.stateCode ?? null,
        buyerCountry: document.buyer?.country ?? null,
        currencyTotal: document.total,
        invoiceNumber: document.originalInvoice?.number ?? null,
        invoiceDate: document.originalInvoice?.date ?? document.date,
        invoiceTotal: findInvoice(document)?.total ?? document.total,
        invoiceLines: findInvoice(document)?.lines ?? null,
      }))
      .sortBy('date', 'number.length', 'number')
      .value();

  return {
    gstReturns: {
      listDocuments,

      listCodes: (orgId, documentIds) =>
        returnCodes.list(
          row => row.orgId === orgId && documentIds.includes(row.documentId),
        ),

      saveCode(orgId, {documentId, lineNumbers, hsnSac}) {
        for (const lineNumber of lineNumbers) {
          const key = {orgId, documentId, lineNumber};
          const revision = (returnCodes.find(key)?.revision ?? 0) + 1;
          returnCodes.replace(key, {...key, hsnSac, revision});
        }
      },

      listExportedMonths: (orgId, months) =>
        months.flatMap(month => exportedMonths.list({orgId, month})),

      saveExportedMonth: (orgId, row) =>
        exportedMonths.replace({orgId, month: row.month}, {...row, orgId}),

      listFiledMonths: orgId =>
        _.map(filedMonths.list({orgId}), 'month').sort(),

      listFilings: orgId => _.sortBy(filedMonths.list({orgId}), 'month'),

      findFiledMonth: (orgId, month) => filedMonths.find({orgId, month}),

      insertFiledMonths: (orgId, months, form) =>
        months.forEach(month => filedMonths.insert({orgId, month, form})),

      removeFiledMonths: (orgId, months) =>
        filedMonths.remove(
          row => row.orgId === orgId && months.includes(row.month),
        ),
    },
  };
}
