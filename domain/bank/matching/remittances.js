import _ from 'lodash';
import {CURRENCY_CODES, HOME_CURRENCY, isForeign} from '../../currencies.js';
import {ZERO} from '../../money.js';
import {toKey} from '../narration.js';
import {findPayer} from './payers.js';
import {FIT_SCORES} from './scores.js';

// Rates move between an invoice and its payment, and the banks take charges.
const MAX_VALUE_GAP = 0.05;
const MAX_CANDIDATE_COUNT = 20;

const REMITTANCE_WORDS = [
  'INW',
  'INWARD',
  'INREM',
  'IRM',
  'REMIT\\w*',
  'SWIFT',
  'FIRC',
  'FOREX',
  'FCY',
  'WIRE',
  'PAYPAL',
  'PAYONEER',
  'WISE',
  'SKYDO',
  'STRIPE',
  ..._.without(CURRENCY_CODES, HOME_CURRENCY),
];
const REMITTANCE_NARRATION = new RegExp(
  `(^|[^A-Z])(${REMITTANCE_WORDS.join('|')})([^A-Z]|$)`,
  'i',
);

/** Returns the deposit's distance from `valuePaise` as a fraction, or null if it is too far. Rupees can only lose charges. */
function measureGap({paise}, valuePaise, invoice) {
  const gap = Math.abs(paise - valuePaise) / valuePaise;
  return gap <= MAX_VALUE_GAP && (isForeign(invoice) || paise < valuePaise)
    ? gap
    : null;
}

/** Lists `{invoices, gap}` for the single `invoices` that fit. */
const listSingleFits = (deposit, invoices) =>
  invoices
    .map(invoice => ({
      invoices: [invoice],
      gap: measureGap(deposit, invoice.valuePaise, invoice),
    }))
    .filter(({gap}) => gap !== null)
    .slice(0, MAX_CANDIDATE_COUNT);

/** As `listSingleFits`, for the oldest few of one client's `invoices` together. */
function listOldestFits(deposit, invoices) {
  let valuePaise = 0;
  const fits = _.take(invoices, MAX_CANDIDATE_COUNT).map((invoice, index) => {
    valuePaise += invoice.valuePaise;
    return {
      invoices: invoices.slice(0, index + 1),
      gap: measureGap(deposit, valuePaise, invoice),
    };
  });
  return fits.slice(1).filter(({gap}) => gap !== null);
}

function listNearbyInvoices({paise}, {byValue}) {
  const findIndex = factor =>
    _.sortedIndexBy(byValue, {valuePaise: paise / factor}, 'valuePaise');
  const startIndex = findIndex(1 + MAX_VALUE_GAP);
  return byValue.slice(
    startIndex,
    Math.min(findIndex(1 - MAX_VALUE_GAP), startIndex + MAX_CANDIDATE_COUNT),
  );
}

function listFits(deposit, {remittedInvoices}) {
  const selectIssued = invoices =>
    invoices.filter(({date}) => date <= deposit.date);
  const payerFits = deposit.payers.flatMap(({client}) => {
    const invoices = selectIssued(remittedInvoices.byClient[client.id] ?? []);
    return [
      ...listSingleFits(deposit, invoices),
      ...listOldestFits(deposit, invoices),
    ];
  });
  const isAnonymousRemittance =
    !_.some(deposit.payers, 'isIdentified') &&
    REMITTANCE_NARRATION.test(deposit.narration);
  return isAnonymousRemittance
    ? [
        ...payerFits,
        ...listSingleFits(
          deposit,
          selectIssued(listNearbyInvoices(deposit, remittedInvoices)),
        ),
      ]
    : payerFits;
}

/** Matches `deposit` to invoices of about its value. Only the bank's advice gives the rate and the charges, so each is a guess. */
export const findRemittanceMatches = (deposit, {ledger, claims}) =>
  listFits(deposit, ledger).map(({invoices, gap}) => {
    const payer = findPayer(deposit, invoices[0], ledger);
    const isNamed = invoices.every(({number}) =>
      deposit.phrases.includes(toKey(number)),
    );
    return {
      kind: 'remittance',
      payer,
      // The fraction ranks the nearer of two values first.
      score: (isNamed ? FIT_SCORES.namedInvoices : FIT_SCORES.remittance) - gap,
      claimPenalty: claims.getPenalty(invoices),
      isGuess: true,
      invoices,
      allocations: invoices.map(({id, balance}) => ({
        invoiceId: id,
        amount: balance,
        tds: ZERO,
      })),
    };
  });
