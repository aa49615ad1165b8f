import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import _ from 'lodash';

export function createEInvoiceStores(getTable) {
  const documents = getTable('documents');
  const listPending = orgId =>
    _.sortBy(documents.list({orgId, irnStatus: 'pending'}), ['date', 'id']);
  const listIssuedHere = orgId =>
    _.reject(documents.list({orgId, isImported: false}), {type: 'quote'});

  return {
    eInvoices: {
      countPending(orgId, to) {
        const rows = listPending(orgId).filter(({date}) => !to || date <= to);
        return {count: rows.length, oldestDate: rows[0]?.date ?? null};
      },
      listPending: (orgId, limit) => listPending(orgId).slice(0, limit),
      lockUnregistered: (orgId, from) =>
        listIssuedHere(orgId)
          .filter(
            ({status, eInvoice}) =>
              ISSUED_STATUSES.includes(status) && !eInvoice,
          )
          .filter(row => isIrnPending(row) || (from && row.date >= from)),
      lockByNumbers: (orgId, numbers) =>
        listIssuedHere(orgId).filter(({number}) => numbers.includes(number)),
      saveStatus: (orgId, ids, irnStatus) =>
        documents.update(({id}) => ids.includes(id), {irnStatus, pdfUrl: null}),
      saveRegistrations: (orgId, rows) =>
        rows.forEach(({id, eInvoice}) =>
          documents.update(
            {id},
            {irnStatus: 'registered', eInvoice, pdfUrl: null},
          ),
        ),
    },
  };
}
