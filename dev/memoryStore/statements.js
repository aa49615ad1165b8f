import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {subtractMoney, sumMoneyBy} from '@kaambahi/domain/money';

export function createStatementStores(getTable) {
  const documents = getTable('documents');

  const sumPayments = invoiceId =>
    sumMoneyBy(
      getTable('payments').list({invoiceId, voidedAt: null}),
      'amount',
    );

  const listDocuments = (orgId, {clientId, to}) =>
    documents
      .list({orgId, clientId})
      .filter(
        ({status, date}) => ISSUED_STATUSES.includes(status) && date <= to,
      )
      .map(document => ({
        ...document,
        invoiceNumber: document.originalInvoice?.number,
        paidBeforeImport: subtractMoney(
          document.amountPaid,
          sumPayments(document.id),
        ),
      }));

  const listAdjustments = (orgId, {clientId, to}) =>
    getTable('adjustments')
      .list({orgId, clientId, voidedAt: null})
      .filter(({kind, date}) => kind !== 'credit' && date <= to)
      .map(adjustment => ({
        ...adjustment,
        invoiceNumber: documents.find({id: adjustment.invoiceId})?.number,
      }));

  return {statements: {listDocuments, listAdjustments}};
}
