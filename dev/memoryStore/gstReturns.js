import {matchesRange} from '@kaambahi/domain/listings/listing';
import _ from 'lodash';

export function createGstReturnStores(getTable) {
  const documents = getTable('documents');
  const filedMonths = getTable('filedMonths');

  const getInvoiceTotal = ({originalInvoiceId, total}) =>
    originalInvoiceId ? documents.find({id: originalInvoiceId}).total : total;

  const listDocuments = (orgId, {from, to}) =>
    _(documents.list({orgId}))
      .filter(({type}) => ['invoice', 'credit_note'].includes(type))
      .filter(({number, date}) => number && matchesRange(date, from, to))
      .map(document => ({
        ...document,
        sellerGstin: document.seller?.gstin ?? null,
        buyerGstin: document.buyer?.gstin ?? null,
        buyerName: document.buyer?.name ?? null,
        invoiceDate: document.originalInvoice?.date ?? document.date,
        invoiceTotal: getInvoiceTotal(document),
      }))
      .sortBy('date', 'number.length', 'number')
      .value();

  return {
    gstReturns: {
      listDocuments,

      listFiledMonths: orgId =>
        _.map(filedMonths.list({orgId}), 'month').sort(),

      findFiledMonth: (orgId, month) => filedMonths.find({orgId, month}),

      insertFiledMonths: (orgId, months) =>
        months.forEach(month => filedMonths.insert({orgId, month})),

      removeFiledMonths: (orgId, months) =>
        filedMonths.remove(
          row => row.orgId === orgId && months.includes(row.month),
        ),
    },
  };
}
