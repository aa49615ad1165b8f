import _ from 'lodash';
import {getNetPaise, listDeductions} from './deductions.js';

// Any one, two or three of four consecutive invoices, as offsets from the first.
const COMBINATION_OFFSETS = [
  [0],
  [0, 1],
  [0, 2],
  [0, 3],
  [0, 1, 2],
  [0, 1, 3],
  [0, 2, 3],
];
const MAX_EQUAL_COUNT = 200;

const toRupees = paise => Math.round(paise / 100);

const listNearbyRupees = paise =>
  [0, -1, 1].map(offset => toRupees(paise) + offset);

const listCombinations = invoices =>
  invoices.flatMap((invoice, index) =>
    COMBINATION_OFFSETS.map(offsets =>
      offsets.map(offset => invoices[index + offset]),
    ).filter(_.last),
  );

/**
 * Returns `findByAmount(paise)`, which lists groups of one client's unclaimed invoices that it may
 * settle. To save memory, groups of several invoices are kept only for the amounts of `deposits`.
 */
export function createAmountIndex(deposits, {ledger, claims}) {
  const {invoicesByClient, clientsById} = ledger;
  const depositRupees = new Set(
    _.map(deposits, 'paise').flatMap(listNearbyRupees),
  );
  const groupsByRupees = new Map();
  for (const [clientId, invoices] of Object.entries(invoicesByClient)) {
    const deductions = _.reject(
      listDeductions(clientsById[clientId].tdsRate),
      'isRare',
    );
    for (const group of listCombinations(
      _.reject(invoices, claims.isClaimed),
    )) {
      for (const deduction of deductions) {
        const rupees = toRupees(
          _.sumBy(group, invoice => getNetPaise(invoice, deduction)),
        );
        if (group.length === 1 || depositRupees.has(rupees)) {
          const groups = groupsByRupees.get(rupees) ?? [];
          groups.push(group);
          groupsByRupees.set(rupees, groups);
        }
      }
    }
  }
  return paise =>
    listNearbyRupees(paise).flatMap(rupees =>
      _.take(groupsByRupees.get(rupees), MAX_EQUAL_COUNT),
    );
}
