import {bankLineListing} from '@kaambahi/domain/listings/bankLines';
import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {calculateHash} from '../../server/operations/secrets.js';
import {addCreditedTaxable} from './documents.js';
import {selectPage} from './table.js';

const STATE_FIELDS = ['status', 'unmatchedAmount', 'clientId', 'payerKey'];
const MATCHED_TABLES = [
  'receipts',
  'allocations',
  'paymentReports',
  'bankLines',
  'clients',
];

export function createBankLineStores(getTable) {
  const lines = getTable('bankLines');
  const clients = getTable('clients');
  const documents = getTable('documents');

  const listLines = match =>
    lines.list(match).map(line => ({
      ...line,
      clientName: clients.find({id: line.clientId})?.name ?? null,
    }));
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
      insertMany: (orgId, importId, deposits) =>
        lines.replaceAll(
          deposits.map(deposit => ({
            ...deposit,
            orgId,
            importId,
            status: 'open',
            unmatchedAmount: deposit.amount,
            clientId: null,
            payerKey: null,
          })),
        ),
      updateState: line =>
        lines.update({id: line.id}, _.pick(line, STATE_FIELDS)),

      getMatchingVersion: orgId =>
        calculateHash(
          JSON.stringify([
            documents
              .list({orgId})
              .map(document => _.at(document, ['id', 'status', 'balance'])),
            ...MATCHED_TABLES.map(name => getTable(name).list({orgId})),
          ]),
        ),
      listClients: orgId => clients.list({orgId}),
      listUnpaidInvoices: orgId =>
        _.sortBy(documents.list({orgId}), ['date', 'id'])
          .filter(({balance}) => isPositive(balance))
          .map(invoice => addCreditedTaxable(documents, invoice)),
      listPayers: orgId =>
        _.uniqBy(
          _.filter(lines.list({orgId}), 'payerKey'),
          ({payerKey, clientId}) => `${payerKey}|${clientId}`,
        ),
    },
  };
}
