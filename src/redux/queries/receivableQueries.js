import _ from 'lodash';
import {createQuery} from '../cache/queries';
import {sendRead} from '../cache/requests';

export const receivablesSummary = createQuery({
  name: 'receivables',
  dependsOn: ['documents', 'payments'],
  request: services => services.receivables.getSummary(),
});

export const openInvoices = createQuery({
  name: 'openInvoices',
  dependsOn: ['documents', 'payments', 'clients'],
  request: (services, {clientId, ...query}) =>
    services.receivables.listOpenInvoices(clientId, query),
});

export const receiptHistory = createQuery({
  name: 'receiptHistory',
  dependsOn: ['payments'],
  request: (services, id) => services.receipts.getHistory(id),
});

const firstBalancePage = createQuery({
  name: 'clientBalances',
  dependsOn: ['documents', 'payments', 'clients'],
  request: services => services.receivables.listClients(),
});

const fetchLaterBalancePage = after =>
  sendRead(services => services.receivables.listClients({after}));

/** A source for `usePages`. Only the first page, the largest balances, is cached. */
export const clientBalances = {
  name: 'clientBalances',
  revisionNames: firstBalancePage.revisionNames,
  selectCachedRecords: state => firstBalancePage.selectData(state)?.items,

  fetchPage: (filter, previous) => async dispatch => {
    const {items, next} = await dispatch(
      previous
        ? fetchLaterBalancePage(previous.next)
        : firstBalancePage.fetchData(),
    );
    // A payment between two pages can move a client onto both.
    return {next, records: _.unionBy(previous?.records, items, 'id')};
  },
};
