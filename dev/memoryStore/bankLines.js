import {bankLineListing} from '@kaambahi/domain/listings/bankLines';
import {matchesRange} from '@kaambahi/domain/listings/listing';
import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {selectPage} from './table.js';

const STATE_FIELDS = ['status', 'unmatchedAmount', 'clientId', 'payerKey'];
const LINKED_FIELDS = ['id', 'invoiceId', 'invoiceNumber', 'amount', 'tds'];

export function createBankLineStores(getTable) {
  const lines = getTable('bankLines');
  const links = getTable('bankLinePayments');
  const clients = getTable('clients');
  const documents = getTable('documents');
  const payments = getTable('payments');

  const listLines = match =>
    lines.list(match).map(line => ({
      ...line,
      clientName: clients.find({id: line.clientId})?.name ?? null,
    }));
  const addInvoiceNumber = payment => ({
    ...payment,
    invoiceNumber: documents.find({id: payment.invoiceId}).number,
  });
  const addCreditedTaxable = invoice => ({
    ...invoice,
    creditedTaxable: sumMoneyBy(
      documents.list({originalInvoiceId: invoice.id, status: 'issued'}),
      'subtotal',
    ),
  });

  return {
    bankLines: {
      find: (orgId, id) => listLines({orgId, id})[0] ?? null,
      lock: (orgId, id) => lines.find({orgId, id}),
      list: (orgId, filter) =>
        selectPage(bankLineListing, listLines({orgId}), filter),
      listOnDates: (orgId, dates) =>
        lines.list({orgId}).filter(({date}) => dates.includes(date)),
      countByStatus: orgId => ({
        open: 0,
        confirmed: 0,
        ignored: 0,
        ..._.countBy(lines.list({orgId}), 'status'),
        openAmount: sumMoneyBy(
          lines.list({orgId, status: 'open'}),
          'unmatchedAmount',
        ),
      }),
      insertMany: (orgId, deposits) =>
        deposits.forEach(deposit =>
          lines.insert({
            ...deposit,
            orgId,
            status: 'open',
            unmatchedAmount: deposit.amount,
            clientId: null,
            payerKey: null,
          }),
        ),
      updateState: line =>
        lines.update({id: line.id}, _.pick(line, STATE_FIELDS)),

      linkPayments: (orgId, bankLineId, paymentIds) =>
        paymentIds.forEach(paymentId =>
          links.insert({orgId, bankLineId, paymentId}),
        ),
      unlinkPayment(orgId, paymentId) {
        const link = links.find({orgId, paymentId});
        links.remove({orgId, paymentId});
        return link;
      },
      listLinkedPayments: (orgId, ids) =>
        _.sortBy(links.list({orgId}), 'paymentId')
          .filter(({bankLineId}) => ids.includes(bankLineId))
          .map(({bankLineId, paymentId}) => ({
            bankLineId,
            ..._.pick(
              addInvoiceNumber(payments.find({id: paymentId})),
              LINKED_FIELDS,
            ),
          })),

      listClients: orgId => clients.list({orgId}),
      listUnpaidInvoices: orgId =>
        _.sortBy(documents.list({orgId}), ['date', 'id'])
          .filter(({balance}) => isPositive(balance))
          .map(addCreditedTaxable),
      listUnlinkedPayments: (orgId, {from, to, invoiceIds}) =>
        _.sortBy(payments.list({orgId, voidedAt: null}), ['date', 'id'])
          .filter(
            ({id, date, invoiceId}) =>
              matchesRange(date, from, to) &&
              (!invoiceIds || invoiceIds.includes(invoiceId)) &&
              !links.find({paymentId: id}),
          )
          .map(addInvoiceNumber),
      listPayers: orgId =>
        _.uniqBy(
          _.filter(lines.list({orgId}), 'payerKey'),
          ({payerKey, clientId}) => `${payerKey}|${clientId}`,
        ),
    },
  };
}
